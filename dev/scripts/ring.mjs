import { readFileSync } from 'node:fs';

const panelsUrl = `http://127.0.0.1:${8000 + Number(process.env.DEV_PORT_OFFSET ?? 0)}/dev/panels`;
const { flatNumber } = JSON.parse(readFileSync('dev/logins.json', 'utf8'));

const response = await fetch(panelsUrl).catch(() => {
  console.error('The development server is not running: start it with `npm run dev`.');
  process.exit(1);
});
const [panel] = await response.json();
await fetch(`${panelsUrl}/${panel.id}/ring`, {
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify({ flatNumber }),
});
console.log(`${panel.name} is ringing flat ${flatNumber}.`);
