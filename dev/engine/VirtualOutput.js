import { Recording } from './Recording';

const BLOCK_FRAME_COUNT = 256;

/** An output whose clock moves only in `advanceClock` and `recordOutput`. */
export class VirtualOutput {
  #core;
  #sampleRate;
  #handlers;
  #isOpen = true;
  #elapsedSeconds = 0;
  #pulseNumber = -1;

  constructor({ core, sampleRate, onHits, onPulse, onFinish }) {
    this.#core = core;
    this.#sampleRate = sampleRate;
    this.#handlers = { onHits, onPulse, onFinish };
    core.prepare(sampleRate);
  }

  waitUntilOpen() {
    return Promise.resolve();
  }

  close() {
    this.#isOpen = false;
  }

  runCommand(name, arrays) {
    this.#core.runCommand(name, arrays);
  }

  getPlayhead() {
    return this.#core.getPlayhead();
  }

  advanceClock(seconds) {
    this.#render(this.#addElapsedSeconds(seconds));
  }

  recordOutput(durationSeconds) {
    const frameCount = this.#addElapsedSeconds(durationSeconds);
    const recording = new Recording(this.#core.frameIndex, frameCount);
    this.#render(frameCount, recording);
    return recording.audio;
  }

  /** Returns the frames that `seconds` adds. Rounding the total keeps small steps from drifting. */
  #addElapsedSeconds(seconds) {
    const startFrameIndex = Math.round(this.#elapsedSeconds * this.#sampleRate);
    this.#elapsedSeconds += seconds;
    return Math.round(this.#elapsedSeconds * this.#sampleRate) - startFrameIndex;
  }

  #render(frameCount, recording) {
    for (let offset = 0; offset < frameCount && this.#isOpen; offset += BLOCK_FRAME_COUNT) {
      const block = this.#core.render(Math.min(BLOCK_FRAME_COUNT, frameCount - offset));
      recording?.appendBlock(block);
      this.#handlers.onHits(block.hits);
      this.#reportPulse();
      if (this.#core.isFinished()) this.#handlers.onFinish();
    }
  }

  #reportPulse() {
    const pulseNumber = this.#core.getPulseNumber();
    const isNewPulse = pulseNumber >= 0 && pulseNumber !== this.#pulseNumber;
    this.#pulseNumber = pulseNumber;
    if (isNewPulse) this.#handlers.onPulse(this.#core.getPlayhead());
  }
}
