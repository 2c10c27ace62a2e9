import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from './expoCommands';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'samam-export-'));

function readOutputFile(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath));
}

beforeAll(() => {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], PROJECT_ROOT);
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const readMetadata = () => JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform];
  const readSourcePaths = () => JSON.parse(readOutputFile(`${readMetadata().bundle}.map`)).sources;

  test('is Hermes bytecode', () => {
    expect(readOutputFile(readMetadata().bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the native engine’s entry file', () => {
    expect(readSourcePaths()).toContain('/modules/tala-engine/index.js');
  });

  test('holds nothing from dev/, test/ or benchmarks/', () => {
    const projectPaths = readSourcePaths().filter((source) => !source.includes('/node_modules/'));

    expect(projectPaths.filter((source) => /\/(dev|test|benchmarks)\//.test(source))).toEqual([]);
  });

  test('ships no second copy of the embedded samples', () => {
    expect(readMetadata().assets.map(({ ext }) => ext)).not.toContain('wav');
  });
});
