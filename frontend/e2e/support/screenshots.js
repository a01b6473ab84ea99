const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const { PNG } = require('pngjs');

const { runWithLargeText } = require('./largeText');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const NARROW_WIDTH = 320;
const IMAGE_GAP = 12;
const GAP_BRIGHTNESS = 0xc8;
// Longer than a sheet's animation and a list's layout pass.
const SETTLE_TIME_MS = 350;

async function takeScreenshot(page) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  return PNG.sync.read(await page.screenshot());
}

function writeSideBySide(name, images) {
  const width = images.reduce((sum, image) => sum + image.width + IMAGE_GAP, -IMAGE_GAP);
  const combined = new PNG({ width, height: Math.max(...images.map((image) => image.height)) });
  combined.data.fill(GAP_BRIGHTNESS);
  let offset = 0;
  for (const image of images) {
    PNG.bitblt(image, combined, 0, 0, image.width, image.height, offset, 0);
    offset += image.width + IMAGE_GAP;
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.png`),
    PNG.sync.write(combined, { filterType: 1 }),
  );
}

async function checkAccessibility(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules('scrollable-region-focusable')
    // The sheet below a nested one is inert. react-native-web removes only its role.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

function waitForQueries(page) {
  return page.waitForFunction(() => globalThis.nabzPreview.queryClient.isFetching() === 0);
}

function setPreferences(page, changes) {
  return page.evaluate((values) => globalThis.nabzPreview.updatePreferences(values), changes);
}

/**
 * Checks the current screen with axe in both themes, and writes `screenshots/<name>.png`: light,
 * dark, Urdu, 320 wide and large text, side by side.
 */
async function captureScreen(page, name) {
  const viewport = page.viewportSize();
  await waitForQueries(page);
  const light = await takeScreenshot(page);
  await checkAccessibility(page, name);
  await setPreferences(page, { theme: 'dark' });
  const dark = await takeScreenshot(page);
  await checkAccessibility(page, `${name} in dark mode`);
  await setPreferences(page, { theme: 'system', language: 'ur' });
  const urdu = await takeScreenshot(page);
  await setPreferences(page, { language: 'en' });
  await page.setViewportSize({ ...viewport, width: NARROW_WIDTH });
  const narrow = await takeScreenshot(page);
  await page.setViewportSize(viewport);
  const largeText = await runWithLargeText(page, () => takeScreenshot(page));
  writeSideBySide(name, [light, dark, urdu, narrow, largeText]);
}

module.exports = {
  captureScreen,
  checkAccessibility,
  setPreferences,
  takeScreenshot,
  waitForQueries,
  writeSideBySide,
};
