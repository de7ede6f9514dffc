import { t } from '../../../i18n';

/** Places in the `cellXfs` list below. */
export const STYLES = {
  header: 1,
  date: 2,
  moment: 3,
  whole: 4,
  percent: 5,
  cents: 6,
  $: 7,
  '€': 8,
  '£': 9,
};

const LONGEST_TAB_NAME = 31;

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT = 'application/vnd.openxmlformats';

const STYLE_SHEET = `<styleSheet xmlns="${MAIN}">
<numFmts count="5">
<numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/>
<numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm:ss"/>
<numFmt numFmtId="166" formatCode="&quot;$&quot;#,##0.00"/>
<numFmt numFmtId="167" formatCode="&quot;€&quot;#,##0.00"/>
<numFmt numFmtId="168" formatCode="&quot;£&quot;#,##0.00"/>
</numFmts>
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="10">
${[style(0), style(0, 1), style(164), style(165), style(1), style(10)].join('\n')}
${[style(2), style(166), style(167), style(168)].join('\n')}
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

export const TAB_END = '</row></sheetData></worksheet>';

export function tabPart(tab: number): string {
  return `worksheets/sheet${tab + 1}.xml`;
}

/** A tab up to its first row. The header stays in view. */
export function tabStart(lastCell: string, widths: number[]): string {
  const columns = widths.map(
    (width, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
  );

  return `${DECLARATION}<worksheet xmlns="${MAIN}"><dimension ref="A1:${lastCell}"/>
<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${columns.join('')}</cols><sheetData>`;
}

/** Every file of a workbook but its tabs, by path. */
export function packageParts(
  sheetName: string,
  tabCount: number,
): [string, string][] {
  const tabs = Array.from({ length: tabCount }, (_, tab) => tab);

  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="${CONTENT}-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${contentType('workbook.xml', 'sheet.main')}${contentType('styles.xml', 'styles')}
${tabs.map(tab => contentType(tabPart(tab), 'worksheet')).join('')}</Types>`,

    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),

    'xl/_rels/workbook.xml.rels': relationships([
      ...tabs.map(tab => ['worksheet', tabPart(tab)]),
      ['styles', 'styles.xml'],
    ]),

    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${LINKS}">
<workbookPr date1904="0"/><bookViews><workbookView/></bookViews>
<sheets>${tabs.map(tab => tabEntry(sheetName, tab + 1)).join('')}</sheets></workbook>`,

    'xl/styles.xml': STYLE_SHEET,
  };

  return Object.entries(parts).map(([path, xml]) => [path, DECLARATION + xml]);
}

function style(format: number, font = 0): string {
  return `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;
}

function contentType(part: string, kind: string): string {
  return `<Override PartName="/xl/${part}" ContentType="${CONTENT}-officedocument.spreadsheetml.${kind}+xml"/>`;
}

function relationships(links: string[][]): string {
  const entries = links.map(
    ([kind, target], at) =>
      `<Relationship Id="rId${at + 1}" Type="${LINKS}/${kind}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

function tabEntry(sheetName: string, number: number): string {
  const name = tabName(sheetName, number).replace(
    /[&<>"]/g,
    char => `&#${char.charCodeAt(0)};`,
  );
  return `<sheet name="${name}" sheetId="${number}" r:id="rId${number}"/>`;
}

/** Excel refuses a whole workbook over one name that breaks its rules. */
function tabName(sheetName: string, number: number): string {
  const suffix = number > 1 ? ` (${number})` : '';

  const name = sheetName
    .replace(/[\\/?*:[\]]|[^ -\ufffd]/g, ' ')
    .slice(0, LONGEST_TAB_NAME - suffix.length)
    .replace(/^[' ]+|[' \ud800-\udbff]+$/g, '');

  return (/^(history)?$/i.test(name) ? t('export.unnamed') : name) + suffix;
}
