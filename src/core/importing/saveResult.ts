import type { Sheet } from '../../ports/records/sheet';
import { t } from '../../i18n';
import { UserError } from '../common/errors';
import { newId } from '../common/ids';
import type { ImportTools } from './Format';
import { FORMATS } from './formats';
import { addEmptySheets, type EmptySheet } from './jobs/addEmptySheets';
import type { ImportDeps } from './jobs/fillSheets';
import { readTable } from './pipeline/readTable';
import { readInput } from './sources/inspect';
import { wholeFile } from './sources/ranges';

export interface QueryResultFile {
  parquetPath: string;
  name: string;
  folderId: string | null;
}

/** Imports a Parquet file of results, leaving a ready sheet or none. */
export async function saveResult(
  { parquetPath, name, folderId }: QueryResultFile,
  { library, ports, workshop }: ImportDeps,
  tools: ImportTools,
): Promise<Sheet> {
  const stat = await ports.files.stat(parquetPath);
  const input =
    stat &&
    (await readInput(
      { ...stat, name, range: wholeFile(parquetPath, stat.size) },
      tools,
    ));
  const format = input && FORMATS.find(known => known.recognises(input));
  if (!format) {
    throw new UserError(t('importing.resultGone'));
  }

  const [plan] = await format.survey(input, tools, {});
  const empty: EmptySheet = {
    fields: {
      name,
      folderId,
      sourceType: 'file',
      sourceUri: '',
      byteSize: input.size,
    },
    // The file is scratch, so nothing that leads back to it is kept.
    recipe: {
      jobId: newId(),
      pickedUri: '',
      files: [],
      entry: null,
      format: format.name,
      plan: { name, settings: null },
      options: {},
    },
  };
  const [{ id }] = await addEmptySheets(library, [empty]);

  try {
    await workshop.build(id, tools.signal, build =>
      readTable(
        build,
        {
          open: from => format.open(plan.settings, tools, from),
          isLive: false,
        },
        ports,
      ),
    );
  } catch (error) {
    await library.deleteSheet(id);
    throw error;
  }

  return library.sheet(id);
}
