import type { ExifTags } from '@field-guide/core/rules/photoOrigin';

import type { Picked } from './picker';

/** A phone's picker has read them already, from a JPEG or a HEIC. */
export const readExif = async ({ exif }: Picked[number]): Promise<ExifTags> => exif ?? {};
