import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;

/**
 * Returns the URI of a temporary JPEG of at most `MAX_SIDE_PX`. A small photo
 * is encoded too, which converts HEIC and drops the GPS data.
 */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Each holds a native bitmap, whose size the garbage collector does not see.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Only the rendered size includes the EXIF rotation on both systems.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const scale = MAX_SIDE_PX / Math.max(image.width, image.height);
    if (scale < 1) {
      context.resize({
        width: Math.max(1, Math.round(image.width * scale)),
        height: Math.max(1, Math.round(image.height * scale)),
      });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
