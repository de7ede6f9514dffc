import type {
  ReadOptions,
  SourceRange,
  TablePlan,
} from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { listZip } from '../archives/listZip';
import { archiveOf } from '../archives/unpack';
import type { ImportTools, Input } from '../Format';
import { readNumberStyles } from './numberStyles';
import { surveyTab, type Tab } from './surveyTab';
import type { Workbook } from './tabRows';
import {
  damagedWorkbook,
  WorkbookParts,
  type Relationship,
} from './WorkbookParts';

/** Other documents that are ZIP archives too, each with a part that gives it away. */
const LOOKALIKES = [
  ['xl/workbook.bin', 'formats.workbook.binary'],
  ['mimetype', 'formats.workbook.openDocument'],
  ['index/document.iwa', 'formats.workbook.numbers'],
  ['word/document.xml', 'formats.workbook.otherDocument'],
  ['ppt/presentation.xml', 'formats.workbook.otherDocument'],
] as const;

/** A plan for each tab that holds anything, in tab order. */
export async function surveyWorkbook(
  input: Input,
  tools: ImportTools,
  options: ReadOptions,
): Promise<TablePlan<Tab>[]> {
  const archive = await archiveOf(input, tools);
  const parts = new WorkbookParts(archive, await listZip(archive), tools);

  const main = await findMainPart(parts);
  const related = await parts.relationships(main);
  const workbook = await readWorkbook(parts, main, related);

  const plans: TablePlan<Tab>[] = [];
  for (const { name, range } of await listTabs(parts, main, related)) {
    const plan = await surveyTab(range, workbook, tools, options);
    if (plan) {
      plans.push({ ...plan, name });
    }
  }

  if (plans.length === 0) {
    throw new UserError(t('formats.workbook.empty'));
  }
  return plans.length === 1 ? [{ ...plans[0], name: null }] : plans;
}

async function findMainPart(parts: WorkbookParts): Promise<string> {
  const lookalike = LOOKALIKES.find(([part]) => parts.has(part));
  if (lookalike) {
    throw new UserError(t(lookalike[1]));
  }

  const related = await parts.relationships('');
  const main =
    related.find(({ kind }) => kind === 'officeDocument')?.part ??
    'xl/workbook.xml';

  if (!parts.has(main) && !parts.has('[content_types].xml')) {
    throw new UserError(t('formats.zip.nested'));
  }
  return main;
}

async function readWorkbook(
  parts: WorkbookParts,
  main: string,
  related: Relationship[],
): Promise<Workbook> {
  const partOf = (kind: string) =>
    [
      ...related.filter(link => link.kind === kind).map(link => link.part),
      `xl/${kind.toLowerCase()}.xml`,
    ].find(part => parts.has(part));

  const strings = partOf('sharedStrings');
  const styles = partOf('styles');
  const properties = await parts.elements(main, 'workbookPr');

  return {
    strings: strings ? await parts.range(strings) : null,
    styles: styles ? await readNumberStyles(parts, styles) : {},
    is1904: properties.some(
      ({ date1904 }) => date1904 === '1' || date1904 === 'true',
    ),
  };
}

/** Leaves out the tabs that hold a chart, a dialog or macros. */
async function listTabs(
  parts: WorkbookParts,
  main: string,
  related: Relationship[],
) {
  const tabs: { name: string; range: SourceRange }[] = [];

  for (const { name = '', id } of await parts.elements(
    main,
    'sheet',
    'sheets',
  )) {
    const link = related.find(candidate => candidate.id === id);
    if (id && !link) {
      throw damagedWorkbook();
    }

    if (link?.kind === 'worksheet') {
      tabs.push({ name, range: await parts.range(link.part) });
    }
  }

  return tabs;
}
