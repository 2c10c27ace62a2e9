import { BrowserOutput } from './BrowserOutput';
import { WasmCore } from './WasmCore';
import { createWasmAudioEngine } from './createWasmAudioEngine';

// The browser resamples to the hardware's rate, so frame indices are the same on every machine.
const SAMPLE_RATE = 48_000;
const MAX_HIT_COUNT = 10_000;

async function fetchGeneratedFile(name) {
  const response = await fetch(`/generated/${name}`);
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * Resolves to `{ audioEngine, device }` for the browser. It makes no request after `loadSamples`.
 * With `isClockManual` it is silent, and time passes only in `device.advanceClock`.
 */
export async function createBrowserAudioEngine({ isClockManual = false } = {}) {
  const [wasmBytes, processorBytes, sampleIndexBytes, sampleBytes] = await Promise.all(
    ['core.wasm', 'processor.js', 'sampleIndex.json', 'samples.bin'].map(fetchGeneratedFile),
  );
  const processorUrl = URL.createObjectURL(new Blob([processorBytes], { type: 'text/javascript' }));
  const byteRangesByFile = new Map(JSON.parse(new TextDecoder().decode(sampleIndexBytes)));
  const createSeed = () => crypto.getRandomValues(new Uint32Array(1))[0];

  const { audioEngine, device } = createWasmAudioEngine({
    core: new WasmCore(await WebAssembly.compile(wasmBytes), createSeed()),
    readSampleFile: (file) => sampleBytes.subarray(...(byteRangesByFile.get(file) ?? [0, 0])),
    openOutput: (options) =>
      new BrowserOutput({
        ...options,
        processorUrl,
        wasmBytes,
        isClockManual,
        sampleRate: SAMPLE_RATE,
        seed: createSeed(),
      }),
    maxHitCount: MAX_HIT_COUNT,
  });
  return { audioEngine, device: { ...device, getSampleRate: () => SAMPLE_RATE } };
}
