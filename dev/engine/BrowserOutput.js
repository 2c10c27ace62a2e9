/** An AudioContext that plays the core in an AudioWorklet; EngineProcessor.js is the other side. */
export class BrowserOutput {
  #context;
  #handlers;
  #opening;
  #port = null;
  #isOpen = true;
  #unsentMessages = [];
  /** Counts starts, so that reports from before a restart can be ignored. */
  #playbackId = 0;
  #audiblePosition = null;
  #upcomingPositions = [];
  #requestsById = new Map();
  #nextRequestId = 0;

  constructor({ processorUrl, sampleRate, onHits, onPulse, onFinish, ...processorOptions }) {
    this.#context = new AudioContext({ sampleRate });
    this.#handlers = { onHits, onPulse, onFinish };
    this.#opening = this.#open(processorUrl, processorOptions);
  }

  waitUntilOpen() {
    return this.#opening;
  }

  close() {
    this.#isOpen = false;
    for (const { reject } of this.#requestsById.values()) {
      reject(new Error('The device closed before the request finished.'));
    }
    this.#requestsById.clear();
    // Closing a context while it opens would turn an interruption into a failed start.
    Promise.allSettled([this.#opening]).then(() => this.#context.close());
  }

  runCommand(name, arrays) {
    if (name === 'start') {
      this.#playbackId++;
      this.#audiblePosition = null;
      this.#upcomingPositions = [];
    }
    this.#sendMessage({ method: 'runCommand', name, arrays, playbackId: this.#playbackId });
  }

  getPlayhead() {
    const position =
      this.#upcomingPositions[this.#countAudiblePositions() - 1] ?? this.#audiblePosition;
    return position?.playhead ?? null;
  }

  advanceClock(seconds) {
    return this.#sendRequest('advanceClock', seconds);
  }

  recordOutput(durationSeconds) {
    return this.#sendRequest('recordOutput', durationSeconds);
  }

  async #open(processorUrl, processorOptions) {
    await this.#context.audioWorklet.addModule(processorUrl);
    const node = new AudioWorkletNode(this.#context, 'samam-engine', {
      numberOfInputs: 0,
      outputChannelCount: [2],
      processorOptions,
    });
    this.#port = node.port;
    this.#port.onmessage = ({ data }) => this.#isOpen && this.#handleReport(data);
    this.#unsentMessages.splice(0).forEach((message) => this.#sendMessage(message));
    node.connect(this.#context.destination);
    await this.#context.resume();
  }

  #sendMessage(message) {
    if (this.#port) this.#port.postMessage(message);
    else this.#unsentMessages.push(message);
  }

  #sendRequest(method, seconds) {
    return new Promise((resolve, reject) => {
      const requestId = this.#nextRequestId++;
      this.#requestsById.set(requestId, { resolve, reject });
      this.#sendMessage({ method, requestId, seconds });
    });
  }

  #handleReport({ playbackId, hits, positions, responses, isFinished }) {
    for (const { requestId, result } of responses) {
      this.#requestsById.get(requestId).resolve(result);
      this.#requestsById.delete(requestId);
    }
    if (playbackId !== this.#playbackId) return;

    this.#handlers.onHits(hits);
    if (isFinished) {
      this.#handlers.onFinish();
      return;
    }
    this.#upcomingPositions.push(...positions);
    for (const position of this.#upcomingPositions.splice(0, this.#countAudiblePositions())) {
      // A pulse listener may have restarted the playback.
      if (playbackId !== this.#playbackId) return;
      const isNewPulse = position.pulseNumber !== this.#audiblePosition?.pulseNumber;
      this.#audiblePosition = position;
      if (isNewPulse && position.playhead) this.#handlers.onPulse(position.playhead);
    }
  }

  #countAudiblePositions() {
    const { contextTime, performanceTime } = this.#context.getOutputTimestamp();
    const audibleTime = contextTime + (performance.now() - performanceTime) / 1000;
    return (
      this.#upcomingPositions.findLastIndex((position) => position.contextTime <= audibleTime) + 1
    );
  }
}
