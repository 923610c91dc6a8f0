import type * as ExpoImageManipulator from 'expo-image-manipulator';
import type * as ExpoImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PX } from '@bikeskilog/core/api';
import { ShownError } from '../lib/errorText';
import type { PhotoSource, WearServices } from '../lib/services/wear';
import type { FileSystemModule } from './files';

type ImagePickerModule = Pick<
  typeof ExpoImagePicker,
  'requestCameraPermissionsAsync' | 'launchCameraAsync' | 'launchImageLibraryAsync'
>;
type ImageManipulatorModule = Pick<typeof ExpoImageManipulator, 'ImageManipulator' | 'SaveFormat'>;

const JPEG_QUALITY = 0.85;

/** Converts every photo to a downscaled JPEG, because the server cannot decode HEIC and uploads may use mobile data. */
export function createPhotoPicker(
  picker: ImagePickerModule,
  { ImageManipulator, SaveFormat }: ImageManipulatorModule,
  { File }: Pick<FileSystemModule, 'File'>,
): WearServices['pickPhoto'] {
  async function launchPicker(source: PhotoSource) {
    // The system's photo picker needs no permission.
    if (source === 'library') return picker.launchImageLibraryAsync({ mediaTypes: 'images' });
    const { granted } = await picker.requestCameraPermissionsAsync();
    if (!granted) throw new ShownError('Allow the camera in your phone’s settings, or choose a photo instead');
    return picker.launchCameraAsync({ mediaTypes: 'images' });
  }

  async function downscaleImage(image: ExpoImageManipulator.ImageRef) {
    if (Math.max(image.width, image.height) <= MAX_PHOTO_EDGE_PX) return image;
    const size = image.width >= image.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
    return ImageManipulator.manipulate(image).resize(size).renderAsync();
  }

  return async (source) => {
    const result = await launchPicker(source);
    if (result.canceled) return null;
    const image = await downscaleImage(await ImageManipulator.manipulate(result.assets[0].uri).renderAsync());
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, jpeg: await new File(uri).bytes() };
  };
}
