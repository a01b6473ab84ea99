const { buildItem, createPrescribedPatient } = require('../../dev/testData/prescriptions');
const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { readPrintedPages } = require('../support/pdf');

const LONG_DIRECTIONS = `Skip the dose if BP < 90 & <b>call</b>. ${'Swallow whole with a glass of water. '.repeat(15)}Done.`;

async function openPrescription({ api, openApp }, items) {
  const { doctor, prescription } = await createPrescribedPatient(api, { items });
  const page = await openApp(doctor);
  await openScreen(page, 'PrescriptionDetail', { prescriptionId: prescription.id });
  return { page, prescription };
}

function printPrescription(page) {
  return readPrintedPages(page, () => getButton(page, 'Print').click());
}

test('acceptance check 6: the PDF shows the edited dose, the dates and the full directions', async ({
  api,
  openApp,
}) => {
  const item = buildItem({
    startDate: '2031-03-01',
    stopDate: '2031-03-07',
    directions: LONG_DIRECTIONS,
  });
  const { page } = await openPrescription({ api, openApp }, [item]);

  await getButton(page, 'Edit').click();
  await fillField(page, 'Dose', '850 mg');
  await getButton(page, 'Review changes').click();
  await getButton(page, 'Save changes').click();
  await expect(getText(page, 'Version 2 (latest)')).toBeVisible();
  const [text] = await printPrescription(page);

  expect(text).toContain('Metformin 850 mg');
  expect(text).not.toContain('500 mg');
  expect(text).toContain('Start 1 Mar 2031 Stop 7 Mar 2031');
  expect(text).toContain(LONG_DIRECTIONS);
});

test('one item prints on one page with everything a pharmacy needs', async ({ api, openApp }) => {
  const { page, prescription } = await openPrescription({ api, openApp }, [
    buildItem({ directions: LONG_DIRECTIONS }),
  ]);

  const pages = await printPrescription(page);

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Dr. Sara Khan');
  expect(pages[0]).toContain(`Licence no. ${prescription.prescriber.licenceNo}`);
  expect(pages[0]).toContain('Allergies: Not recorded');
  expect(pages[0]).toContain(`${prescription.id} · Version 1`);
  expect(pages[0]).toContain('14 tablets');
  expect(pages[0]).not.toMatch(/undefined|null|false/);
});

test('25 items all print, with the patient named on every page', async ({ api, openApp }) => {
  const items = Array.from({ length: 25 }, (_, index) => buildItem({ dose: `${index + 1} mg` }));
  const { page } = await openPrescription({ api, openApp }, items);

  const pages = await printPrescription(page);

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.filter((text) => !text.includes('Amna Riaz'))).toEqual([]);
  expect(new Set(pages.join(' ').match(/Metformin \d+ mg/g)).size).toBe(25);
});

test('a tapering course prints as three rows in date order', async ({ api, openApp }) => {
  const items = [
    { dose: '5 mg', startDate: '2031-03-07', stopDate: '2031-03-09' },
    { dose: '20 mg', startDate: '2031-03-01', stopDate: '2031-03-03' },
    { dose: '10 mg', startDate: '2031-03-04', stopDate: '2031-03-06' },
  ].map((course) => buildItem({ drug: 'Prednisolone', ...course }));
  const { page } = await openPrescription({ api, openApp }, items);

  const [text] = await printPrescription(page);

  expect(text.match(/(?<=Prednisolone )\d+ mg/g)).toEqual(['20 mg', '10 mg', '5 mg']);
});
