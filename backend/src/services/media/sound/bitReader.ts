/** Reads a packet bit by bit, the highest first. */
export class BitReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  unsigned(count: number): number {
    let value = 0;
    for (let left = count; left > 0; left--, this.position++) {
      const byte = this.bytes[this.position >> 3];
      if (byte === undefined) throw new RangeError('The packet is cut off.');
      value = value * 2 + ((byte >> (7 - (this.position & 7))) & 1);
    }
    return value;
  }

  signed(count: number): number {
    return signExtended(this.unsigned(count), count);
  }
}

export const signExtended = (value: number, bits: number) => (value << (32 - bits)) >> (32 - bits);
