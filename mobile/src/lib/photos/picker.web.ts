import type * as Native from './picker';

// expo-image-picker refuses a file whose type the browser does not know, as HEIC can be on Windows.
export const pickPhotos: typeof Native.pickPhotos = (source, most) => {
  const input = document.createElement('input');
  const isCamera = source === 'camera';
  Object.assign(input, {
    type: 'file',
    hidden: true,
    accept: isCamera ? 'image/*' : 'image/*,.heic,.heif',
    multiple: !isCamera && most > 1,
  });
  if (isCamera) input.setAttribute('capture', 'environment');
  document.body.append(input);

  return new Promise((resolve) => {
    const finish = () => {
      const files = Array.from(input.files ?? []);
      input.remove();
      resolve(files.map((file) => ({ uri: URL.createObjectURL(file), fileName: file.name })));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
};

/** A browser is not killed while its picker is open. */
export const recoverPhotos: typeof Native.recoverPhotos = async () => [];
