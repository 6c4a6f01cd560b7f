import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type Picked = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'fileName'>[];

const OPTIONS = { mediaTypes: 'images', quality: 1, exif: false } as const;

/** Empty when the user backs out. The system's own library picker needs no permission. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<Picked | 'denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return 'denied';
  try {
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(OPTIONS)
      : ImagePicker.launchImageLibraryAsync({
          ...OPTIONS,
          // iOS then converts a HEIC itself. The manipulator fails on a 10-bit one.
          preferredAssetRepresentationMode:
            ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        }));
    return assets ?? [];
  } catch (error) {
    if (/PERMISSION/i.test((error as { code?: string }).code ?? '')) return 'denied';
    throw error;
  }
}

/** Android may kill the app while the camera is open, and hands the photo over at the next start. */
export async function recoverPhotos(): Promise<Picked> {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}
