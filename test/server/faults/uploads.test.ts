import { existsSync } from 'node:fs';
import { mediaRoutes } from '@gareichi/core/api/mediaRoutes';
import { withUploadedFile } from '@gareichi/server/http/uploads';
import { processPhoto } from '@gareichi/server/media/processPhoto';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { expect, test } from 'vitest';
import { createFileForm } from '../../../dev/server/memberClients';
import { createSolidImage } from '../../support/listings';

test("an upload's temporary file is deleted even if its handler throws", async () => {
  const filePaths: string[] = [];
  const app = new Hono().post('/', async c => {
    await withUploadedFile(c, mediaRoutes.uploadPhoto.upload, file => {
      filePaths.push(file.path);
      throw new HTTPException(415);
    });
  });

  await app.request('/', { method: 'POST', body: createFileForm(Buffer.from('photo')) });

  expect(filePaths.map(filePath => existsSync(filePath))).toEqual([false]);
});

test('a photo that the app resized overtakes a queue of large photos', async () => {
  const largePhoto = await createSolidImage(2400, 1800).jpeg().toBuffer();
  const resizedPhoto = await createSolidImage().jpeg().toBuffer();
  const completionOrder: string[] = [];

  await Promise.all([
    ...Array.from({ length: 6 }, () =>
      processPhoto(largePhoto).then(() => completionOrder.push('large')),
    ),
    processPhoto(resizedPhoto).then(() => completionOrder.push('resized')),
  ]);

  expect(completionOrder.at(-1)).toBe('large');
});
