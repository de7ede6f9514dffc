import { copyFile, rename, rm, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { UserError } from '../../src/core/common/errors';
import { newId } from '../../src/core/common/ids';
import { parseAddress } from '../../src/core/editing/address';
import type { Services } from '../../src/core/services';
import { unlessMissing } from '../node/Sources';
import { importPath } from './importPath';

export async function exportCommand(
  services: Services,
  [source, target = '', ...assignments]: string[],
): Promise<void> {
  const format = extname(target).slice(1).toLowerCase();
  if (format !== 'csv' && format !== 'xlsx') {
    throw new UserError('Name an output file that ends in .csv or .xlsx.');
  }
  if (await isSameFile(source, target)) {
    throw new UserError('That would write over the source. Name another file.');
  }

  const edits = assignments.map(parseEdit);
  const [sheet, ...others] = await importPath(services, source);
  if (others.length > 0) {
    console.error(
      `The source holds several sheets. Only "${sheet.name}" is exported.`,
    );
  }

  for (const { cell, input } of edits) {
    await services.editor.setCell(sheet.id, cell, input);
  }

  const file = await services.exporter.write({ sheetId: sheet.id, format });
  await place(file.path, target);
}

function parseEdit(assignment: string) {
  const at = assignment.indexOf('=');
  if (at < 0) {
    throw new UserError(
      `Write the edit "${assignment}" as CELL=INPUT, such as B2=7.`,
    );
  }

  return {
    cell: parseAddress(assignment.slice(0, at)),
    input: assignment.slice(at + 1),
  };
}

/** Sees through links, and through another spelling of the same path. */
async function isSameFile(first: string, second: string): Promise<boolean> {
  const [a, b] = await Promise.all(
    [first, second].map(path => unlessMissing(stat(path))),
  );
  return a !== null && b !== null && a.dev === b.dev && a.ino === b.ino;
}

/** The target may be on another disk, and must never be seen half written. */
async function place(path: string, target: string): Promise<void> {
  const draft = `${target}.${newId()}.part`;

  try {
    await copyFile(path, draft);
    await rename(draft, target);
  } catch (error) {
    await rm(draft, { force: true });
    throw new UserError(
      `Cannot write ${target} (${(error as NodeJS.ErrnoException).code}).`,
    );
  }
}
