import escapeHtml from 'escape-html';

const BASE_STYLES = `
  @page { size: A4; margin: 36pt; }
  @media screen { body { max-width: 523pt; margin: 24pt auto; } }
  @media print { body { margin: 0; } }
  body { font: 10pt/1.4 -apple-system, Roboto, Arial, sans-serif; color: #0F172A; }
  h1, h2, p { margin: 0; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  th, td { text-align: start; vertical-align: top; }
  [lang='ur'] { font-family: 'Noto Naskh Arabic', 'Geeza Pro', sans-serif; }
`;

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value == null || value === false ? '' : escapeHtml(value);
}

/**
 * A template tag that escapes every value except another `html` template. An array is joined, and
 * null, undefined and false render nothing.
 */
export function html(literals, ...values) {
  return new Markup(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  );
}

/** The source of an A4 document. `body` is an `html` template and `styles` is trusted CSS. */
export function renderHtmlDocument({ title, styles = '', body }) {
  const styleElement = new Markup(`<style>${BASE_STYLES}${styles}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
