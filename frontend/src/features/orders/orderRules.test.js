import { listItemChanges, listNextStatuses } from './orderRules';

test.each([
  ['pickup', 'received', ['preparing', 'ready', 'completed']],
  ['delivery', 'ready', ['out_for_delivery', 'completed']],
  ['pickup', 'completed', []],
  ['delivery', 'rejected', []],
])('a %s order at %s can advance to %j', (type, status, expected) => {
  expect(listNextStatuses({ type, status })).toEqual(expected);
});

test('lists edited, removed, discontinued and added items, and no unchanged one', () => {
  const previousItems = ['unchanged', 'edited', 'removed', 'discontinued'].map((id) => ({
    id,
    dose: '5 mg',
  }));
  const currentItems = [
    { id: 'unchanged', dose: '5 mg' },
    { id: 'edited', dose: '10 mg' },
    { id: 'discontinued', dose: '5 mg', discontinuedAt: '2027-03-01T04:00:00Z' },
    { id: 'added', dose: '1 g' },
  ];

  const changes = listItemChanges(previousItems, currentItems);

  expect(changes.map(({ id, before, after }) => [id, before?.dose, after?.dose])).toEqual([
    ['edited', '5 mg', '10 mg'],
    ['removed', '5 mg', undefined],
    ['discontinued', '5 mg', undefined],
    ['added', undefined, '1 g'],
  ]);
});
