const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:http');
const path = require('node:path');

const serveFiles = require('serve-handler');

const { buildTestServer } = require('../../dev/testServer');

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/preview');

function exportPreview() {
  const exportArguments = [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--no-minify',
  ];
  execFileSync(process.execPath, exportArguments, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

/** Builds the server and the preview, and serves the preview on a free port. */
module.exports = async () => {
  buildTestServer();
  exportPreview();
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: path.join(PREVIEW_DIRECTORY, 'dist') }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.NABZ_PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
};
