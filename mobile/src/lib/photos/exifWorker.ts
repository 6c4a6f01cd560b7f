// A script of its own, which scripts/build-web.mjs bundles. It runs only for a report's library photo.
import type { ExifTags } from '@field-guide/core/rules/photoOrigin';
import { load } from 'exifreader';

async function tagsOf(photo: Blob): Promise<ExifTags> {
  const { exif, gps } = load(await photo.arrayBuffer(), {
    expanded: true,
    includeTags: { exif: true, gps: true },
  });
  const error = exif?.GPSHPositioningError?.value as number[] | undefined;
  return {
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
    GPSLatitude: gps?.Latitude,
    GPSLongitude: gps?.Longitude,
    GPSHPositioningError: error?.join('/'),
  };
}

self.onmessage = ({ data }: MessageEvent<Blob>) =>
  tagsOf(data).then(
    (tags) => self.postMessage({ tags }),
    // eslint-disable-next-line no-restricted-syntax -- the page gets it, and throws it
    (error: unknown) => self.postMessage({ problem: String(error) }),
  );
