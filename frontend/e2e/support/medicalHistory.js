const { chooseRadio, openTab } = require('./actions');

async function openHistorySection(page, sectionName) {
  await openTab(page, 'Health');
  await chooseRadio(page, sectionName);
}

module.exports = { openHistorySection };
