import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { fileResponseSchema } from '@gareichi/core/api/routeContract';
import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { PHOTO_MIME_TYPES } from '@gareichi/core/media/photoLimits';
import { createRequiredTextSchema } from '@gareichi/core/validation/fieldSchemas';
import { and, eq, lt, not, type SQL } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import type { z } from 'zod';
import { isActiveStaff } from '../accounts/staffRole';
import type { UserRow } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import type { UploadedFile } from '../http/uploads';
import type { JobDefinition, ScheduledTask } from '../jobs/jobQueue';
import { processPhoto } from '../media/processPhoto';
import { type TraderDocumentRow, traderDocuments } from './tables';

const UNSUBMITTED_DOCUMENT_LIFETIME_MS = 7 * DAY_MS;

const baseNameSchema = createRequiredTextSchema(100).catch('document');

function getDocumentKey(documentId: string): string {
  return `documents/${documentId}`;
}

/** Judges the type by content. A photo is re-encoded, which removes its metadata. */
async function prepareDocument(
  filePath: string,
): Promise<{ bytes: Uint8Array; contentType: string; extension: string }> {
  const mimeType = (await fileTypeFromFile(filePath).catch(() => undefined))?.mime;
  if (mimeType === 'application/pdf') {
    return { bytes: await readFile(filePath), contentType: mimeType, extension: 'pdf' };
  }
  if (mimeType && PHOTO_MIME_TYPES.includes(mimeType)) {
    return {
      bytes: (await processPhoto(filePath)).full,
      contentType: 'image/jpeg',
      extension: 'jpg',
    };
  }
  throw new RequestError('document_unsupported');
}

export async function storeDocument(
  { db, clock, mediaStore }: ServerContext,
  ownerId: string,
  file: UploadedFile,
): Promise<TraderDocumentRow> {
  const { bytes, contentType, extension } = await prepareDocument(file.path);
  const fileName = `${baseNameSchema.parse(path.win32.parse(file.name).name)}.${extension}`;
  // The row precedes its file, so the sweep also finds the file of an interrupted upload.
  const row = getOnlyRow(
    await db
      .insert(traderDocuments)
      .values({ ownerId, fileName, contentType, createdAt: clock.now() })
      .returning(),
  );
  await mediaStore.writeFile(getDocumentKey(row.id), bytes);
  return row;
}

/** Throws `not_found` unless `viewer` owns the document or is active staff. */
export async function readDocument(
  { db, mediaStore }: ServerContext,
  documentId: string,
  viewer: UserRow,
): Promise<z.input<typeof fileResponseSchema>> {
  const [row] = await db.select().from(traderDocuments).where(eq(traderDocuments.id, documentId));
  const canView = row && (row.ownerId === viewer.id || isActiveStaff(viewer));
  const bytes = canView && (await mediaStore.readFile(getDocumentKey(documentId)));
  if (!row || !bytes) {
    throw new RequestError('not_found');
  }
  return { ...row, bytes };
}

export const deleteDocumentFilesJob: JobDefinition<{ documentIds: string[] }> = {
  name: 'delete-trader-document-files',
  async run({ mediaStore }, { documentIds }) {
    for (const documentId of documentIds) {
      await mediaStore.deleteFile(getDocumentKey(documentId));
    }
  },
};

/** Deletes the rows that match all `conditions`, and their files once `tx` commits. */
export async function deleteDocuments(
  { jobQueue }: ServerContext,
  tx: Transaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  const rows = await tx
    .delete(traderDocuments)
    .where(and(...conditions))
    .returning({ id: traderDocuments.id });
  if (rows.length > 0) {
    await jobQueue.enqueueJob(tx, deleteDocumentFilesJob, { documentIds: rows.map(row => row.id) });
  }
}

export const deleteUnsubmittedDocumentsTask: ScheduledTask = {
  name: 'delete-unsubmitted-trader-documents',
  // 04:10 in Japan.
  cron: '10 19 * * *',
  run(context) {
    const cutoff = addMilliseconds(context.clock.now(), -UNSUBMITTED_DOCUMENT_LIFETIME_MS);
    return context.db.transaction(tx =>
      deleteDocuments(
        context,
        tx,
        not(traderDocuments.isSubmitted),
        lt(traderDocuments.createdAt, cutoff),
      ),
    );
  },
};
