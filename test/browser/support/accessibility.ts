import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectAccessiblePage(page: Page): Promise<void> {
  // Legacy mode runs axe in this page, without opening another to gather the results.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(findings, page.url()).toEqual([]);

  const overflowWidth = await page.evaluate(
    () => document.documentElement.scrollWidth - window.innerWidth,
  );
  expect.soft(overflowWidth, `horizontal overflow of ${page.url()}`).toBeLessThanOrEqual(0);
}
