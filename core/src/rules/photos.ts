interface WithPhotos {
  photoUrls?: string[];
  photoUrl?: string | null;
}

/** The photos that a record of any kind names. */
export function photosOf(record: object): string[] {
  const { photoUrls, photoUrl } = record as WithPhotos;
  return photoUrls ?? (photoUrl ? [photoUrl] : []);
}

/** The record with each photo renamed, or dropped where `rename` gives null. */
export function renamePhotos<Fields extends object>(
  record: Fields,
  rename: (url: string) => string | null,
): Fields {
  const renamed = photosOf(record).flatMap((url) => rename(url) ?? []);
  if ('photoUrls' in record) return { ...record, photoUrls: renamed };
  if ('photoUrl' in record) return { ...record, photoUrl: renamed[0] ?? null };
  return record;
}
