const { openTab } = require('./actions');

function chooseRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

async function openHistorySection(page, sectionName) {
  await openTab(page, 'Health');
  await chooseRadio(page, sectionName);
}

module.exports = { chooseRadio, openHistorySection };
