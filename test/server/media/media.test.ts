import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import { MAX_PHOTO_BYTES } from '@gareichi/core/media/photoLimits';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import { uploadPhoto } from '../../../dev/server/memberClients';
import { createListing, createSolidImage } from '../../support/listings';
import { createMember } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const member = await createMember(server);

async function downloadImage(url: string): Promise<Sharp> {
  return sharp(await (await fetch(url)).arrayBuffer());
}

async function uploadImage(image: Sharp) {
  return uploadPhoto(member, await image.toBuffer());
}

describe('an accepted photo', () => {
  test.each(['jpeg', 'png', 'webp'] as const)(
    'in %s is stored as a JPEG of 1600 px',
    async format => {
      const { url } = await uploadImage(createSolidImage(2000, 1000).toFormat(format));

      expect(await (await downloadImage(url)).metadata()).toMatchObject({
        format: 'jpeg',
        width: 1600,
        height: 800,
      });
    },
  );

  test.each(['b-w', 'cmyk'])('in the %s colour space is stored as sRGB', async colourSpace => {
    const { url } = await uploadImage(createSolidImage().toColourspace(colourSpace).jpeg());

    expect(await (await downloadImage(url)).metadata()).toMatchObject({ space: 'srgb' });
  });

  test('is never enlarged', async () => {
    const { url } = await uploadImage(createSolidImage(300, 200).jpeg());

    expect(await (await downloadImage(url)).metadata()).toMatchObject({ width: 300, height: 200 });
  });

  test('gets a square thumbnail', async () => {
    const { thumbnailUrl } = await uploadImage(createSolidImage(900, 600).jpeg());

    expect(await (await downloadImage(thumbnailUrl)).metadata()).toMatchObject({
      width: 480,
      height: 480,
    });
  });

  // Each case names the stored corner that the EXIF orientation displays at the top left.
  test.each([
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
  ])('with EXIF orientation %i is made upright', async (orientation, gravity) => {
    const marker = await createSolidImage(16, 16, 'white').png().toBuffer();
    const source = createSolidImage(64, 48, 'black').composite([{ input: marker, gravity }]);

    const { url } = await uploadImage(source.withMetadata({ orientation }).jpeg());

    const { data, info } = await (
      await downloadImage(url)
    )
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(data[0]).toBeGreaterThan(200);
    expect(info.width).toBe(orientation <= 4 ? 64 : 48);
  });

  test('loses its GPS position', async () => {
    const source = await createSolidImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 22/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(source).metadata()).exif).toBeDefined();

    const { url } = await uploadPhoto(member, source);

    expect((await (await downloadImage(url)).metadata()).exif).toBeUndefined();
  });

  test('is served with immutable caching', async () => {
    const { url } = await uploadImage(createSolidImage().jpeg());

    expect((await fetch(url)).headers.get('Cache-Control')).toContain('immutable');
  });
});

describe('the upload is rejected', () => {
  test('one byte over 15 MB', async () => {
    await expect(uploadPhoto(member, new Uint8Array(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({
      status: 413,
      message: 'A photo can be up to 15 MB',
    });
  });

  test('over 16,384 pixels wide', async () => {
    await expect(uploadImage(createSolidImage(16_385, 1).png())).rejects.toMatchObject({
      code: 'photo_edge_too_long',
    });
  });

  test('over 50 megapixels', async () => {
    await expect(uploadImage(createSolidImage(7100, 7100).jpeg())).rejects.toMatchObject({
      code: 'photo_too_many_pixels',
    });
  });

  test.each([
    ['an empty file', ''],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['HEIC bytes', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ])('for %s named photo.jpg', async (_description, content) => {
    await expect(uploadPhoto(member, Buffer.from(content))).rejects.toMatchObject({
      code: 'photo_unsupported',
    });
  });

  test('for a truncated JPEG', async () => {
    const jpeg = await createSolidImage(800, 600).jpeg().toBuffer();

    await expect(uploadPhoto(member, jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({
      code: 'photo_corrupt',
    });
  });
});

test('the sweep deletes an unused upload after 7 days and keeps a listed one', async () => {
  const unusedPhoto = await uploadImage(createSolidImage().jpeg());
  const listedPhoto = await uploadImage(createSolidImage().jpeg());
  await createListing(member, { photoIds: [listedPhoto.id] });

  await server.moveClock(addMilliseconds(server.clock.now(), 8 * DAY_MS));

  expect((await fetch(unusedPhoto.url)).status).toBe(404);
  expect((await fetch(listedPhoto.url)).status).toBe(200);
});
