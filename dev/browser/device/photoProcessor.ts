import type { PhotoProcessor } from '../../../app/src/domain/device/photoServices';
import { readBlob } from './readBlob';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export const photoProcessor: PhotoProcessor = {
  async convertToJpeg(sourceUri, rotationDegrees) {
    const bitmap = await createImageBitmap(await readBlob(sourceUri), {
      imageOrientation: 'from-image',
    });
    const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas =
      rotationDegrees % 180 === 0
        ? new OffscreenCanvas(width, height)
        : new OffscreenCanvas(height, width);
    const context = canvas.getContext('2d');
    if (context === null) {
      throw new Error('OffscreenCanvas has no 2d context');
    }

    // JPEG has no alpha channel, so transparent pixels would otherwise turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.translate(canvas.width / 2, canvas.height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, -width / 2, -height / 2, width, height);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return URL.createObjectURL(jpeg);
  },
};
