import axe from 'axe-core';
import type { Page } from 'playwright-core';

const SCHEMES = ['dark', 'light'] as const;

/** Longer than any dialog takes to fade in, when its contrast is still low. */
const FADE_MS = 400;

/** axe-core finds nothing serious in what is on screen, in dark and in light. */
export async function expectAccessible(page: Page): Promise<void> {
  if (!(await page.evaluate('"axe" in window'))) {
    await page.evaluate(axe.source);
  }

  for (const colorScheme of SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate('new Promise(requestAnimationFrame)');

    if ((await seriousFaults(page)).length > 0) {
      await page.waitForTimeout(FADE_MS);
      const faults = await seriousFaults(page);

      expect({ colorScheme, faults }).toEqual({ colorScheme, faults: [] });
    }
  }
}

async function seriousFaults(page: Page): Promise<string[]> {
  const violations = await page.evaluate<axe.Result[]>(
    `axe
      .run({ resultTypes: ['violations'], preload: false })
      .then(results => results.violations)`,
  );

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
