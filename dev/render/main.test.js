import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';

const REQUEST_TEXT = '{ "config": {}, "durationSeconds": 0.25 }';

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'samam-render-'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function runRender(requestText, ...options) {
  const requestPath = path.join(directory, 'request.json');
  fs.writeFileSync(requestPath, requestText);
  return spawnSync('npm', ['run', '-s', 'render', '--', requestPath, ...options], {
    encoding: 'utf8',
  });
}

test('prints one JSON line per hit and nothing else', () => {
  expect(runRender(REQUEST_TEXT).stdout).toBe(
    '{"frameIndex":0,"layer":"click","beatIndex":0,"syllable":null,"syllableIndex":null,"isAccented":true}\n' +
      '{"frameIndex":0,"layer":"voice","beatIndex":0,"syllable":"ta","syllableIndex":0,"isAccented":true}\n',
  );
});

test('writes 16-bit stereo PCM of the requested duration', () => {
  const wavPath = path.join(directory, 'output.wav');

  runRender(REQUEST_TEXT, '--wav', wavPath);

  expect(new WaveFile(fs.readFileSync(wavPath))).toMatchObject({
    fmt: { numChannels: 2, sampleRate: 48_000, bitsPerSample: 16 },
    data: { chunkSize: 48_000 },
  });
});

test('exits with status 1 and names the invalid field', () => {
  expect(runRender('{ "config": { "nadai": 0 }, "durationSeconds": 1 }')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('config.nadai is 0'),
  });
});

test('names a file that is not JSON', () => {
  expect(runRender('nadai: 4').stderr).toContain('request.json is not valid JSON');
});
