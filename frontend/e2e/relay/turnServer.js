const { spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { connect, createServer } = require('node:net');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { expect } = require('@playwright/test');

const LOOPBACK = '127.0.0.1';

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, LOOPBACK), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function waitUntilListening(port) {
  return expect(async () => {
    const connection = connect(port, LOOPBACK);
    await once(connection, 'connect');
    connection.destroy();
  }).toPass({ timeout: 30_000 });
}

/** Starts coturn. It listens on loopback, and relays to no other address. */
async function startTurnServer() {
  const port = await findFreePort();
  const secret = randomUUID();
  const stateDirectory = mkdtempSync(path.join(tmpdir(), 'nabz_turn_'));
  const turnServer = spawn(
    'turnserver',
    [
      '-n',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=test.invalid',
      `--listening-ip=${LOOPBACK}`,
      `--listening-port=${port}`,
      `--relay-ip=${LOOPBACK}`,
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${LOOPBACK}`,
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      `--pidfile=${path.join(stateDirectory, 'pid')}`,
      `--userdb=${path.join(stateDirectory, 'database')}`,
    ],
    { stdio: 'ignore' },
  );
  await once(turnServer, 'spawn');
  const exit = once(turnServer, 'exit');
  await waitUntilListening(port);

  return {
    url: `turn:${LOOPBACK}:${port}`,
    secret,
    async stop() {
      turnServer.kill();
      await exit;
      rmSync(stateDirectory, { recursive: true });
    },
  };
}

module.exports = { startTurnServer };
