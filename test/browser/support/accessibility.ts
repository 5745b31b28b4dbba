import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function findViolations(
  page: Page,
): Promise<{ impact?: string | null; rule: string; html: string }[]> {
  // Legacy mode runs axe in this page, without opening another to gather the results.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, impact, nodes }) =>
    nodes.map(({ html }) => ({ impact, rule: id, html })),
  );
}

/** For the app. The less severe rules ask for landmarks, which a native screen does not have. */
export async function expectNoSeriousViolations(page: Page): Promise<void> {
  const violations = await findViolations(page);
  const seriousViolations = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect.soft(seriousViolations, page.url()).toEqual([]);
}

export async function expectAccessiblePage(page: Page): Promise<void> {
  expect.soft(await findViolations(page), page.url()).toEqual([]);

  const overflowWidth = await page.evaluate(
    () => document.documentElement.scrollWidth - window.innerWidth,
  );
  expect.soft(overflowWidth, `horizontal overflow of ${page.url()}`).toBeLessThanOrEqual(0);
}
