import { groupSlotsByDay, groupSlotsByPeriod } from './slotGroups';

test('groups slots by their day in Pakistan and keeps the empty days before them', () => {
  const slot = { start: '2027-03-02T20:00:00Z' };

  expect(groupSlotsByDay([slot], '2027-03-02')).toEqual([
    { date: '2027-03-02', slots: [] },
    { date: '2027-03-03', slots: [slot] },
  ]);
});

test('starts the afternoon at noon in Pakistan', () => {
  const slots = [{ start: '2027-03-03T06:30:00Z' }, { start: '2027-03-03T07:00:00Z' }];

  expect(groupSlotsByPeriod(slots)).toEqual([
    { name: 'morning', slots: [slots[0]] },
    { name: 'afternoon', slots: [slots[1]] },
  ]);
});
