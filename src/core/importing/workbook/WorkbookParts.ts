import { XMLParser } from 'fast-xml-parser';
import type { SourceRange } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { rawMessage, UserError } from '../../common/errors';
import { sqlText } from '../../engine/sql';
import { entryRange, type Archive, type ZipEntry } from '../archives/listZip';
import { localCopy } from '../archives/unpack';
import type { ImportTools } from '../Format';

type Attributes = Record<string, string | undefined>;

export interface Relationship {
  id?: string;
  /** The last word of its type, which strict workbooks share with the usual ones. */
  kind?: string;
  part: string;
}

/** For the parts that are read whole: all but the tabs and the shared strings. */
const MAX_PART_BYTES = 100_000_000;

const PREFIX = String.raw`(?:[\w.-]+:)?`;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  trimValues: false,
  htmlEntities: true,
});

export function damagedWorkbook(): UserError {
  return new UserError(t('formats.workbook.damaged'));
}

/** The files inside a workbook, whose names match in any letter case. */
export class WorkbookParts {
  private readonly entries: Map<string, ZipEntry>;

  constructor(
    private readonly archive: Archive,
    entries: ZipEntry[],
    private readonly tools: ImportTools,
  ) {
    this.entries = new Map(
      entries.map(entry => [resolve('', entry.name), entry]),
    );
  }

  has(part: string): boolean {
    return this.entries.has(part);
  }

  range(part: string): Promise<SourceRange> {
    return entryRange(this.archive, this.entry(part));
  }

  /** What a part points to. The package itself is the part with no name. */
  async relationships(part: string): Promise<Relationship[]> {
    const folder = part.slice(0, part.lastIndexOf('/') + 1);
    const listing = `${folder}_rels/${part.slice(folder.length)}.rels`;
    const found = this.has(listing)
      ? await this.elements(listing, 'Relationship')
      : [];

    return found.map(({ Id, Type, Target = '' }) => ({
      id: Id,
      kind: Type?.split('/').pop(),
      part: resolve(folder, Target),
    }));
  }

  /**
   * The attributes of each element of that name, below `parent` if given. The
   * engine picks the tags out, since a part may hold megabytes of other things.
   */
  async elements(
    part: string,
    name: string,
    parent?: string,
  ): Promise<Attributes[]> {
    const { database, signal } = this.tools;
    const { size } = this.entry(part);
    if (size > MAX_PART_BYTES) {
      throw damagedWorkbook();
    }

    const path = await localCopy(
      { range: await this.range(part), size },
      this.tools,
    );
    const section = parent
      ? `<${PREFIX}${parent}\\b.*?</${PREFIX}${parent}\\b`
      : '.*';
    const tag = String.raw`<${PREFIX}${name}((?:\s+[\w.:-]+\s*=\s*(?:"[^"]*"|'[^']*'))*)\s*/?>`;

    const rows = await database
      .rows<[string]>(
        `SELECT unnest(regexp_extract_all(regexp_extract(content, '(?s)${section}'), ${sqlText(tag)}, 1))
        FROM read_text(${sqlText(path)})`,
        { lane: 'chunk', signal },
      )
      .catch(error => {
        throw /UTF-8/.test(rawMessage(error)) ? damagedWorkbook() : error;
      });

    return rows.map(
      ([attributes]) => parser.parse(`<tag${attributes}/>`).tag || {},
    );
  }

  private entry(part: string): ZipEntry {
    const entry = this.entries.get(part);
    if (!entry) {
      throw damagedWorkbook();
    }
    return entry;
  }
}

function resolve(folder: string, target: string): string {
  const path = target.replaceAll('\\', '/').toLowerCase();
  const steps: string[] = [];

  for (const step of (path.startsWith('/') ? path : folder + path).split('/')) {
    if (step === '..') {
      steps.pop();
    } else if (step && step !== '.') {
      steps.push(step);
    }
  }

  return steps.join('/');
}
