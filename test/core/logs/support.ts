import {
  appendFileSync,
  readFileSync,
  renameSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sourceAt } from '../../../dev/headless/importPath';
import { importWhole } from '../../../dev/headless/importWhole';
import { plainSheet } from '../../../dev/headless/plainSheet';
import { scratchFolder } from '../../support/scratch';

/** `09:00:00` and so many seconds. */
export const clock = seconds =>
  new Date((9 * 3600 + seconds) * 1000).toISOString().slice(11, 19);

export const accessLine = (
  id,
  { status = 200, ip = '192.0.2.1', url = `/${id}` } = {},
) =>
  `${ip} - - [14/Mar/2025:${clock(id)} +0000] "GET ${url} HTTP/1.1" ${status} 512 "-" "Tern/3.0"\n`;

export const numbers = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, at) => from + at);

export const accessLines = (from, to) =>
  numbers(from, to)
    .map(id => accessLine(id))
    .join('');

export const urls = (from, to) => numbers(from, to).map(id => `/${id}`);

export async function importLogs(core, path, chunkBytes?) {
  const source = await sourceAt(path);
  const [sheet] = await importWhole(core, {
    source,
    folderId: null,
    chunkBytes,
  });
  return sheet;
}

/** A sheet's rows, with their cells by column name. */
export async function records(core, { id }) {
  const { columns, rows } = await plainSheet(core, id);

  return rows.map(row =>
    Object.fromEntries(columns.map(({ name }, at) => [name, row[at]])),
  );
}

export async function cellsOf(core, sheet, column) {
  return (await records(core, sheet)).map(record => record[column]);
}

/** A folder that changes as a server's does, a second at a time. */
export function logFolder(files = {}) {
  const path = scratchFolder(files);
  const at = name => join(path, name);
  let seconds = 1_750_000_000;

  const changing = change => (name, content) => {
    change(at(name), content);
    utimesSync(at(name), ++seconds, seconds);
  };
  const write = changing(writeFileSync);
  const read = name => readFileSync(at(name));

  return {
    path,
    read,
    write,
    append: changing(appendFileSync),
    rename: (from, to) => renameSync(at(from), at(to)),
    remove: name => rmSync(at(name)),
    writeGzipOf: name => write(`${name}.gz`, gzipSync(read(name))),
  };
}
