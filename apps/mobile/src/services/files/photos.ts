import { lightFormat } from 'date-fns/lightFormat';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Photos, PickedFile } from './fileTypes';
import { openPickedFile } from './openPickedFile';

/** About 350 dpi for an A4 sheet, and the texture size that every phone supports. */
const MAX_EDGE_PIXELS = 4096;
const JPEG_QUALITY = 0.85;

function openAssets({ assets }: ImagePickerResult, name?: string): Promise<PickedFile[]> {
  return Promise.all(
    (assets ?? []).map(({ fileName, uri }) => openPickedFile(name ?? fileName ?? 'Photo.jpg', uri)),
  );
}

export const photos: Photos = {
  // The system's photo picker needs no permission.
  pickPhotos: async () =>
    openAssets(
      await launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true }),
    ),

  takePhoto: async () => {
    const { granted } = await requestCameraPermissionsAsync();
    // The launch rejects on a device without a camera.
    const result = granted ? await launchCameraAsync().catch(() => null) : null;
    return (
      result && openAssets(result, `Photo ${lightFormat(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`)
    );
  },

  convertToJpeg: async (uri) => {
    // Each platform applies the EXIF orientation as it decodes.
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const scale = MAX_EDGE_PIXELS / Math.max(original.width, original.height);
    if (scale < 1) context.resize({ width: Math.round(original.width * scale) });
    const image = await context.renderAsync();
    try {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return await (await openPickedFile('Photo.jpg', saved.uri)).readBytes();
    } finally {
      // The garbage collector would free the native bitmaps too late for a batch of photos.
      [context, original, image].forEach((reference) => reference.release());
    }
  },
};
