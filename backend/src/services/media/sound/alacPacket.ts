// Apple Lossless, as Apple published it. The only package that reads its 24-bit form is under the GPL.
import { BitReader, signExtended } from './bitReader';

export interface AlacSettings {
  packetSamples: number;
  bitDepth: number;
  historyRate: number;
  firstHistory: number;
  mostRiceBits: number;
}

interface Predictor {
  isTwoPass: boolean;
  shift: number;
  historyRate: number;
  /** The oldest sample's comes first. */
  weights: number[];
}

const MONO = 0;
const STEREO = 1;
const ESCAPE_PREFIX = 9;
const MOST_HISTORY = 0xffff;
const QUIET_HISTORY = 128;
const RUNNING_SUM_ORDER = 31;

const log2 = (value: number) => 31 - Math.clz32(value | 1);

function readRice(bits: BitReader, riceBits: number, escapeBits: number): number {
  let prefix = 0;
  while (prefix < ESCAPE_PREFIX && bits.unsigned(1)) prefix++;
  if (prefix === ESCAPE_PREFIX) return bits.unsigned(escapeBits);
  const base = prefix * (2 ** riceBits - 1);
  const high = bits.unsigned(riceBits - 1);
  return high === 0 ? base : base + high * 2 + bits.unsigned(1) - 1;
}

function readResiduals(bits: BitReader, settings: AlacSettings, count: number, width: number) {
  const { historyRate, mostRiceBits } = settings;
  const residuals = new Int32Array(count);
  let history = settings.firstHistory;
  let offset = 0;
  for (let at = 0; at < count; at++) {
    const code = offset + readRice(bits, Math.min(log2((history >> 9) + 3), mostRiceBits), width);
    residuals[at] = (code >>> 1) ^ -(code & 1);
    offset = 0;
    history += code * historyRate - ((history * historyRate) >> 9);
    if (code > MOST_HISTORY) history = MOST_HISTORY;
    if (history >= QUIET_HISTORY || at + 1 === count) continue;

    const runBits = Math.min(7 - log2(history) + ((history + 16) >> 6), mostRiceBits);
    const zeros = readRice(bits, runBits, 16);
    at += zeros;
    offset = 1;
    history = 0;
  }
  return residuals;
}

function sumUp(samples: Int32Array, until: number, width: number): void {
  for (let at = 1; at < Math.min(until, samples.length); at++) {
    samples[at] = signExtended(samples[at - 1]! + samples[at]!, width);
  }
}

/** Turns residuals into samples, in place. The weights adapt after each one. */
function predict(samples: Int32Array, { isTwoPass, shift, weights }: Predictor, width: number) {
  const order = weights.length;
  if (isTwoPass) sumUp(samples, samples.length, width);
  if (order === 0) return;
  if (order === RUNNING_SUM_ORDER) return sumUp(samples, samples.length, width);
  sumUp(samples, order + 1, width);

  for (let at = order + 1; at < samples.length; at++) {
    const first = at - order;
    const base = samples[first - 1]!;
    let sum = (1 << shift) >> 1;
    for (let tap = 0; tap < order; tap++) sum += (samples[first + tap]! - base) * weights[tap]!;
    let error = samples[at]!;
    samples[at] = signExtended(base + (sum >> shift) + error, width);

    const direction = Math.sign(error);
    for (let tap = 0; tap < order && error * direction > 0; tap++) {
      const difference = base - samples[first + tap]!;
      const step = Math.sign(difference) * direction;
      weights[tap]! -= step;
      error -= ((difference * step) >> shift) * (tap + 1);
    }
  }
}

function readPredictor(bits: BitReader, settings: AlacSettings): Predictor {
  const isTwoPass = bits.unsigned(4) !== 0;
  const shift = bits.unsigned(4);
  const historyRate = (bits.unsigned(3) * settings.historyRate) >> 2;
  const weights = Array.from({ length: bits.unsigned(5) }, () => bits.signed(16)).reverse();
  return { isTwoPass, shift, historyRate, weights };
}

function readPlain(channels: number, count: number, read: () => number): Int32Array[] {
  const samples = Array.from({ length: channels }, () => new Int32Array(count));
  for (let at = 0; at < count; at++) for (const channel of samples) channel[at] = read();
  return samples;
}

function toLeftAndRight([middle, side]: Int32Array[], weight: number, shift: number): void {
  if (!middle || !side || weight === 0) return;
  side.forEach((difference, at) => {
    side[at] = middle[at]! - ((difference * weight) >> shift);
    middle[at] = side[at] + difference;
  });
}

/** A packet's one or two channels, as whole numbers of `bitDepth` bits. */
export function decodeAlacPacket(packet: Uint8Array, settings: AlacSettings): Int32Array[] {
  const bits = new BitReader(packet);
  const element = bits.unsigned(3);
  if (element !== MONO && element !== STEREO) throw new Error('The packet holds no sound.');
  const channels = element === STEREO ? 2 : 1;
  bits.unsigned(16);
  const isShort = bits.unsigned(1) === 1;
  const lowBits = bits.unsigned(2) * 8;
  const isPlain = bits.unsigned(1) === 1;
  const count = Math.min(isShort ? bits.unsigned(32) : Infinity, settings.packetSamples);
  if (isPlain) return readPlain(channels, count, () => bits.signed(settings.bitDepth));

  const mixShift = bits.unsigned(8);
  const mixWeight = bits.signed(8);
  const predictors = Array.from({ length: channels }, () => readPredictor(bits, settings));
  const lows = readPlain(channels, count, () => bits.unsigned(lowBits));
  const width = settings.bitDepth - lowBits + channels - 1;
  const highs = predictors.map((predictor) => {
    const { historyRate } = predictor;
    const samples = readResiduals(bits, { ...settings, historyRate }, count, width);
    predict(samples, predictor, width);
    return samples;
  });
  toLeftAndRight(highs, mixWeight, mixShift);
  return highs.map((high, channel) =>
    high.map((sample, at) => (sample << lowBits) | lows[channel]![at]!),
  );
}
