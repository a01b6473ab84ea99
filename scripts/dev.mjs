/** Starts the dev server, Metro for phones, and the browser preview. Arguments go to the server. */
import concurrently from 'concurrently';

const {
  NABZ_LAN_ADDRESS,
  NABZ_DEV_PORT = '8080',
  NABZ_METRO_PORT = '8081',
  NABZ_PREVIEW_PORT = '8082',
} = process.env;
const host = NABZ_LAN_ADDRESS ?? '127.0.0.1';
const expoEnvironment = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: `http://${host}:${NABZ_DEV_PORT}`,
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
};

console.log(`Browser preview: http://localhost:${NABZ_PREVIEW_PORT}`);
console.log(`Phone: exp://${host}:${NABZ_METRO_PORT}`);
console.log(
  'The server prints the test logins when it is ready. Its first build takes a few minutes.\n',
);

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'backend',
      command: `cargo run --bin nabz-dev -- ${process.argv.slice(2).join(' ')}`,
    },
    {
      name: 'phone',
      cwd: 'frontend',
      env: expoEnvironment,
      command: `expo start --port ${NABZ_METRO_PORT} --host ${NABZ_LAN_ADDRESS ? 'lan' : 'localhost'}`,
    },
    {
      name: 'preview',
      cwd: 'frontend',
      env: expoEnvironment,
      command: `expo start dev/preview --web --port ${NABZ_PREVIEW_PORT} --host localhost`,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
