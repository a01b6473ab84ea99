/** Starts the dev server on a free port with a private, seeded database, for Jest and Playwright. */
const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { createInterface } = require('node:readline');

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../backend');
const TARGET_DIRECTORY = process.env.CARGO_TARGET_DIR ?? path.join(BACKEND_DIRECTORY, 'target');
const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306';

function buildTestServer() {
  execFileSync('cargo', ['build', '--quiet'], { cwd: BACKEND_DIRECTORY, stdio: 'inherit' });
}

function readServerUrl(server) {
  return new Promise((resolve, reject) => {
    createInterface({ input: server.stdout }).on('line', (line) => {
      const url = line.match(/^Nabz dev server: (\S+)\/$/)?.[1];
      if (url) resolve(url);
    });
    server.on('exit', (code) => reject(new Error(`nabz-dev exited with code ${code}`)));
  });
}

async function startTestServer(environment = {}) {
  const fileDirectory = mkdtempSync(path.join(tmpdir(), 'nabz_e2e_'));
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = path.basename(fileDirectory).toLowerCase();

  const server = spawn(
    path.join(TARGET_DIRECTORY, 'debug', 'nabz-dev'),
    ['--port', '0', '--file-directory', fileDirectory, '--temporary'],
    {
      env: {
        ...process.env,
        ...environment,
        DATABASE_URL: databaseUrl.href,
        NABZ_LAN_ADDRESS: undefined,
      },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exit = once(server, 'exit');

  return {
    url: await readServerUrl(server),
    async stop() {
      server.stdin.end();
      await exit;
      rmSync(fileDirectory, { recursive: true });
    },
  };
}

module.exports = { buildTestServer, startTestServer };
