import type { SourceEntry } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { formatSize } from '../../common/format';
import type { ImportTools, Unpacked } from '../Format';
import { partOf } from '../sources/ranges';
import { entryRange, listZip, type Archive, type ZipEntry } from './listZip';
import { isGzip, isZip, otherArchiveKind, SIGNATURE_BYTES } from './signatures';

/** Entries that make a ZIP a document, such as a workbook, and not a bag of files. */
const DOCUMENT_PART =
  /^\/?(\[Content_Types\]\.xml|xl\/workbook\.xml|mimetype|Index\/Document\.iwa)$/i;

const SYSTEM_CLUTTER =
  /(^|\/)(__MACOSX\/|\.[^/]*$|~\$[^/]*$|Thumbs\.db$|desktop\.ini$)/i;

const PAPERWORK =
  /(^|\/)(read_?me|licen[cs]e|copying|citation)(\.(txt|md|rst|cff))?$/i;

/** The files inside a picked one, as ranges that are inflated while they stream. */
export async function unpack(
  picked: SourceEntry,
  tools: ImportTools,
): Promise<Unpacked> {
  const file = await withoutGzip(picked, tools);
  const head = await tools.sources.readHead(file.range, SIGNATURE_BYTES);

  const kind = otherArchiveKind(head);
  if (kind) {
    throw new UserError(t('formats.otherArchive', { kind }));
  }

  if (isZip(head)) {
    const archive = await archiveOf(file, tools);
    const entries = await listZip(archive);

    if (!entries.some(({ name }) => DOCUMENT_PART.test(name))) {
      return unpackZip(archive, entries, file.mtime, tools);
    }
  }

  return { isArchive: false, entries: [file], skipped: [] };
}

export async function archiveOf(
  file: SourceEntry,
  tools: ImportTools,
): Promise<Archive> {
  const { range } = file;
  const copy =
    range.compression === 'none'
      ? null
      : await tools.files.stat(await localCopy(file, tools));

  return { sources: tools.sources, range, size: copy?.size ?? range.length };
}

/** For what cannot be read from start to end. Refuses what would fill the disk. */
export async function localCopy(
  { range, size }: Pick<SourceEntry, 'range' | 'size'>,
  { files, sources }: ImportTools,
): Promise<string> {
  if (range.compression !== 'none' && size > (await files.freeBytes())) {
    throw new UserError(t('formats.noRoom', { size: formatSize(size) }));
  }
  return sources.localPath(range);
}

async function unpackZip(
  archive: Archive,
  listed: ZipEntry[],
  mtime: number,
  tools: ImportTools,
): Promise<Unpacked> {
  const unpacked: Unpacked = { isArchive: true, entries: [], skipped: [] };

  for (const entry of listed.filter(({ name }) => !SYSTEM_CLUTTER.test(name))) {
    const { name, size } = entry;
    if (PAPERWORK.test(name)) {
      unpacked.skipped.push({
        name,
        reason: t('formats.zip.paperwork', { name }),
      });
      continue;
    }

    try {
      const file = {
        name,
        size,
        mtime,
        range: await entryRange(archive, entry),
      };
      unpacked.entries.push(await withoutGzip(file, tools));
    } catch (error) {
      if (!(error instanceof UserError)) {
        throw error;
      }
      unpacked.skipped.push({ name, reason: error.message });
    }
  }

  if (unpacked.entries.length === 0) {
    throw new UserError(unpacked.skipped[0]?.reason ?? t('formats.zip.empty'));
  }
  return unpacked;
}

async function withoutGzip(
  file: SourceEntry,
  { sources }: ImportTools,
): Promise<SourceEntry> {
  // A download may have been inflated on its way, and kept its name.
  const name = file.name.replace(/\.gz(ip)?$/i, '');
  if (!isGzip(await sources.readHead(file.range, 2))) {
    return { ...file, name };
  }

  const whole = { offset: 0, length: file.size, crc32: undefined };
  return {
    ...file,
    name,
    range: partOf(file.range, { ...whole, compression: 'gzip' }),
  };
}
