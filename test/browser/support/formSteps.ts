import { expect, type Page } from '@playwright/test';
import { getActiveScreen, getButton } from './appPage';

/** Saves an address in Osaka, whose town the postal code fills in. */
export async function addAddress(page: Page): Promise<void> {
  const screen = getActiveScreen(page);
  await getButton(page, 'Add an address').click();
  await screen.getByLabel('Full name').fill('鈴木 花子');
  await screen.getByLabel('Postal code').fill('5300001');
  await expect(screen.getByLabel('City and street')).toHaveValue('大阪市北区梅田');
  await screen.getByLabel('City and street').fill('大阪市北区梅田1-2-3');
  await screen.getByLabel('Phone number').fill('09012345678');
  await getButton(page, 'Save').click();
}

export async function chooseBankAndBranch(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Bank/ }).click();
  await page.getByRole('radio', { name: 'みずほ銀行' }).click();
  await page.getByRole('button', { name: /^Branch/ }).click();
  await page.getByLabel('Branch name, kana or code').fill('しぶや');
  await page.getByRole('radio', { name: /^渋谷支店/ }).click();
}
