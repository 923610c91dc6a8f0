import type { PickedPhoto } from '@bikeskilog/mobile/src/lib/services/wear';

/** The browser's file chooser stands in for both the camera and the photo library. It does not convert the file. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/jpeg,image/png' });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? { jpeg: new Uint8Array(await file.arrayBuffer()), uri: URL.createObjectURL(file) } : null;
}
