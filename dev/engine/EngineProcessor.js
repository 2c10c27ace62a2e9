// Runs in the AudioWorklet; BrowserOutput.js is the other side.
import { Recording } from './Recording';
import { WasmCore } from './WasmCore';

// About 10 ms: few enough messages for the main thread, and sooner than the output latency.
const BLOCKS_PER_REPORT = 4;
const FAST_FORWARD_BLOCK_FRAME_COUNT = 4096;

function createReport() {
  return { hits: [], positions: [], responses: [] };
}

class EngineProcessor extends AudioWorkletProcessor {
  #core;
  #isClockManual;
  #playbackId = 0;
  #report = createReport();
  #recordingsByRequestId = new Map();

  constructor({ processorOptions: { wasmBytes, sampleBank, seed, isClockManual } }) {
    super();
    this.#core = new WasmCore(new WebAssembly.Module(wasmBytes), seed);
    this.#core.loadSampleBank(sampleBank);
    this.#core.prepare(sampleRate);
    this.#isClockManual = isClockManual;
    this.port.onmessage = ({ data }) => this[data.method](data);
  }

  runCommand({ name, arrays, playbackId }) {
    if (playbackId !== this.#playbackId) this.#sendReport();
    this.#playbackId = playbackId;
    this.#core.runCommand(name, arrays);
  }

  advanceClock({ requestId, seconds }) {
    const frameCount = Math.round(seconds * sampleRate);
    for (let offset = 0; offset < frameCount; offset += FAST_FORWARD_BLOCK_FRAME_COUNT) {
      this.#renderBlock(Math.min(FAST_FORWARD_BLOCK_FRAME_COUNT, frameCount - offset));
    }
    // Audible at once, and so are the earlier positions that it replaces.
    this.#addPosition(-Infinity);
    this.#report.responses.push({ requestId });
    this.#sendReport();
  }

  recordOutput({ requestId, seconds }) {
    const recording = new Recording(this.#core.frameIndex, Math.round(seconds * sampleRate));
    this.#recordingsByRequestId.set(requestId, recording);
  }

  process(_inputs, [[left, right]]) {
    if (!this.#isClockManual) {
      const block = this.#renderBlock(left.length);
      left.set(block.left);
      right.set(block.right);
      this.#addPosition(currentTime + left.length / sampleRate);
      if (this.#report.positions.length >= BLOCKS_PER_REPORT) this.#sendReport();
    }
    return true;
  }

  #renderBlock(frameCount) {
    const block = this.#core.render(frameCount);
    this.#report.hits.push(...block.hits);
    for (const [requestId, recording] of this.#recordingsByRequestId) {
      recording.appendBlock(block);
      if (recording.isComplete || this.#core.isFinished()) {
        this.#report.responses.push({ requestId, result: recording.audio });
        this.#recordingsByRequestId.delete(requestId);
      }
    }
    return block;
  }

  #addPosition(contextTime) {
    this.#report.positions.push({
      contextTime,
      pulseNumber: this.#core.getPulseNumber(),
      playhead: this.#core.getPlayhead(),
    });
  }

  #sendReport() {
    const isFinished = this.#core.isFinished();
    this.port.postMessage({ ...this.#report, playbackId: this.#playbackId, isFinished });
    this.#report = createReport();
  }
}

registerProcessor('samam-engine', EngineProcessor);
