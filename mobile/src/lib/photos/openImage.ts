import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface OpenImage {
  toJpeg(quality: number): Promise<{ uri: string; bytes: number; release(): void }>;
  release(): void;
}

/** Decodes a photo upright, with its longer side at most `pixels`. */
export async function openImage(uri: string, pixels: number): Promise<OpenImage> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height may be from before the photo was turned.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > pixels) {
    image.release();
    image = await context
      .resize(width > height ? { width: pixels } : { height: pixels })
      .renderAsync();
  }
  return {
    async toJpeg(compress) {
      const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      return { uri: file.uri, bytes: file.size, release: () => file.delete() };
    },
    release() {
      image.release();
      context.release();
    },
  };
}
