import { clearLeftovers, discardCopy } from '~/lib/platform/cache';

import { Directory, disk, File, Paths } from '../doubles/fileSystem';

function put(folder: Directory, name: string, daysOld = 0) {
  const file = new File(folder, name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(name);
  disk.modified.set(file.uri, Date.now() - daysOld * 86_400_000);
  return file;
}

test("the app's start clears originals and exports, but not a photo that a form may still take", () => {
  put(Paths.cache, 'sightings.csv');
  put(Paths.cache, 'DocumentPicker/records.csv');
  put(Paths.cache, 'ImagePicker/forgotten.jpg', 30);
  const kept = [
    put(Paths.cache, 'ImagePicker/just-taken.jpg'),
    put(Paths.cache, 'ExponentAsset-font.ttf', 30),
    put(Paths.document, 'queued.jpg', 30),
  ];
  clearLeftovers();
  discardCopy(kept[2]!.uri);
  expect([...disk.files.keys()]).toEqual(kept.map(({ uri }) => uri));
});
