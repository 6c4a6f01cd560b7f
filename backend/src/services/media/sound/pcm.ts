/** One channel of samples from -1 to 1. */
export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

export interface Channels {
  channelData: Float32Array[];
  sampleRate: number;
}

export function mixedToMono({ channelData, sampleRate }: Channels): Sound {
  const samples = new Float32Array(channelData[0]?.length ?? 0);
  for (const channel of channelData) {
    for (let at = 0; at < samples.length; at++) samples[at]! += channel[at]! / channelData.length;
  }
  return { samples, sampleRate };
}
