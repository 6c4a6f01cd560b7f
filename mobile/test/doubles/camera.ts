// The image picker and manipulator. A "photo" here is a file that describes itself in JSON.
import { randomUUID } from 'node:crypto';

import { File, Paths } from './fileSystem';

function inCache(description: object, bytes = 0) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(JSON.stringify(description).padEnd(bytes));
  return file.uri;
}

export const describePhoto = (bytes: Uint8Array) => JSON.parse(Buffer.from(bytes).toString());

export const camera = {
  isAllowed: true,
  /** What the picker hands over: on iOS perhaps HEIC, and on Android with its EXIF. */
  next: {} as object,
  pending: null as object | null,
  /** Resolves when the user is done with the camera, and when the manipulator is with a photo. */
  picked: Promise.resolve(),
  decoded: Promise.resolve(),

  reset() {
    const done = Promise.resolve();
    Object.assign(this, { isAllowed: true, next: {}, pending: null, picked: done, decoded: done });
  },

  shoot() {
    const photo = {
      format: 'heic',
      width: 4032,
      height: 3024,
      turned: true,
      exif: 'GPS',
      ...this.next,
    };
    return {
      canceled: false,
      assets: [
        { uri: inCache(photo), fileName: 'IMG_1.jpg', width: photo.width, height: photo.height },
      ],
    };
  },
};

const launch = () => camera.picked.then(() => camera.shoot());

export const picker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.isAllowed }),
  launchCameraAsync: launch,
  launchImageLibraryAsync: launch,
  getPendingResultAsync: async () => camera.pending,
};

function manipulate(uri: string) {
  let wanted: { width?: number; height?: number } = {};
  const context = {
    release() {},
    resize(size) {
      wanted = size;
      return context;
    },
    async renderAsync() {
      await camera.decoded;
      const photo = describePhoto(new File(uri).bytesSync());
      if (photo.format === 'damaged') throw new Error('Could not load the image');
      const [across, down] = photo.turned
        ? [photo.height, photo.width]
        : [photo.width, photo.height];
      const scale = wanted.width ? wanted.width / across : (wanted.height ?? down) / down;
      const size = { width: Math.round(across * scale), height: Math.round(down * scale) };
      // A detailed picture, which is over 1 MB at high quality.
      const saveAsync = async ({ format, compress }) => ({
        uri: inCache(
          { format, ...size, id: randomUUID() },
          size.width * size.height * compress * 0.9,
        ),
      });
      return { ...size, saveAsync, release() {} };
    },
  };
  return context;
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
