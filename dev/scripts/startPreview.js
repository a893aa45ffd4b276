// Starts the preview and opens it in a phone-sized Chromium window.
// Usage: npm run dev [-- <scenario> ...]
const { spawn } = require('node:child_process');
const path = require('node:path');
const { setTimeout: waitForMs } = require('node:timers/promises');
const { findChromium, OFFLINE_FLAGS } = require('./chromium');
const { PREVIEW_ROOT, runExpo } = require('./expoCli');

const PORT = process.env.PORT ?? '8081';
const ORIGIN = `http://localhost:${PORT}`;
const POLL_INTERVAL_MS = 300;

async function waitForServer() {
  while (!(await fetch(`${ORIGIN}/status`).catch(() => null))) {
    await waitForMs(POLL_INTERVAL_MS);
  }
}

function openWindow(chromiumPath, url) {
  const flags = [
    ...OFFLINE_FLAGS,
    `--app=${url}`,
    '--window-size=390,844',
    `--user-data-dir=${path.join(PREVIEW_ROOT, '.expo', 'chromium-profile')}`,
    // Chromium does not start as root with its sandbox.
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
  ];
  const browser = spawn(chromiumPath, flags, { stdio: 'ignore' });
  process.on('exit', () => browser.kill());
}

async function startPreview() {
  const scenarioNames = process.argv.slice(2);
  const url = scenarioNames.length > 0 ? `${ORIGIN}/?scenario=${scenarioNames.join(',')}` : ORIGIN;
  const hasDisplay =
    process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
  const chromiumPath = findChromium();

  runExpo(['start', '--web', '--localhost', '--port', PORT], {
    BROWSER: 'none',
    EXPO_NO_METRO_LAZY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  await waitForServer();
  console.log(`Ownsky preview: ${url}`);
  if (hasDisplay && chromiumPath) {
    openWindow(chromiumPath, url);
  }
}

startPreview();
