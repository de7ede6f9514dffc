import { parseArgs } from 'node:util';
import { UserError } from '../../src/core/common/errors';
import { openQuestions } from '../../src/core/importing/questions';
import type { Services } from '../../src/core/services';
import { t } from '../../src/i18n';
import type { Sheet } from '../../src/ports/records/sheet';
import { importPath } from './importPath';
import { flaggedRows, plainSheet } from './plainSheet';

const FLAGS_LISTED = 50;

export async function openCommand(services: Services, args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { rows: { type: 'string', default: '2000' } },
  });
  if (!/^\d+$/.test(values.rows) || positionals.length !== 1) {
    throw new UserError('Give one path, and a whole number after --rows.');
  }

  const sheets = [];
  for (const sheet of await importPath(services, positionals[0])) {
    reportQuestions(sheet);
    reportEncoding(sheet);
    await reportFlags(services, sheet);
    sheets.push(await plainSheet(services, sheet.id, Number(values.rows)));
  }

  for (const { name, reason } of services.imports.state
    .get()
    .jobs.flatMap(job => job.skipped)) {
    console.error(`${name} was passed over: ${reason}`);
  }

  return { sheets };
}

function reportQuestions(sheet: Sheet): void {
  for (const { wording, answers } of openQuestions(sheet.columns)) {
    const either = answers.map(({ label }) => label).join(' or ');

    console.error(
      `${sheet.name}: ambiguous, so kept as text. ${wording} (${either}.) Choose the type in Import settings.`,
    );
  }
}

function reportEncoding(sheet: Sheet): void {
  if (sheet.hasGuessedEncoding) {
    console.error(`${sheet.name}: ${t('importSettings.notUnicode')}`);
  }
}

async function reportFlags(services: Services, sheet: Sheet): Promise<void> {
  const flagged =
    sheet.flaggedCount > 0
      ? await flaggedRows(services, sheet.id, FLAGS_LISTED)
      : [];

  for (const { row, line, reason } of flagged) {
    console.error(
      `${sheet.name}: ${line ? `line ${line}` : `row ${row + 1}`} is flagged: ${reason}`,
    );
  }
  if (sheet.flaggedCount > flagged.length) {
    console.error(
      `${sheet.name}: ${sheet.flaggedCount - flagged.length} more rows are flagged`,
    );
  }
}
