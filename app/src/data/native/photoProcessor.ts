import ImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { PHOTO_LONG_EDGE_PX } from '@gareichi/core/media/photoLimits';
import { Image as ImageCompressor } from 'react-native-compressor';
import type { PhotoProcessor, RotationDegrees } from '../../domain/device/photoServices';
import { toFileUri } from './fileUri';

const INTERMEDIATE_QUALITY_PERCENT = 95;
const OUTPUT_QUALITY_RATIO = 0.8;

/** Applies the EXIF orientation to the pixels and writes a JPEG without metadata. */
async function resizePhoto(sourceUri: string, rotationDegrees: RotationDegrees): Promise<string> {
  const outputDirectory = null;
  const keepMetadata = false;
  const { uri } = await ImageResizer.createResizedImage(
    sourceUri,
    PHOTO_LONG_EDGE_PX,
    PHOTO_LONG_EDGE_PX,
    'JPEG',
    INTERMEDIATE_QUALITY_PERCENT,
    rotationDegrees,
    outputDirectory,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return toFileUri(uri);
}

/** Resolves to `sourceUri` itself when compression would make the file larger. */
async function compressPhoto(sourceUri: string): Promise<string> {
  const uri = await ImageCompressor.compress(sourceUri, {
    // 'manual' would enlarge a small photo to maxWidth or maxHeight.
    compressionMethod: 'auto',
    maxWidth: PHOTO_LONG_EDGE_PX,
    maxHeight: PHOTO_LONG_EDGE_PX,
    quality: OUTPUT_QUALITY_RATIO,
    output: 'jpg',
  });
  return toFileUri(uri);
}

export const photoProcessor: PhotoProcessor = {
  async convertToJpeg(sourceUri, rotationDegrees) {
    // Resizing comes first because the compressor copies its input's EXIF tags, including GPS.
    const resizedUri = await resizePhoto(sourceUri, rotationDegrees);
    const compressedUri = await compressPhoto(resizedUri);
    if (compressedUri !== resizedUri) {
      await unlink(resizedUri);
    }
    return compressedUri;
  },
};
