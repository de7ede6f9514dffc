import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { sourceAt } from '../../../dev/headless/importPath';
import { importWhole } from '../../../dev/headless/importWhole';
import { plainSheet } from '../../../dev/headless/plainSheet';
import { scratchFile } from '../../support/scratch';

/** Imports a file, and gives each of its sheets with its names and rows. */
export async function openAll(core, name, content, chunkBytes?) {
  const source = await sourceAt(scratchFile(name, content));
  const sheets = await importWhole(core, {
    source,
    folderId: null,
    chunkBytes,
  });

  return Promise.all(
    sheets.map(async sheet => {
      const { columns, rows } = await plainSheet(core, sheet.id);

      return {
        ...sheet,
        rows,
        names: columns.map(column => column.name),
        types: columns.map(column => column.type),
      };
    }),
  );
}

export function zipOf(entries, options: { forceZip64Format?; compress? } = {}) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries<string | Buffer>(entries)) {
    zip.addBuffer(Buffer.from(content), name, options);
  }

  zip.end({ comment: 'A comment', forceZip64Format: false, ...options });
  return buffer(zip.outputStream);
}
