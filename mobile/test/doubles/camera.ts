// The image picker and manipulator. A "photo" here is a file that describes itself in JSON.
import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import config from '../../app.config';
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
  /** The next library photo's EXIF, as the picker names it. */
  tags: {} as object,
  pending: null as object | null,
  /** Resolves when the user is done with the camera, and when the manipulator is with a photo. */
  picked: Promise.resolve(),
  decoded: Promise.resolve(),

  reset() {
    const done = Promise.resolve();
    Object.assign(this, { isAllowed: true, next: {}, pending: null, picked: done, decoded: done });
    this.tags = {};
  },

  shoot(converted = {}) {
    const photo = {
      format: 'heic',
      width: 4032,
      height: 3024,
      turned: true,
      exif: 'GPS',
      ...this.next,
      ...converted,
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

/** Android 7 to 9 refuses the camera to an app that cannot have this permission. */
async function launchCamera() {
  const blocked = config.android?.blockedPermissions ?? [];
  if (Platform.OS === 'android' && blocked.includes('android.permission.WRITE_EXTERNAL_STORAGE'))
    throw Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  return launch();
}

/** Unless it is asked for the compatible form, the library hands over the file as it is stored. */
async function launchLibrary({ preferredAssetRepresentationMode, exif }) {
  await camera.picked;
  const isConverted = preferredAssetRepresentationMode === 'compatible';
  const result = camera.shoot(isConverted ? { bitDepth: 8 } : {});
  const assets = result.assets.map((asset) => ({ ...asset, exif: exif ? camera.tags : null }));
  return { ...result, assets };
}

export const picker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.isAllowed }),
  launchCameraAsync: launchCamera,
  launchImageLibraryAsync: launchLibrary,
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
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
      if (photo.bitDepth === 10) throw new Error('Image context has been lost');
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
