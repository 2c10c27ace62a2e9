import { LAYERS } from '../../src/constants/music';
import { SYLLABLE_IDS } from '../../src/lib/syllables';

const PLAYHEAD_FIELDS = [
  'revision',
  'cycleIndex',
  'sequenceCycleIndex',
  'sectionIndex',
  'beatPosition',
  'pulseInBeat',
  'pulsesPerBeat',
  'stepIndex',
  'groupIndex',
  'syllableCode',
  'tempoBpm',
  'remainingSeconds',
];

// The C++ standard library uses these system calls only to print a message before it aborts.
function throwAbortError() {
  throw new Error('The WebAssembly core aborted.');
}
const WASI_IMPORTS = {
  fd_close: throwAbortError,
  fd_seek: throwAbortError,
  fd_write: throwAbortError,
};

function createHit(frameIndex, layerIndex, beatIndex, syllableCode, stepIndex, isAccented) {
  const layer = LAYERS[layerIndex];
  const isClick = layer === 'click';
  return {
    frameIndex,
    layer,
    beatIndex,
    syllable: isClick ? null : SYLLABLE_IDS[syllableCode],
    syllableIndex: isClick ? null : stepIndex,
    isAccented: isClick ? beatIndex === 0 : isAccented === 1,
  };
}

/**
 * Returns the argument of `WasmCore.loadSampleBank`. `files` holds the bytes of each sample. The
 * strings are encoded here, because an AudioWorklet has no TextEncoder.
 */
export function encodeSampleBank(samples, files, syllables) {
  const encodeText = (text) => new TextEncoder().encode(text);
  return {
    samples: samples.map((sample, index) => ({
      arrays: [encodeText(sample.layer), encodeText(sample.name), files[index]],
      numbers: [sample.variant, sample.onsetSeconds, sample.pitchHz ?? 0],
    })),
    syllables: syllables.map(({ id, tablaStrokes, accentedTablaStrokes }) => ({
      arrays: [id, ...tablaStrokes, ...accentedTablaStrokes].map(encodeText),
      numbers: [tablaStrokes.length],
    })),
  };
}

/** One instance of the C++ engine in WebAssembly; WasmExports.cpp is the other side. */
export class WasmCore {
  /** The position of the next output frame, counted from the first audible beat. */
  frameIndex = 0;
  #exports;
  #latencyFrames = 0;
  #hits = [];
  #result = null;

  constructor(wasmModule, seed) {
    const host = {
      reportHit: (...fields) => this.#hits.push(createHit(...fields)),
      reportResult: (address, byteCount) => {
        this.#result = this.#exports.memory.buffer.slice(address, address + byteCount);
      },
    };
    const imports = { host, wasi_snapshot_preview1: WASI_IMPORTS };
    this.#exports = new WebAssembly.Instance(wasmModule, imports).exports;
    this.#exports._initialize();
    this.#exports.createEngine(seed);
  }

  loadSampleBank({ samples, syllables }) {
    samples.forEach(({ arrays, numbers }) => this.#call('addSample', arrays, numbers));
    syllables.forEach(({ arrays, numbers }) => this.#call('addSyllable', arrays, numbers));
    this.#call('loadSampleBank');
    if (this.#result) throw new RangeError(new TextDecoder().decode(this.#result));
  }

  prepare(sampleRate) {
    this.#latencyFrames = this.#exports.prepare(sampleRate);
  }

  /** `name` is start, stop, setSequence, setTransport or setMixerSettings. */
  runCommand(name, arrays) {
    this.#call(name, arrays);
    if (name === 'start') this.frameIndex = -this.#latencyFrames;
  }

  /** Returns the channels, which are valid until the next call, and the hits that were scheduled. */
  render(frameCount) {
    this.#hits = [];
    const address = this.#exports.render(frameCount);
    const frames = new Float32Array(this.#exports.memory.buffer, address, 2 * frameCount);
    this.frameIndex += frameCount;
    return {
      left: frames.subarray(0, frameCount),
      right: frames.subarray(frameCount),
      hits: this.#hits,
    };
  }

  isFinished() {
    return this.#exports.isFinished() === 1;
  }

  getPulseNumber() {
    return this.#exports.getPulseNumber();
  }

  getPlayhead() {
    this.#call('getPlayhead');
    if (!this.#result) return null;
    const playhead = {};
    new Float64Array(this.#result).forEach((value, index) => {
      playhead[PLAYHEAD_FIELDS[index]] = value;
    });
    if (playhead.remainingSeconds < 0) playhead.remainingSeconds = null;
    return playhead;
  }

  getCyclePulses(sequence, cycleIndex) {
    this.#call('getCyclePulses', [sequence], [cycleIndex]);
    return new Int32Array(this.#result);
  }

  countRealignmentCycles(sequence) {
    return this.#call('countRealignmentCycles', [sequence]);
  }

  #call(name, arrays = [], numbers = []) {
    for (const { buffer, byteOffset, byteLength } of arrays) {
      const address = this.#exports.allocateArgument(byteLength);
      const bytes = new Uint8Array(buffer, byteOffset, byteLength);
      new Uint8Array(this.#exports.memory.buffer).set(bytes, address);
    }
    this.#result = null;
    return this.#exports[name](...numbers);
  }
}
