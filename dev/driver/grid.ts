import type { Locator, Page } from 'playwright-core';
import { button } from './actions';

const SIDEWAYS_STEP = 240;
const MOST_STEPS = 200;

/** The grid on screen. With several, the last. */
export function grid(page: Page): Locator {
  return page.getByTestId('grid').filter({ visible: true }).last();
}

/** A loaded row, by the number in its gutter. It must be on or near the screen. */
export function gridRow(page: Page, row: number): Locator {
  return grid(page).locator(
    `[aria-rowindex="${row + 1}"]:not([aria-busy="true"])`,
  );
}

/** A header, by its name or a margin column's letter, scrolled into sight. */
export async function findHeader(page: Page, name: string): Promise<Locator> {
  const header = grid(page).getByRole('columnheader', { name, exact: true });
  await grid(page).getByRole('columnheader').first().waitFor();

  for (let step = 0; step < MOST_STEPS && !(await header.count()); step++) {
    await turnWheel(
      page,
      step === 0 ? -Number.MAX_SAFE_INTEGER : SIDEWAYS_STEP,
      0,
    );
  }

  const distance = await header.evaluate(element => {
    const { left, right, width } = element.getBoundingClientRect();
    const pane = element
      .closest('[data-testid="scrolled"]')
      ?.getBoundingClientRect();
    const isInSight = !pane || (left >= pane.left && right <= pane.right);

    return isInSight ? 0 : left - pane.left - (pane.width - width) / 2;
  });
  if (distance !== 0) {
    await turnWheel(page, distance, 0);
  }
  return header;
}

/** A cell, by its row number and column name. Its column is brought into sight. */
export async function findCell(
  page: Page,
  row: number,
  column: string,
): Promise<Locator> {
  const header = await findHeader(page, column);
  const index = await header.getAttribute('aria-colindex');
  const scrolledPart = await gridRow(page, row).getAttribute('aria-owns');

  return gridRow(page, row)
    .or(page.locator(`[id="${scrolledPart}"]`))
    .locator(`[aria-colindex="${index}"]`);
}

/** Waits until a column shows these texts, from `firstRow` down. */
export async function seeCells(
  page: Page,
  column: string,
  texts: string[],
  firstRow = 1,
): Promise<void> {
  for (const [offset, text] of texts.entries()) {
    const cell = await findCell(page, firstRow + offset, column);
    const content = text
      ? page.getByText(text, { exact: true })
      : page.locator(':empty');
    await cell
      .and(content)
      .or(cell.filter({ has: content }))
      .waitFor();
  }
}

export async function tapCell(
  page: Page,
  row: number,
  column: string,
): Promise<void> {
  await (await findCell(page, row, column)).click();
}

export async function chooseFromColumnMenu(
  page: Page,
  column: string,
  item: string,
): Promise<void> {
  await (await findHeader(page, column)).click();
  await button(page, item).click();
}

/** On the Sheet screen. */
export async function goToRow(
  page: Page,
  row: number | 'Top' | 'End',
): Promise<void> {
  await grid(page).getByLabel('Go to row').click();

  if (typeof row === 'number') {
    await page.getByLabel('Row number').fill(String(row));
  }
  await button(page, typeof row === 'number' ? 'Go' : row).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** The highlighted stretches of text, in the cells that are drawn. */
export function highlights(page: Page): Locator {
  return grid(page).getByTestId('match');
}

export async function turnWheel(
  page: Page,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  await grid(page).getByRole('grid').dispatchEvent('wheel', { deltaX, deltaY });

  // One frame moves the layers, and idle time follows the rendering of new cells.
  await page.evaluate(
    'new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)).then(() => new Promise(done => requestIdleCallback(done)))',
  );
}

/** Drags the row thumb down by some pixels, and keeps hold of it. */
export async function dragThumb(page: Page, distance: number): Promise<void> {
  const thumb = grid(page).getByLabel('Scroll rows');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  const { x, y } = await thumb.evaluate(element => ({
    x:
      element.closest('[data-testid="grid"]')!.getBoundingClientRect().right -
      3,
    y: element.getBoundingClientRect().top + 10,
  }));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 8 });
}
