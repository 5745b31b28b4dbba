import { expect, type Locator, type Page } from '@playwright/test';
import { createSolidImage } from '../../support/listings';
import { getActiveScreen, getButton } from './appPage';

export function createJpegs(colors: string[]): Promise<Buffer[]> {
  return Promise.all(colors.map(color => createSolidImage(64, 48, color).jpeg().toBuffer()));
}

/** Drives the English sell screens. */
export class SellFlow {
  private readonly screen: Locator;

  constructor(private readonly page: Page) {
    this.screen = getActiveScreen(page);
  }

  getButton(name: string): Locator {
    return getButton(this.page, name);
  }

  /** Finds a button that opens a picker. Its accessible name may continue with a hint. */
  getSourceButton(name: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${name}`) });
  }

  getInput(label: string): Locator {
    return this.screen.getByRole('textbox', { name: label, exact: true });
  }

  getTiles(status = ''): Locator {
    return this.screen.getByRole('button', { name: new RegExp(`^Photo \\d+ of \\d+, ${status}`) });
  }

  /** Presses `buttonName` and answers the picker with `photos`, all named as JPEG files. */
  async pickPhotos(photos: Buffer[], buttonName = 'Library'): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.getSourceButton(buttonName).click(),
    ]);
    await chooser.setFiles(
      photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
  }

  async addPhotos(photoCount: number): Promise<void> {
    await this.pickPhotos(await createJpegs(new Array<string>(photoCount).fill('steelblue')));
    await expect(this.getTiles()).toHaveCount(Math.min(photoCount, 10));
  }

  async openDetails(photoCount = 1): Promise<void> {
    await this.addPhotos(photoCount);
    await this.getButton('Next').click();
  }

  async chooseOption(fieldLabel: string, optionLabel: string): Promise<void> {
    await this.screen.getByRole('button', { name: new RegExp(`^${fieldLabel}`) }).click();
    await this.page.getByRole('radio', { name: optionLabel, exact: true }).click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async fillRequiredFields(name = 'Slip-on'): Promise<void> {
    await this.getInput('Item name').fill(name);
    await this.getInput('Price').fill('12000');
    await this.screen.getByRole('radio', { name: 'Good' }).click();
    await this.chooseOption('Category', 'Exhaust');
    await this.chooseOption('Ships from', 'Tokyo');
  }

  /** Goes from the photos of a complete draft to its preview. */
  async openPreview(): Promise<void> {
    await this.getButton('Next').click();
    await this.getInput('Item name').waitFor();
    await this.getButton('Next').click();
  }

  async updateListing(): Promise<void> {
    await this.openPreview();
    await this.getButton('Update').click();
    await expect(this.screen.getByText('Listing updated')).toBeVisible();
  }

  /** Goes from valid details through the preview to the outcome. */
  async publishDetails(): Promise<void> {
    await this.getButton('Next').click();
    await this.getButton('Publish').click();
    await expect(this.screen.getByText('Your item is on sale')).toBeVisible();
  }
}
