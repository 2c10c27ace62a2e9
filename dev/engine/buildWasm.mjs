// Builds the WebAssembly core, its AudioWorklet script and its samples into dev/public/generated/.
// It writes nothing to stdout, which belongs to the render command that runs after it.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const ENGINE_DIRECTORY = import.meta.dirname;
const CORE_DIRECTORY = path.join(ENGINE_DIRECTORY, '../../modules/tala-engine/core');
const SAMPLES_DIRECTORY = path.join(ENGINE_DIRECTORY, '../../assets/samples');
const OUTPUT_DIRECTORY = path.join(ENGINE_DIRECTORY, '../public/generated');
const COMPILER_FLAGS = [
  '-std=c++20',
  '-O2',
  '-msimd128',
  '-fno-exceptions',
  '-fno-rtti',
  '-ffp-contract=off',
  '-mexec-model=reactor',
  // The default stack of 64 KB is smaller than one Sequence.
  '-Wl,--strip-all,--export-dynamic,-z,stack-size=1048576',
];

function readSources(directory) {
  return fs
    .readdirSync(directory)
    .filter((name) => /\.(h|cpp)$/.test(name))
    .map((name) => [name, fs.readFileSync(path.join(directory, name), 'utf8')]);
}

function hasOutput(name, contents) {
  const outputPath = path.join(OUTPUT_DIRECTORY, name);
  return fs.existsSync(outputPath) && fs.readFileSync(outputPath).equals(Buffer.from(contents));
}

// A rename is atomic, so a concurrent build or test never reads half a file.
function writeOutput(name, contents) {
  if (hasOutput(name, contents)) return;
  const temporaryPath = path.join(OUTPUT_DIRECTORY, `${name}.${process.pid}`);
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.writeFileSync(temporaryPath, contents);
  fs.renameSync(temporaryPath, path.join(OUTPUT_DIRECTORY, name));
}

async function buildCore() {
  const sources = [...readSources(CORE_DIRECTORY), ...readSources(ENGINE_DIRECTORY)];
  const sourceHash = createHash('sha256')
    .update(JSON.stringify([COMPILER_FLAGS, sources]))
    .digest('hex');
  const hasBinary = fs.existsSync(path.join(OUTPUT_DIRECTORY, 'core.wasm'));
  if (hasBinary && hasOutput('core.sha256', sourceHash)) return;

  process.stderr.write('Compiling the audio core to WebAssembly...\n');
  // One translation unit parses the standard headers once, which is most of the compile time.
  const unitySource = sources
    .filter(([name]) => name.endsWith('.cpp'))
    .map(([name]) => `#include "${name}"\n`)
    .join('');
  const { commands, runLLVM } = await import('@yowasp/clang');
  // Loads the compiler. Left to the clang++ command, that would print progress to stdout.
  await runLLVM(null, {}, { fetchProgress: () => {} });
  const writeToStderr = (bytes) => bytes && process.stderr.write(Buffer.from(bytes));
  const outputFiles = await commands['clang++'](
    [...COMPILER_FLAGS, 'unity.cpp', '-o', 'core.wasm'],
    { ...Object.fromEntries(sources), 'unity.cpp': unitySource },
    { stdout: writeToStderr, stderr: writeToStderr },
  );
  writeOutput('core.wasm', outputFiles['core.wasm']);
  writeOutput('core.sha256', sourceHash);
}

function buildProcessor() {
  const [{ text }] = buildSync({
    entryPoints: [path.join(ENGINE_DIRECTORY, 'EngineProcessor.js')],
    bundle: true,
    write: false,
  }).outputFiles;
  writeOutput('processor.js', text);
}

// One file and an index of byte ranges, so that the page loads the samples in two requests.
function packSamples() {
  const files = fs
    .readdirSync(SAMPLES_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.wav'));
  const contents = files.map((file) => fs.readFileSync(path.join(SAMPLES_DIRECTORY, file)));
  let endOffset = 0;
  const index = files.map((file, fileIndex) => {
    const startOffset = endOffset;
    endOffset += contents[fileIndex].length;
    return [file.replaceAll(path.sep, '/'), [startOffset, endOffset]];
  });
  writeOutput('samples.bin', Buffer.concat(contents));
  writeOutput('sampleIndex.json', JSON.stringify(index));
}

await buildCore();
buildProcessor();
packSamples();
