import sharp from 'sharp';
import { drawBackdrop, PHOTO_SIZE, type BackdropName } from './backdrops';
import { GRADIENT_DEFINITIONS, PAINTS, type PaintName } from './materials';
import { PART_DRAWINGS, type PartDrawing, type PartName } from './partDrawings';
import { transformShapes } from './shapes';

export const VIEW_COUNT = 3;

export interface Illustration {
  part: PartName;
  colorVariant: { paint: PaintName; backdrop: BackdropName };
}

export interface PartPhotoOptions extends Illustration {
  /** 0 is the whole part, 1 a close-up and 2 another angle. */
  viewIndex: number;
}

const RAW_FORMAT = { width: PHOTO_SIZE, height: PHOTO_SIZE, channels: 4 } as const;
const SHADOW_OFFSET = { left: 12, top: 20 };
const SHADOW_BLUR_SIZE = 100;

// A noise texture costs more to render than a part, so each backdrop is rasterised once.
const backdropPixelCache = new Map<BackdropName, Promise<Buffer>>();

function rasterizeShapes(shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE}" height="${PHOTO_SIZE}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).raw().toBuffer();
}

/** Blurs a reduced silhouette of `partPixels`, which is much faster than an SVG shadow filter. */
async function renderShadow(partPixels: Buffer): Promise<Buffer> {
  const reducedPixels = await sharp(partPixels, { raw: RAW_FORMAT })
    .resize(SHADOW_BLUR_SIZE)
    .blur(1.8)
    .linear([0, 0, 0, 0.45], [0, 0, 0, 0])
    .raw()
    .toBuffer();
  return sharp(reducedPixels, {
    raw: { ...RAW_FORMAT, width: SHADOW_BLUR_SIZE, height: SHADOW_BLUR_SIZE },
  })
    .resize(PHOTO_SIZE, PHOTO_SIZE, { kernel: 'linear' })
    .raw()
    .toBuffer();
}

function getBackdropPixels(name: BackdropName): Promise<Buffer> {
  const pixels = backdropPixelCache.get(name) ?? rasterizeShapes(drawBackdrop(name));
  backdropPixelCache.set(name, pixels);
  return pixels;
}

function getViewTransform(
  { closeUpCenter: [x, y], hasText }: PartDrawing,
  viewIndex: number,
): string {
  switch (viewIndex) {
    case 0:
      return 'scale(1)';
    case 1:
      return `scale(1.85) rotate(5) translate(${-x} ${-y})`;
    case 2:
      return `rotate(9) skewY(-6) scale(${hasText ? 0.86 : -0.86} 0.94)`;
    default:
      throw new RangeError(`viewIndex must be 0 to ${VIEW_COUNT - 1}, received ${viewIndex}`);
  }
}

/**
 * Renders one view of a part as a square JPEG of `PHOTO_SIZE` pixels. The work runs on the libuv
 * thread pool, so concurrent calls use several cores.
 */
export async function renderPartPhoto({
  part,
  colorVariant,
  viewIndex,
}: PartPhotoOptions): Promise<Buffer> {
  const drawing = PART_DRAWINGS[part];
  const shapes = transformShapes(
    `translate(${PHOTO_SIZE / 2} ${PHOTO_SIZE / 2}) ${getViewTransform(drawing, viewIndex)}`,
    drawing.draw(PAINTS[colorVariant.paint]),
  );
  const partPixels = await rasterizeShapes(GRADIENT_DEFINITIONS + shapes);
  const shadowPixels = await renderShadow(partPixels);
  const backdropPixels = await getBackdropPixels(colorVariant.backdrop);
  return sharp(backdropPixels, { raw: RAW_FORMAT })
    .composite([
      { input: shadowPixels, raw: RAW_FORMAT, ...SHADOW_OFFSET },
      { input: partPixels, raw: RAW_FORMAT },
    ])
    .jpeg({ quality: 88 })
    .toBuffer();
}
