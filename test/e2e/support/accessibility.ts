import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs axe on the current screen: contrast in the dark theme, then every rule in the light one. */
export async function expectNoSeriousViolations(page: Page) {
  for (const [colorScheme, backgroundColor] of [
    ['dark', 'rgb(14, 20, 21)'],
    ['light', 'rgb(245, 245, 247)'],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', backgroundColor);

    // The legacy mode runs in the page itself, without opening a second one for each check.
    const builder = new AxeBuilder({ page }).setLegacyMode();
    if (colorScheme === 'dark') {
      builder.withRules(['color-contrast', 'link-in-text-block']);
    }
    const { violations } = await builder.analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, colorScheme, elements: nodes.map((node) => node.html) }));
    expect(seriousViolations).toEqual([]);
  }
}
