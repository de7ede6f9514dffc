import type { Locator, Page } from 'playwright-core';
import { button } from './actions';

type Zone = 'Rows' | 'Columns' | 'Values';

export function zone(page: Page, name: Zone | 'Fields'): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function chip(
  page: Page,
  place: Zone | 'Fields',
  name: string,
): Locator {
  return zone(page, place).getByRole('button', { name, exact: true });
}

/** Lifts a chip, and lets go of it at one end of the target. */
export async function dragChip(
  from: Locator,
  to: Locator,
  end: 'left' | 'right' = 'right',
): Promise<void> {
  const { mouse } = from.page();

  await from.hover();
  const start = await from.boundingBox();
  const target = await to.boundingBox();
  if (!start || !target) {
    throw new Error('The chip or its target is not on screen');
  }

  const x = end === 'left' ? target.x + 4 : target.x + target.width - 4;

  await mouse.down();
  await mouse.move(start.x + start.width / 2, start.y + start.height, {
    steps: 4,
  });
  await mouse.move(x, target.y + target.height - 12, { steps: 6 });
  await mouse.up();
}

/** Places a field by tapping. */
export async function addField(
  page: Page,
  name: string,
  to: Zone,
): Promise<void> {
  await chip(page, 'Fields', name).click();
  await button(page, `Add to ${to}`).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
