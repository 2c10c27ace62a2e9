import fs from 'node:fs';
import path from 'node:path';
import { VirtualOutput } from './VirtualOutput';
import { WasmCore } from './WasmCore';
import { createWasmAudioEngine } from './createWasmAudioEngine';

const WASM_PATH = path.join(__dirname, '../public/generated/core.wasm');
const SAMPLES_DIRECTORY = path.join(__dirname, '../../assets/samples');

const wasmModule = new WebAssembly.Module(fs.readFileSync(WASM_PATH));

function readSampleFile(file) {
  const filePath = path.join(SAMPLES_DIRECTORY, file);
  return fs.existsSync(filePath) ? fs.readFileSync(filePath) : new Uint8Array();
}

/** Returns `{ audioEngine, device }` for Node: the real core, on a clock that `device` advances. */
export function createVirtualClockAudioEngine({ sampleRate = 48_000, seed = 1 } = {}) {
  const core = new WasmCore(wasmModule, seed);
  const { audioEngine, device } = createWasmAudioEngine({
    core,
    readSampleFile,
    openOutput: (options) => new VirtualOutput({ ...options, core, sampleRate }),
  });
  return { audioEngine, device: { ...device, getSampleRate: () => sampleRate } };
}
