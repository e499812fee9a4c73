import type {FakeServices} from '../../fakes/createFakeServices';
import type {FakePhotoServices} from '../../fakes/photo/createFakePhotoServices';

const JPEG_QUALITY = 0.85;

function readAsDataUri(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

function pickFromLibrary(): Promise<string[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept: 'image/*', multiple: true});
    input.onchange = () => resolve(Promise.all([...(input.files ?? [])].map(readAsDataUri)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function convertToJpeg(uri: string, maxSidePx: number): Promise<string> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** The library is the browser's file dialog. The camera stays the fake's generated landscape. */
export function createBrowserPhotoServices({photos}: FakeServices): Partial<FakePhotoServices> {
  return {photos: {...photos, pickFromLibrary, convertToJpeg}};
}
