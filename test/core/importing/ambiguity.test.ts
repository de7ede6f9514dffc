import { openQuestions } from '../../../src/core/importing/questions';
import { openCore } from '../../support/core';
import { describeSheet, readBack } from './support';

let core;
beforeAll(async () => (core = await openCore()));

async function importColumn(cells: string[], chunkBytes?: number) {
  const lines = cells.map((cell, index) => `"${cell}",item ${index}`);
  const csv = ['paid,item', ...lines].join('\n');
  const { sheet, rows } = await readBack(core, csv, chunkBytes);

  return {
    sheetId: sheet.id,
    values: rows.map(([value]) => value),
    question: openQuestions(sheet.columns)[0],
  };
}

async function answerQuestion(sheetId, choice) {
  await core.imports.retype({ sheetId, columns: [0], choice });
  const { rows } = await describeSheet(core, sheetId);
  return rows.map(([value]) => value);
}

describe.each([undefined, 1])('in chunks of %s bytes', chunkBytes => {
  test.each([
    [
      ['24-03-15', '24-04-02'],
      ['24 Mar 2015', '15 Mar 2024'],
    ],
    [
      ['24/03/15 09:30', '24/04/02 10:00'],
      ['24 Mar 2015', '15 Mar 2024'],
    ],
    [
      ['11-03-15', '11-04-02'],
      ['11 Mar 2015', '3 Nov 2015', '15 Mar 2011'],
    ],
  ])('asks where the year is in %j', async (cells, expectedLabels) => {
    const { values, question } = await importColumn(cells, chunkBytes);

    expect(values).toEqual(cells);
    expect(question.answers.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test.each([
    [
      ['24-03-15', '98-12-31'],
      ['2024-03-15', '1998-12-31'],
    ],
    [
      ['24-03-15', '31-12-98'],
      ['2015-03-24', '1998-12-31'],
    ],
    [
      ['15.03.24', '02.04.24'],
      ['2024-03-15', '2024-04-02'],
    ],
  ])('finds the year in %j', async (cells, expectedValues) => {
    expect((await importColumn(cells, chunkBytes)).values).toEqual(
      expectedValues,
    );
  });

  test.each([
    [['$5', 'N/A', '€7'], '($, €)'],
    [['1,50 €', '2,25 CHF'], '(CHF, €)'],
    [['1,5', '2,5', '3 €', '4 kr'], '(kr, €)'],
    [['$5 CAD', '$7 USD'], '($ CAD, $ USD)'],
    [['$5', '10%'], '($, %)'],
  ])('keeps %j as text and names its units', async (cells, expectedUnits) => {
    const { values, question } = await importColumn(cells, chunkBytes);

    expect(values).toEqual(cells);
    expect(question.wording).toContain(expectedUnits);
  });
});

test('reads the year first once that is chosen', async () => {
  const { sheetId } = await importColumn(['24-03-15', '24-04-02']);
  expect(await answerQuestion(sheetId, 'ymd')).toEqual([
    '2024-03-15',
    '2024-04-02',
  ]);
});

test('keeps version numbers as text', async () => {
  const { values } = await importColumn(['12.1.3', '14.10.2']);
  expect(values).toEqual(['12.1.3', '14.10.2']);
});

test('finds a second currency in the last chunk', async () => {
  const cells = [...new Array(500).fill('$5'), '€7'];
  expect((await importColumn(cells, 2000)).question.wording).toContain(
    '($, €)',
  );
});

test('reads two spellings of one currency as numbers', async () => {
  expect((await importColumn(['€5', '7 EUR', '9'])).values).toEqual([5, 7, 9]);
});

test('reads mixed currencies as numbers once that is chosen', async () => {
  const { sheetId } = await importColumn(['$5', '€7']);
  expect(await answerQuestion(sheetId, 'point')).toEqual([5, 7]);
});
