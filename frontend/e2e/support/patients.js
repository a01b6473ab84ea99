const { chooseRadio, fillField, getButton, getText, pickDateTime } = require('./actions');

async function fillDemographics(page, { name, dob = '1990-04-12', sex = 'Female' } = {}) {
  if (name) await fillField(page, 'Full name', name);
  await pickDateTime(page, 'Date of birth', dob);
  await chooseRadio(page, sex);
}

/** Presses Continue once for each of `stepNumbers`, and waits for that step. */
async function continueToSteps(page, ...stepNumbers) {
  for (const stepNumber of stepNumbers) {
    await getButton(page, 'Continue').click();
    await getText(page, `Step ${stepNumber} of 5`).waitFor();
  }
}

async function enterClaimCode(page, code, dob) {
  await getButton(page, /^Enter a code from a doctor/).click();
  await fillField(page, 'Code', code);
  await pickDateTime(page, 'Date of birth', dob);
  await getButton(page, 'Find record').click();
}

module.exports = { continueToSteps, enterClaimCode, fillDemographics };
