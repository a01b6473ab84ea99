import { extractPlainText, formatSource, markdownParser } from './markdown';

test('an excerpt has no headings, images or markup', () => {
  const markdown =
    '## Heading\n\nCheck **renal**\nfunction.![chart](https://example.com/a.png)\n\n- Then [review](https://example.com).';

  expect(extractPlainText(markdown)).toBe('Check renal function. Then review.');
});

test.each(['[call](tel:1122)', '[run](javascript:alert(1))', '<nabz://home>', 'a@example.com'])(
  '%s is not a link',
  (markdown) => {
    expect(markdownParser.render(markdown)).not.toContain('<a ');
  },
);

test.each([
  ['https://www.example.com/guidance?page=2', 'example.com'],
  ['Nabz team', 'Nabz team'],
])('the source %s reads %s', (source, expected) => {
  expect(formatSource(source)).toBe(expected);
});
