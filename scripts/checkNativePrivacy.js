/**
 * Generates the iOS and Android projects in a temporary directory, and compares their privacy and
 * launch settings with the expected values. Exits with status 1 on any difference.
 */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { listAndroidChecks } from './nativePrivacy/androidChecks';
import { listIosChecks } from './nativePrivacy/iosChecks';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.js',
  'assets/brand',
  'constants/palette.json',
  'package-lock.json',
  'package.json',
  'plugins',
];

/** Runs prebuild on a copy of its inputs, because it rewrites package.json. */
function generateNativeProjects(outputDirectory) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function hasPassed({ actual, expected }) {
  return isDeepStrictEqual(actual, expected);
}

function formatCheck(check) {
  if (hasPassed(check)) {
    return `ok    ${check.name}`;
  }
  return [
    `FAIL  ${check.name}`,
    `      expected: ${JSON.stringify(check.expected)}`,
    `      actual:   ${JSON.stringify(check.actual)}`,
  ].join('\n');
}

async function checkNativePrivacy() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ownsky-prebuild-'));
  try {
    generateNativeProjects(outputDirectory);
    const checks = [
      ...(await listAndroidChecks(outputDirectory)),
      ...listIosChecks(outputDirectory),
    ];
    console.log(checks.map(formatCheck).join('\n'));
    console.log(`\n${checks.filter(hasPassed).length} of ${checks.length} checks passed`);
    process.exitCode = checks.every(hasPassed) ? 0 : 1;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkNativePrivacy();
