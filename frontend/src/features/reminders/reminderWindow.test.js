import * as fastCheck from 'fast-check';

import { planReminderWindow } from './reminderWindow';

const NOW_MS = Date.parse('2027-03-01T04:00:00Z');
const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 300 };

function buildPage(kind, minuteOffsets, nextCursor = null) {
  const items = minuteOffsets.map((offset) => ({
    id: `${kind}:${offset}`,
    kind,
    fireAt: new Date(NOW_MS + offset * 60_000).toISOString(),
  }));
  return { items, nextCursor };
}

function createPageArbitrary(kind) {
  return fastCheck
    .uniqueArray(fastCheck.integer({ min: -60, max: 43_200 }), { maxLength: 100, size: 'max' })
    .map((offsets) =>
      buildPage(
        kind,
        offsets.sort((first, second) => first - second),
      ),
    );
}

function assertForRandomPages(assertPlan) {
  const property = fastCheck.property(
    createPageArbitrary('appointment'),
    createPageArbitrary('medication'),
    (...pages) => {
      const planned = planReminderWindow(pages, NOW_MS);
      const upcoming = pages
        .flatMap((page) => page.items)
        .filter(({ fireAt }) => Date.parse(fireAt) > NOW_MS);
      assertPlan({ planned, omitted: upcoming.filter((reminder) => !planned.includes(reminder)) });
    },
  );
  fastCheck.assert(property, PROPERTY_OPTIONS);
}

test('plans at most 60 notifications', () => {
  assertForRandomPages(({ planned }) => {
    expect(planned.length).toBeLessThanOrEqual(60);
  });
});

test('plans no notification twice', () => {
  assertForRandomPages(({ planned }) => {
    expect(new Set(planned.map(({ id }) => id)).size).toBe(planned.length);
  });
});

test('plans no notification in the past', () => {
  assertForRandomPages(({ planned }) => {
    expect(planned.filter(({ fireAt }) => Date.parse(fireAt) <= NOW_MS)).toEqual([]);
  });
});

test('never omits an appointment in favour of a dose', () => {
  assertForRandomPages(({ planned, omitted }) => {
    const hasOmittedAppointment = omitted.some(({ kind }) => kind === 'appointment');
    expect(hasOmittedAppointment && planned.some(({ kind }) => kind === 'medication')).toBe(false);
  });
});

test('asks to open the app exactly when the first omitted reminder would fire', () => {
  assertForRandomPages(({ planned, omitted }) => {
    const [firstOmittedTime] = omitted.map(({ fireAt }) => fireAt).sort();
    expect(planned.find(({ kind }) => kind === 'renewal')?.fireAt).toBe(firstOmittedTime);
  });
});

test('asks to open the app an hour after the last cached reminder when the server has more', () => {
  const planned = planReminderWindow([buildPage('medication', [-30, 60], 'cursor')], NOW_MS);

  expect(planned).toMatchObject([
    { kind: 'medication' },
    { kind: 'renewal', fireAt: '2027-03-01T06:00:00.000Z' },
  ]);
});
