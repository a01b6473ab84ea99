/**
 * Writes the generated files: SQLx's query data, the OpenAPI file and the app's API types. With
 * `--check` it fails when one of them is stale. DATABASE_URL must name a MySQL 8.4 server.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// The query data records the database's name, so every checkout uses the same one.
const SCHEMA_DATABASE_NAME = 'nabz_sqlx';
const OPENAPI_PATH = 'backend/openapi.json';

const checkArguments = process.argv.includes('--check') ? ['--check'] : [];
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306');
databaseUrl.pathname = SCHEMA_DATABASE_NAME;

function runSqlx(...sqlxArguments) {
  const env = { ...process.env, DATABASE_URL: databaseUrl.href };
  execFileSync('cargo', ['sqlx', ...sqlxArguments], { cwd: 'backend', env, stdio: 'inherit' });
}

runSqlx('database', 'reset', '-y');
runSqlx('prepare', '--workspace', ...checkArguments);

const committedOpenApi = readFileSync(OPENAPI_PATH, 'utf8');
execFileSync(
  'cargo',
  ['run', '--quiet', '--bin', 'nabz-dev', '--', '--write-openapi', 'openapi.json'],
  { cwd: 'backend', stdio: 'inherit' },
);
if (checkArguments.length > 0 && readFileSync(OPENAPI_PATH, 'utf8') !== committedOpenApi) {
  throw new Error(`${OPENAPI_PATH} was stale. Run npm run generate.`);
}

execFileSync(
  'openapi-typescript',
  [
    OPENAPI_PATH,
    '--output',
    'frontend/src/services/apiTypes.d.ts',
    '--root-types',
    '--root-types-no-schema-prefix',
    ...checkArguments,
  ],
  { stdio: 'inherit' },
);
