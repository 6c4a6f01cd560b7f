import type { Sound } from './pcm';

const fromDecibels = (decibels: number) => 10 ** (decibels / 20);

const TARGET_LEVEL = fromDecibels(-20);
/** Leaves room for the peaks that MP3 coding adds. */
const CEILING = fromDecibels(-2);
/** More would turn the hiss of an empty room into a roar. */
const MOST_GAIN = fromDecibels(36);
const LEVEL_BLOCK_SEC = 0.4;
const PEAK_BLOCK_SEC = 0.02;
/** A block with less than this share of the average power is a pause. */
const PAUSE_SHARE = 0.1;

const meanOf = (values: number[]) => values.reduce((sum, each) => sum + each, 0) / values.length;

function blocksOf({ samples, sampleRate }: Sound, seconds: number): Float32Array[] {
  const size = Math.ceil(sampleRate * seconds);
  return Array.from({ length: Math.ceil(samples.length / size) }, (_, index) =>
    samples.subarray(index * size, (index + 1) * size),
  );
}

/** The root mean square of all but the pauses, so that one word in a long clip is not too loud. */
export function levelOf(sound: Sound): number {
  const powers = blocksOf(sound, LEVEL_BLOCK_SEC).map(
    (block) => block.reduce((sum, sample) => sum + sample ** 2, 0) / block.length,
  );
  const pausePower = meanOf(powers) * PAUSE_SHARE;
  return Math.sqrt(meanOf(powers.filter((power) => power >= pausePower)));
}

const peakOf = (block: Float32Array) =>
  block.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** Brings a sound to the common level, in place. The gain dips around a peak, so nothing clips. */
export function evenLoudness(sound: Sound): void {
  const wanted = Math.min(MOST_GAIN, TARGET_LEVEL / levelOf(sound));
  const blocks = blocksOf(sound, PEAK_BLOCK_SEC);
  const allowed = blocks.map((block) => Math.min(wanted, CEILING / peakOf(block)));
  const gainAtStartOf = (index: number) =>
    Math.min(allowed[index - 1] ?? wanted, allowed[index] ?? wanted);

  blocks.forEach((block, index) => {
    const from = gainAtStartOf(index);
    const step = (gainAtStartOf(index + 1) - from) / block.length;
    for (let at = 0; at < block.length; at++) block[at]! *= from + step * at;
  });
}
