const { openTab } = require('./actions');
const { chooseRadio } = require('./patients');

async function openHistorySection(page, sectionName) {
  await openTab(page, 'Health');
  await chooseRadio(page, sectionName);
}

module.exports = { chooseRadio, openHistorySection };
