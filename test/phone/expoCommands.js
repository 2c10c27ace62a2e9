import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

function runScript(scriptPath, args, workingDirectory) {
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runExpo(args, workingDirectory) {
  runScript('expo/bin/cli', args, workingDirectory);
}

/** Runs `resolve` or `react-native-config` as the Podfile and settings.gradle do. */
export function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runScript('expo/bin/autolinking', args, PROJECT_ROOT));
}
