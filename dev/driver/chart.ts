import type { Locator, Page } from 'playwright-core';

export function plot(page: Page): Locator {
  return page.getByRole('slider', { name: / chart by / });
}

export function chooseChartType(page: Page, name: 'Bar' | 'Line' | 'Area') {
  return page.getByRole('radio', { name }).click();
}

export function legendItems(page: Page): Locator {
  return page.getByRole('group', { name: 'Series' }).getByRole('checkbox');
}

/** The drawing of each series that is shown. */
export function drawnSeries(page: Page): Locator {
  return page.getByTestId('chart-series');
}

export async function axisLabels(
  page: Page,
  axis: 'x' | 'y',
): Promise<string[]> {
  await plot(page).waitFor();
  return page
    .getByTestId(`chart-${axis}-axis`)
    .last()
    .locator('text')
    .allTextContents();
}

/** Taps the plot, at a share of its width from the left. */
export async function tapPlot(page: Page, across: number): Promise<void> {
  const { width = 0, height = 0 } = (await plot(page).boundingBox()) ?? {};
  await plot(page).click({ position: { x: width * across, y: height / 2 } });
}

/** The point's label, then each series' name and value. */
export async function readTooltip(page: Page): Promise<string[]> {
  return (await page.getByRole('tooltip').innerText()).split('\n');
}
