import { createFile, MP4BoxBuffer } from 'mp4box';

import { decodeAlacPacket } from './alacPacket';
import type { Channels } from './pcm';

/** The size, name and version of the box that holds the decoder's settings. */
const SETTINGS_BOX = Buffer.from('\0\0\0\x24alac\0\0\0\0', 'latin1');

function packetsOf(bytes: Buffer): Buffer[] {
  const file = createFile();
  file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(bytes).buffer, 0));
  return file
    .getTrackSamplesInfo(file.getInfo().tracks[0]!.id)
    .map(({ offset, size }) => bytes.subarray(offset, offset + size));
}

export default function decodeAlac(bytes: Buffer): Channels {
  const box = bytes.subarray(bytes.indexOf(SETTINGS_BOX) + SETTINGS_BOX.length);
  const settings = {
    packetSamples: box.readUInt32BE(0),
    bitDepth: box.readUInt8(5),
    historyRate: box.readUInt8(6),
    firstHistory: box.readUInt8(7),
    mostRiceBits: box.readUInt8(8),
  };
  const packets = packetsOf(bytes).map((packet) => decodeAlacPacket(packet, settings));
  const length = packets.reduce((sum, [first]) => sum + first!.length, 0);
  const fullScale = 2 ** (settings.bitDepth - 1);

  const channelData = packets[0]!.map((_, channel) => {
    const samples = new Float32Array(length);
    let at = 0;
    for (const packet of packets) {
      for (const sample of packet[channel]!) samples[at++] = sample / fullScale;
    }
    return samples;
  });
  return { channelData, sampleRate: box.readUInt32BE(20) };
}
