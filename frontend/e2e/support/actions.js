/** What a user does, by role and label. Screens below the top one are hidden and never match. */

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

function getSheet(page, title) {
  return page.getByRole('dialog', { name: title, exact: true });
}

function fillField(scope, label, text) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

function selectOption(scope, label, optionLabel) {
  return scope
    .getByRole('combobox', { name: label, exact: true })
    .selectOption({ label: optionLabel });
}

function chooseRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

function openTab(page, label) {
  return page.getByRole('tab', { name: label }).click();
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
async function pickDateTime(page, label, value) {
  await page
    .getByRole('button', { name: `${label}, ` })
    .last()
    .click();
  const sheet = getSheet(page, label);
  await sheet.locator('input').fill(value);
  await getButton(sheet, 'Done').click();
  await sheet.waitFor({ state: 'detached' });
}

/** Opens a screen directly. `routeName` is a value of `ROUTES`. */
async function openScreen(page, routeName, params) {
  await page.waitForFunction(() => globalThis.nabzPreview.navigationRef.isReady());
  await page.evaluate(
    ([name, routeParams]) => globalThis.nabzPreview.navigationRef.navigate(name, routeParams),
    [routeName, params],
  );
}

module.exports = {
  chooseRadio,
  fillField,
  getButton,
  getSheet,
  getText,
  openScreen,
  openTab,
  pickDateTime,
  selectOption,
};
