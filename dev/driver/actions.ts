import type { Locator, Page } from 'playwright-core';

const LONG_PRESS_MS = 700;

type Role = Parameters<Page['getByRole']>[0];

/** The topmost visible control with this name, or card or row with this title. */
export function control(
  page: Page,
  role: Role,
  name: string | RegExp,
): Locator {
  const named = page.getByRole(role, { name, exact: true });
  if (typeof name !== 'string') {
    return named.last();
  }

  const opening = new RegExp(
    `^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')} `,
  );
  const titled = page
    .getByRole(role, { name: opening })
    .and(page.locator(':not([aria-label])'))
    .filter({ has: page.getByText(name, { exact: true }) });

  return named.or(titled).last();
}

export function button(page: Page, name: string | RegExp): Locator {
  return control(page, 'button', name);
}

/** Waits until the text is on screen. */
export function see(
  page: Page,
  text: string | RegExp,
  timeout?: number,
): Promise<void> {
  return page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .waitFor({ timeout });
}

export function longPress(target: Locator): Promise<void> {
  return target.click({ delay: LONG_PRESS_MS });
}

export async function chooseFromAddMenu(
  page: Page,
  item: string,
): Promise<void> {
  await button(page, 'Add').click();
  await button(page, item).click();
}

export async function importFiles(
  page: Page,
  ...paths: string[]
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    chooseFromAddMenu(page, 'Import file'),
  ]);
  await chooser.setFiles(paths);
}

export async function importFolder(page: Page, path: string): Promise<void> {
  await chooseFromAddMenu(page, 'Import folder');
  await page.getByLabel('Folder path').fill(path);
  await button(page, 'Choose this folder').click();
}
