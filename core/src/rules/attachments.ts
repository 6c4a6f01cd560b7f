interface WithAttachments {
  photoUrls?: string[];
  photoUrl?: string | null;
  soundUrl?: string | null;
}

export function photosOf(record: object): string[] {
  const { photoUrls, photoUrl } = record as WithAttachments;
  return photoUrls ?? (photoUrl ? [photoUrl] : []);
}

export const soundOf = (record: object) => (record as WithAttachments).soundUrl ?? null;

/** The files that a record of any kind names: its photos and its sound. */
export function attachmentsOf(record: object): string[] {
  const sound = soundOf(record);
  return sound ? [...photosOf(record), sound] : photosOf(record);
}

/** The record with each file renamed, or dropped where `rename` gives null. */
export function renameAttachments<Fields extends object>(
  record: Fields,
  rename: (url: string) => string | null,
): Fields {
  const photos = photosOf(record).flatMap((url) => rename(url) ?? []);
  const sound = soundOf(record);
  return {
    ...record,
    ...('photoUrls' in record && { photoUrls: photos }),
    ...('photoUrl' in record && { photoUrl: photos[0] ?? null }),
    ...(sound && { soundUrl: rename(sound) }),
  };
}
