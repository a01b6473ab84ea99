const FONT_SCALE = 2;

/** Runs in the page. Returns the animations that enlarge the text. */
function enlargeText(fontScale) {
  // react-native-web drops the scaling props, so they are read from the React tree.
  function getScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } =
      fiber?.memoizedProps ?? {};
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  }

  function buildStyle(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    return {
      fontSize: `calc(${scale} * ${fontSize})`,
      lineHeight: `calc(${scale} * ${lineHeight})`,
    };
  }

  return [...document.querySelectorAll('[dir="auto"], span, input, textarea, select')]
    .map((element) => [element, buildStyle(element)])
    .map(([element, style]) => element.animate(style, { fill: 'forwards' }));
}

function setFontScale(page, fontScale) {
  return page.evaluate(async (scale) => {
    globalThis.nabzPreview.setFontScale(scale);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  }, fontScale);
}

/** Resolves to the result of `runAction` under an approximation of a phone's 200% font scale. */
async function runWithLargeText(page, runAction) {
  await setFontScale(page, FONT_SCALE);
  const overrides = await page.evaluateHandle(enlargeText, FONT_SCALE);
  const result = await runAction();
  await overrides.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
  await setFontScale(page, 1);
  return result;
}

module.exports = { runWithLargeText };
