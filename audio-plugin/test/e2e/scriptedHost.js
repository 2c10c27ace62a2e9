import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';

export const BUILD_DIRECTORY = path.resolve(__dirname, '../../build');

/** Runs `callback` with a new scripted host, whose commands are listed in test/host/Main.cpp. */
export async function withScriptedHost(callback) {
  const hostProcess = spawn(path.join(BUILD_DIRECTORY, 'test/samam_host'), {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(hostProcess, 'exit');
  const lines = readline.createInterface(hostProcess.stdout)[Symbol.asyncIterator]();

  async function readLine() {
    const { value, done } = await lines.next();
    if (done) throw new Error(`The scripted host exited with ${(await exit).join('')}`);
    return value;
  }

  async function sendCommand(command) {
    hostProcess.stdin.write(`${JSON.stringify(command)}\n`);
    return JSON.parse(await readLine());
  }

  function measureResidentMegabytes() {
    const status = fs.readFileSync(`/proc/${hostProcess.pid}/status`, 'utf8');
    return (Number(status.match(/VmRSS:\s+(\d+) kB/)[1]) * 1024) / 1e6;
  }

  try {
    await readLine();
    return await callback({ sendCommand, measureResidentMegabytes });
  } finally {
    hostProcess.stdin.end();
    await exit;
  }
}

/** Runs one command in a new host. Resolves to `{ notes, audio }`; `audio` is a Float32Array. */
export async function renderPlugin(command) {
  const { notes, audio = '' } = await withScriptedHost((host) => host.sendCommand(command));
  return { notes, audio: new Float32Array(new Uint8Array(Buffer.from(audio, 'base64')).buffer) };
}
