import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const MICROPHONE_TONE_HZ = 1000;
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DISABLED_FEATURES = [
  // These send multicast announcements. The first also prevents WebRTC on loopback.
  'WebRtcHideLocalIpsWithMdns',
  'MediaRouter',
  'DialMediaRouteProvider',
  // These start a renderer for the address bar of each window, even a headless one.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
];

function findChromium(): string {
  const pathDirectories = (process.env.PATH ?? '').split(delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : pathDirectories.flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    console.error('Chromium was not found: install it on PATH, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executablePath;
}

export function getChromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--allow-loopback-in-peer-connection',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${join(__dirname, `tone-${MICROPHONE_TONE_HZ}hz.wav`)}`,
      '--deny-permission-prompts',
      '--autoplay-policy=no-user-gesture-required',
      '--font-render-hinting=none',
    ],
  };
}
