import { renderSummaryHtml } from './summaryHtml';

const EMPTY_RECORD = {
  patient: { name: 'Sana Tariq', dob: '1985-06-15', sex: 'female', bloodGroup: null },
  allergySummary: { items: [], hasNoKnownAllergies: false },
  medications: [],
  vitals: [],
  labOrders: [],
  familyHistory: [],
};

test('typed text stays text', () => {
  const familyHistory = [{ id: '1', relation: 'mother', condition: '<b>BP</b> > 140' }];

  expect(renderSummaryHtml({ ...EMPTY_RECORD, familyHistory })).toContain(
    '&lt;b&gt;BP&lt;/b&gt; &gt; 140',
  );
});

test('a missing value prints nothing', () => {
  expect(renderSummaryHtml(EMPTY_RECORD)).not.toMatch(/undefined|null/);
});

test('an empty allergy list does not read as no known allergies', () => {
  expect(renderSummaryHtml(EMPTY_RECORD)).not.toContain('No known allergies');
});

test('a declaration of no known allergies is printed', () => {
  const allergySummary = { items: [], hasNoKnownAllergies: true };

  expect(renderSummaryHtml({ ...EMPTY_RECORD, allergySummary })).toContain('No known allergies');
});
