/** Screen tests fail on a missing key only in the branches that they render. This reads the rest. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '@/i18n';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
const LITERAL_KEY = /\b(i18n\.)?t\(\s*'([^']+)'/g;
const DECLARED_NAMESPACE = /useTranslation\((?:'(\w+)')?\)/g;

/** A key without a namespace is skipped in a file that declares none, or that adds a prefix. */
function listMissingKeys(source) {
  const namespaces = [...source.matchAll(DECLARED_NAMESPACE)].map(([, name]) => name ?? 'common');
  return [...source.matchAll(LITERAL_KEY)]
    .map(([, instance, key]) => ({
      key,
      ns: instance || key.includes(':') ? ['common'] : namespaces,
    }))
    .filter(({ key, ns }) => ns.length > 0 && !i18n.exists(key, { ns, count: 1 }))
    .map(({ key }) => key);
}

test('every literal key in the source has a translation', () => {
  const missingKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap((file) => {
      const source = readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
      return listMissingKeys(source).map((key) => `${file}: ${key}`);
    });

  expect(missingKeys).toEqual([]);
});
