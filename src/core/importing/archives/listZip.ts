import { Buffer } from 'buffer';
import type { Compression } from '../../../ports/ByteMover';
import type { SourceRange } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { formatCount } from '../../common/format';
import { partOf } from '../sources/ranges';
import type { SourceReader } from '../sources/SourceReader';

// Offsets follow PKWARE's APPNOTE, section 4.3. The archive library cannot do
// this job: it lists only copies on disk, and does not say where entries lie.

/* eslint-disable no-bitwise -- An entry's flags are bits. */

const MAX_ZIP_ENTRIES = 100_000;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;

const END_RECORD = Buffer.from('PK\x05\x06', 'latin1');
const END_RECORD_BYTES = 22;
const LONGEST_COMMENT = 0xffff;

const ZIP64_LOCATOR = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD = 0x06064b50;
const ZIP64_FIELD = 1;
const SEE_ZIP64_FIELD = 0xffffffff;

const DIRECTORY_HEADER = 0x02014b50;
const DIRECTORY_HEADER_BYTES = 46;
const LOCAL_HEADER = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;

const METHODS: Record<number, Compression | undefined> = {
  0: 'none',
  8: 'deflate',
};

export interface ZipEntry {
  /** Only ever shown or compared, never used as a path. */
  name: string;
  /** Once inflated, as the archive claims. */
  size: number;
  storedSize: number;
  headerOffset: number;
  method: number;
  crc32: number;
  isLocked: boolean;
}

export interface Archive {
  sources: SourceReader;
  range: SourceRange;
  /** Of the range, once inflated. */
  size: number;
}

/** The files in an archive, read from its directory without copying it. */
export async function listZip(archive: Archive): Promise<ZipEntry[]> {
  const directory = await readDirectory(archive);
  const entries: ZipEntry[] = [];

  try {
    for (let at = 0; at < directory.length;) {
      const { entry, end } = parseEntry(directory, at);
      entries.push(entry);
      at = end;
    }
  } catch (error) {
    throw error instanceof RangeError ? damaged() : error;
  }

  return entries.filter(entry => !entry.name.endsWith('/'));
}

/** Where an entry's bytes lie. Refuses one that cannot be read. */
export async function entryRange(
  archive: Archive,
  entry: ZipEntry,
): Promise<SourceRange> {
  const { name, headerOffset, crc32 } = entry;
  const compression = METHODS[entry.method];

  if (entry.isLocked) {
    throw new UserError(t('formats.zip.locked', { name }));
  }
  if (!compression) {
    throw new UserError(t('formats.zip.method', { name }));
  }

  const header = await read(archive, headerOffset, LOCAL_HEADER_BYTES);
  expectSignature(header, 0, LOCAL_HEADER);

  const nameAndFields = header.readUInt16LE(26) + header.readUInt16LE(28);
  const offset = headerOffset + LOCAL_HEADER_BYTES + nameAndFields;

  return partOf(archive.range, {
    offset,
    length: entry.storedSize,
    compression,
    crc32,
  });
}

async function readDirectory(archive: Archive): Promise<Buffer> {
  const { count, length, offset } = await locateDirectory(archive);

  if (offset + length > archive.size) {
    throw damaged();
  }
  if (count > MAX_ZIP_ENTRIES || length > MAX_DIRECTORY_BYTES) {
    const limit = formatCount(MAX_ZIP_ENTRIES);
    throw new UserError(t('formats.zip.tooManyEntries', { limit }));
  }

  return read(archive, offset, length);
}

async function locateDirectory(archive: Archive) {
  const { size } = archive;
  const tailBytes = Math.min(
    size,
    ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + LONGEST_COMMENT,
  );
  const tail = await read(archive, size - tailBytes, tailBytes);

  const at = tail.lastIndexOf(END_RECORD);
  if (at < 0 || at + END_RECORD_BYTES > tail.length) {
    throw new UserError(t('formats.zip.cutOff'));
  }

  const locator = at - ZIP64_LOCATOR_BYTES;
  if (locator >= 0 && tail.readUInt32LE(locator) === ZIP64_LOCATOR) {
    const end = await read(archive, uint64(tail, locator + 8), 56);
    expectSignature(end, 0, ZIP64_END_RECORD);

    return {
      count: uint64(end, 32),
      length: uint64(end, 40),
      offset: uint64(end, 48),
    };
  }

  if (tail.readUInt16LE(at + 4) > 0) {
    throw new UserError(t('formats.zip.split'));
  }
  return {
    count: tail.readUInt16LE(at + 10),
    length: tail.readUInt32LE(at + 12),
    offset: tail.readUInt32LE(at + 16),
  };
}

function parseEntry(directory: Buffer, at: number) {
  expectSignature(directory, at, DIRECTORY_HEADER);

  const nameAt = at + DIRECTORY_HEADER_BYTES;
  const fieldsAt = nameAt + directory.readUInt16LE(at + 28);
  const commentAt = fieldsAt + directory.readUInt16LE(at + 30);

  const wide = zip64Values(directory, fieldsAt, commentAt);
  const [size, storedSize, headerOffset] = [24, 20, 42].map(field => {
    const value = directory.readUInt32LE(at + field);
    return value === SEE_ZIP64_FIELD ? (wide.shift() ?? value) : value;
  });

  const entry: ZipEntry = {
    name: directory.toString('utf8', nameAt, fieldsAt).replaceAll('\\', '/'),
    size,
    storedSize,
    headerOffset,
    method: directory.readUInt16LE(at + 10),
    crc32: directory.readUInt32LE(at + 16),
    isLocked: (directory.readUInt16LE(at + 8) & 1) === 1,
  };

  return { entry, end: commentAt + directory.readUInt16LE(at + 32) };
}

/** The 64-bit values that stand in, in order, for 32-bit ones that overflow. */
function zip64Values(directory: Buffer, start: number, end: number): number[] {
  for (let at = start; at + 4 <= end;) {
    const length = directory.readUInt16LE(at + 2);

    if (directory.readUInt16LE(at) === ZIP64_FIELD) {
      return Array.from({ length: length / 8 }, (_, index) =>
        uint64(directory, at + 4 + index * 8),
      );
    }
    at += 4 + length;
  }

  return [];
}

async function read(archive: Archive, offset: number, length: number) {
  const bytes = await archive.sources.readBytes(archive.range, offset, length);
  if (bytes.length < length) {
    throw damaged();
  }
  return Buffer.from(bytes);
}

function uint64(bytes: Buffer, at: number): number {
  return bytes.readUInt32LE(at) + bytes.readUInt32LE(at + 4) * 2 ** 32;
}

function expectSignature(bytes: Buffer, at: number, signature: number): void {
  if (bytes.readUInt32LE(at) !== signature) {
    throw damaged();
  }
}

function damaged(): UserError {
  return new UserError(t('formats.zip.damaged'));
}
