import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { buildCall } from '../dev/fixtures/intercom';
import { ringFlat } from './support/devServer';
import { expect, getButton, getText, test as base } from './support/fixtures';
import { PORT_OFFSET } from './support/stack';

const test = base.extend<{ replayEvents(events: object[]): Promise<void> }>({
  /** Connects the page's `/ws` to the replay server. */
  replayEvents: async ({ page }, use, testInfo) => {
    let replayProcess;
    await use(async events => {
      const scriptPath = testInfo.outputPath('events.json');
      writeFileSync(scriptPath, JSON.stringify(events));
      const port = String(8002 + PORT_OFFSET);
      replayProcess = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.replay_server', scriptPath, port]);
      await once(replayProcess.stdout, 'data');
      await page.addInitScript(replayPort => {
        window.WebSocket = class extends WebSocket {
          constructor() {
            super(`ws://127.0.0.1:${replayPort}`);
          }
        };
      }, port);
    });
    replayProcess?.kill();
  },
});

test('a call whose end arrives before its ring does not ring', async ({ page, flat, signIn, replayEvents }) => {
  const calls = [
    buildCall({ id: 'first', state: 'missed' }),
    buildCall({ id: 'first', panelName: 'Cancelled door', cameraOnline: false }),
    buildCall({ id: 'second', panelName: 'Ringing door', cameraOnline: false }),
  ];
  await replayEvents(calls.map(call => ({ type: 'call', call })));

  await signIn(flat.holderPhone);

  await expect(getText(page, 'Ringing door')).toBeVisible();
});

test('a call rings by polling while /ws is down', async ({ page, flat, signIn }) => {
  await page.routeWebSocket(/\/ws$/, socket => socket.close());
  await signIn(flat.holderPhone);

  await ringFlat(flat.flatNumber);

  await expect(getButton(page, 'Answer')).toBeVisible();
});
