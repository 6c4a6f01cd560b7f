// expo-audio. As in the real one, a status has no field for an error.

class Player {
  isLoaded = true;
  playing = false;
  private listener = (_status: object) => {};

  constructor(readonly uri: string) {}

  addListener(_event: string, listener: (status: object) => void) {
    this.listener = listener;
    // An event that was already on its way still arrives.
    return { remove() {} };
  }

  play = () => void (this.playing = true);
  pause = () => void (this.playing = false);
  remove() {}
  release() {}
  finish = () => this.listener({ didJustFinish: true, currentTime: 1, duration: 1 });
}

export const players: Player[] = [];
export const setAudioModeAsync = jest.fn(async () => {});

export function createAudioPlayer({ uri }) {
  players.push(new Player(uri));
  return players.at(-1);
}
