import * as ImagePicker from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

export type PhotoSource = 'camera' | 'library';
export type Picked = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'fileName' | 'exif'>[];

const OPTIONS = { mediaTypes: 'images', quality: 1, exif: false } as const;

const FIRST_ANDROID_TO_HIDE_POSITIONS = 29;

/**
 * Android 10 and later blank a photo's position unless the app has this permission, which
 * expo-image-picker never asks for. Its newer picker blanks it even then, hence `legacy`.
 */
async function optionsForOrigin(): Promise<ImagePicker.ImagePickerOptions> {
  if (Platform.OS !== 'android') return { exif: true };
  if (Platform.Version < FIRST_ANDROID_TO_HIDE_POSITIONS) return { exif: true, legacy: true };
  const answer = await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  return { exif: true, legacy: answer === 'granted' };
}

/** Empty when the user backs out. The system's own library picker needs no permission. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
  withOrigin: boolean,
): Promise<Picked | 'denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return 'denied';
  try {
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(OPTIONS)
      : ImagePicker.launchImageLibraryAsync({
          ...OPTIONS,
          ...(withOrigin && (await optionsForOrigin())),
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
