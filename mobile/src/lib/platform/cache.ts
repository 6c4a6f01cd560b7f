import { Directory, File, Paths } from 'expo-file-system';

import { logError } from '~/lib/errors/errorLog';

/** Exports are in the cache itself, and on iOS picked photos may be too. */
const WORK_FOLDERS = ['DocumentPicker', 'ImageManipulator', 'downloads', 'Audio', 'ExpoAudio'];
const CAMERA_FOLDER = 'ImagePicker';
const BUNDLED_ASSET = 'ExponentAsset-';

/** Android may kill the app behind the camera, and the form then takes the photo when it reopens. */
const CAMERA_KEEPS_MS = 7 * 24 * 60 * 60_000;

function remove(file: File) {
  try {
    if (file.exists) file.delete();
  } catch (error) {
    logError('storage.write', error);
  }
}

function filesIn(folder: Directory): File[] {
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

/** Deletes the cache's copy of a picked or shared file, and never anything outside the cache. */
export function discardCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
}

/** For the app's start: picked originals, with their GPS tags, and exports that were left behind. */
export function clearLeftovers(): void {
  const isOld = (file: File) => Date.now() - (file.modificationTime ?? 0) > CAMERA_KEEPS_MS;
  try {
    [
      ...filesIn(Paths.cache).filter(({ name }) => !name.startsWith(BUNDLED_ASSET)),
      ...WORK_FOLDERS.flatMap((name) => filesIn(new Directory(Paths.cache, name))),
      ...filesIn(new Directory(Paths.cache, CAMERA_FOLDER)).filter(isOld),
    ].forEach(remove);
  } catch (error) {
    logError('storage.read', error);
  }
}
