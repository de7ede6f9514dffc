import { button, importFiles, see } from '../../dev/driver/actions';
import {
  axisLabels,
  chooseChartType,
  drawnSeries,
  legendItems,
  plot,
  readTooltip,
  tapPlot,
} from '../../dev/driver/chart';
import { seeCells, tapCell } from '../../dev/driver/grid';
import { addField, chip, dragChip, zone } from '../../dev/driver/pivot';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

const SALES = `region,kind,amount,day
North,web,100,2025-01-05
North,shop,20,2025-01-20
South,web,50,2025-02-01
North,web,300,2025-04-09
West,shop,-100,2025-04-10`;

async function openPivot(options = {}) {
  const { page } = await openApp(options);

  await importFiles(page, scratchFile('sales.csv', SALES));
  await button(page, 'Pivot').click();
  await see(page, 'Build a pivot');
  return page;
}

const chipsIn = (page, name) =>
  zone(page, name)
    .getByRole('button')
    .evaluateAll(chips => chips.map(one => one.ariaLabel));

test('fields are dragged in, reordered, moved across and dragged away', async () => {
  const page = await openPivot();

  await dragChip(chip(page, 'Fields', 'region'), zone(page, 'Rows'));
  await seeCells(page, 'Count of rows', ['3', '1', '1', '5']);

  await dragChip(chip(page, 'Fields', 'amount'), zone(page, 'Values'));
  await dragChip(chip(page, 'Fields', 'kind'), zone(page, 'Rows'));
  await dragChip(
    chip(page, 'Rows', 'kind'),
    chip(page, 'Rows', 'region'),
    'left',
  );
  await see(page, '4 groups');
  expect(await chipsIn(page, 'Rows')).toEqual(['kind', 'region']);

  await dragChip(chip(page, 'Rows', 'kind'), zone(page, 'Columns'));
  await see(page, '3 groups');
  await seeCells(page, 'web', ['400', '50', '', '450']);
  await seeCells(page, 'Total', ['420', '50', '-100', '370']);

  await dragChip(chip(page, 'Rows', 'region'), button(page, 'Chart'));
  await see(page, '1 group ');
  expect(await chipsIn(page, 'Rows')).toEqual([]);
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('taps build a pivot that shows its rows, is remembered and becomes a sheet', async () => {
  const page = await openPivot({ viewport: { width: 360, height: 640 } });

  await addField(page, 'day', 'Rows');
  await chip(page, 'Rows', 'day by day').click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await addField(page, 'amount', 'Values');
  await chip(page, 'Values', 'Sum of amount').click();
  await button(page, 'Median').click();
  await seeCells(page, 'Median of amount', [
    '60.00',
    '50.00',
    '100.00',
    '50.00',
  ]);

  await tapCell(page, 3, 'Median of amount');
  await see(page, '2 of 5 rows');
  await seeCells(page, 'amount', ['300', '-100']);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Pivot').click();
  await see(page, '3 groups');

  await button(page, 'Save as sheet').click();
  await button(page, 'Save').click();
  await button(page, 'Open').click();
  await see(page, '3 rows');
  await seeCells(page, 'day', ['2025-01-01', '2025-02-01', '2025-04-01']);
});

test('bars are as tall as their values, and a negative one hangs below zero', async () => {
  const page = await openPivot();

  await addField(page, 'region', 'Rows');
  await addField(page, 'kind', 'Columns');
  await addField(page, 'amount', 'Values');
  await button(page, 'Chart').click();

  expect(await axisLabels(page, 'x')).toEqual(['North', 'South', 'West']);
  expect(await legendItems(page).allTextContents()).toEqual(['shop', 'web']);

  const [shop, web] = await Promise.all(
    [0, 1].map(at => drawnSeries(page).nth(at).boundingBox()),
  );
  const unit = web.height / 420;
  expect((shop.y + shop.height - (web.y + web.height)) / unit).toBeCloseTo(
    100,
    0,
  );

  await tapPlot(page, 0.25);
  expect(await readTooltip(page)).toEqual([
    'North',
    'shop',
    '20',
    'web',
    '400',
  ]);

  await legendItems(page).last().click();
  expect(await drawnSeries(page).count()).toBe(1);
  expect((await axisLabels(page, 'y')).at(-1)).toBe('20');
});

test('months are drawn on a time axis, and read with the keyboard', async () => {
  const page = await openPivot();

  await addField(page, 'day', 'Rows');
  await chip(page, 'Rows', 'day by day').click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await button(page, 'Chart').click();
  await chooseChartType(page, 'Line');

  expect(await axisLabels(page, 'x')).toEqual(['2025', 'Feb', 'Mar', 'Apr']);

  await tapPlot(page, 0.95);
  await plot(page).press('ArrowLeft');
  expect(await readTooltip(page)).toEqual(['2025-02', 'Count of rows', '1']);
});
