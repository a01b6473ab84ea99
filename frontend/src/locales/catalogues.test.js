import { catalogues } from './index';

function flattenTexts(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}

/** `count` is left out: one language can spell a number as a word where the other shows it. */
function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
}

function describeCatalogue(catalogue) {
  return Object.fromEntries(
    flattenTexts(catalogue).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

test('Urdu has the same keys and placeholders as English', () => {
  expect(describeCatalogue(catalogues.ur)).toEqual(describeCatalogue(catalogues.en));
});

test('no two namespaces word the same error code', () => {
  const codes = Object.values(catalogues.en).flatMap((texts) => Object.keys(texts.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
