import { expect, type Page } from '@playwright/test';
import { createSolidImage } from '../../support/listings';

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function createPhotoFile(name: string): Promise<FilePayload> {
  return { name, mimeType: 'image/jpeg', buffer: await createSolidImage().jpeg().toBuffer() };
}

export function createCsvFile(csv: string): FilePayload {
  return { name: 'items.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
}

/** Presses the staff button `label` and confirms its dialog with `reason`. */
export async function confirmStaffAction(
  page: Page,
  label: string,
  reason = 'Checked',
): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: label }).click();
  await expect(dialog).toBeHidden();
}
