import { expect, test, vi } from 'vitest';
import { createPhotoPicker } from './photoPicker';

/** The saved file's URI and content both spell out the image's size and format. */
function createFixture({ width = 4032, height = 3024, granted = true, canceled = false } = {}) {
  const launchPicker = async () => ({ canceled, assets: canceled ? null : [{ uri: 'photo.heic' }] });
  const picker = {
    requestCameraPermissionsAsync: async () => ({ granted }),
    launchCameraAsync: vi.fn(launchPicker),
    launchImageLibraryAsync: vi.fn(launchPicker),
  };
  const createContext = (scale) => ({
    resize: (size) => createContext(size.width ? size.width / width : size.height / height),
    renderAsync: async () => ({
      width: width * scale,
      height: height * scale,
      saveAsync: async ({ format }) => ({
        uri: `${Math.round(width * scale)}x${Math.round(height * scale)}.${format}`,
      }),
    }),
  });
  const manipulator = { ImageManipulator: { manipulate: () => createContext(1) }, SaveFormat: { JPEG: 'jpeg' } };
  class File {
    constructor(readonly uri) {}
    bytes = async () => new TextEncoder().encode(this.uri);
  }
  return { picker, pickPhoto: createPhotoPicker(picker as never, manipulator as never, { File } as never) };
}

test.each([
  [4032, 3024, '1600x1200.jpeg'],
  [3024, 4032, '1200x1600.jpeg'],
  [800, 600, '800x600.jpeg'],
])('a %d by %d HEIC becomes %s', async (width, height, expected) => {
  const photo = await createFixture({ width, height }).pickPhoto('camera');
  expect(photo).toEqual({ uri: expected, jpeg: new TextEncoder().encode(expected) });
});

test('canceling resolves with null', async () => {
  expect(await createFixture({ canceled: true }).pickPhoto('library')).toBeNull();
});

test('a denied camera permission is explained and the camera stays closed', async () => {
  const { picker, pickPhoto } = createFixture({ granted: false });
  await expect(pickPhoto('camera')).rejects.toThrow('Allow the camera');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the library needs no camera permission', async () => {
  expect(await createFixture({ granted: false }).pickPhoto('library')).not.toBeNull();
});
