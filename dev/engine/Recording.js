/** Collects a fixed number of output frames. Those that are never appended stay silent. */
export class Recording {
  #frameCount = 0;

  constructor(frameIndex, frameCount) {
    this.audio = {
      frameIndex,
      left: new Float32Array(frameCount),
      right: new Float32Array(frameCount),
    };
  }

  get isComplete() {
    return this.#frameCount === this.audio.left.length;
  }

  appendBlock({ left, right }) {
    const frameCount = Math.min(left.length, this.audio.left.length - this.#frameCount);
    this.audio.left.set(left.subarray(0, frameCount), this.#frameCount);
    this.audio.right.set(right.subarray(0, frameCount), this.#frameCount);
    this.#frameCount += frameCount;
  }
}
