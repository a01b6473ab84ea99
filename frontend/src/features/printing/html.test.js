import { html } from './html';

test('escapes text', () => {
  expect(html`<p>${'BP < 90 & "dizzy"'}</p>`.source).toBe(
    '<p>BP &lt; 90 &amp; &quot;dizzy&quot;</p>',
  );
});

test('joins nested templates without escaping them twice', () => {
  expect(html`<p>${['<', '>'].map((text) => html`<b>${text}</b>`)}</p>`.source).toBe(
    '<p><b>&lt;</b><b>&gt;</b></p>',
  );
});

test('renders zero but no missing value', () => {
  expect(html`<p>${null}${undefined}${false}${0}</p>`.source).toBe('<p>0</p>');
});
