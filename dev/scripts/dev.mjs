import concurrently from 'concurrently';
import { readFileSync } from 'node:fs';
import './prerequisites.mjs';

const host = process.env.DEV_HOST ?? '127.0.0.1';
const getPort = basePort => basePort + Number(process.env.DEV_PORT_OFFSET ?? 0);
const logins = JSON.parse(readFileSync('dev/logins.json', 'utf8'));

console.log(`
Preview     http://${host}:${getPort(5173)}
API         http://${host}:${getPort(8000)}
Media node  http://${host}:${getPort(8001)}
Metro       http://${host}:${getPort(8081)}

Once the server prints "Ready", sign in with ${logins.holderPhone}. The preview shows the SMS code.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'poetry -C server run python -m dev' },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
    { name: 'metro', command: `react-native start --no-interactive --host ${host} --port ${getPort(8081)}` },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
