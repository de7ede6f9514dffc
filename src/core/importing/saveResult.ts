import type { Sheet } from '../../ports/records/sheet';
import { t } from '../../i18n';
import { UserError } from '../common/errors';
import { newId } from '../common/ids';
import type { ImportTools } from './Format';
import { FORMATS } from './formats';
import { addEmptySheet } from './jobs/createSheets';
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
  const { id } = await addEmptySheet(
    library,
    { name, folderId, sourceType: 'file', sourceUri: '', byteSize: input.size },
    // The file is scratch, so nothing that leads back to it is kept.
    {
      jobId: newId(),
      pickedUri: '',
      files: [],
      entry: null,
      format: format.name,
      plan: { name, settings: null },
      options: {},
    },
  );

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
