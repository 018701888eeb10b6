const BLOCK_FRAMES = 4096;

/** Runs on the audio thread, and posts the microphone to the page as 16-bit blocks. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  block = new Int16Array(BLOCK_FRAMES);
  filled = 0;

  process([[channel = []]]) {
    for (const level of channel) {
      this.block[this.filled++] = Math.round(Math.max(-1, Math.min(1, level)) * 32767);
      if (this.filled === BLOCK_FRAMES) {
        this.port.postMessage(this.block);
        this.filled = 0;
      }
    }
    return true;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
