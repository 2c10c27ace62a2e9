import FFT from 'fft.js';
import { SAMPLE_RATE } from './signal';

const MIN_FFT_SIZE_FOR_PITCH = 2 ** 19;

/** Returns the bins from 0 Hz to the Nyquist frequency, each `{ frequencyHz, power }`. */
function computeSpectrum(signal, minFftSize = 2) {
  const fftSize = Math.max(minFftSize, 2 ** Math.ceil(Math.log2(signal.length)));
  const padded = new Float32Array(fftSize);
  padded.set(signal);
  const interleaved = new Float64Array(2 * fftSize);
  new FFT(fftSize).realTransform(interleaved, padded);
  return Array.from({ length: fftSize / 2 }, (_, binIndex) => ({
    frequencyHz: (binIndex * SAMPLE_RATE) / fftSize,
    power: interleaved[2 * binIndex] ** 2 + interleaved[2 * binIndex + 1] ** 2,
  }));
}

const sumPower = (bins) => bins.reduce((sum, { power }) => sum + power, 0);

/** Returns the share of the signal's energy that lies between `lowHz` and `highHz`. */
export function measureBandShareDb(signal, lowHz, highHz) {
  const bins = computeSpectrum(signal);
  const bandBins = bins.filter(({ frequencyHz }) => frequencyHz >= lowHz && frequencyHz < highHz);
  return 10 * Math.log10(sumPower(bandBins) / sumPower(bins));
}

export function findStrongestFrequencyHz(signal) {
  const bins = computeSpectrum(signal, MIN_FFT_SIZE_FOR_PITCH);
  return bins.reduce((peak, bin) => (bin.power > peak.power ? bin : peak)).frequencyHz;
}
