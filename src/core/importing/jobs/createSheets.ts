import type { ImportRecipe, TablePlan } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { throwIfCancelled } from '../../common/cancellation';
import { UserError } from '../../common/errors';
import { hashText } from '../../common/hashText';
import type { Library } from '../../library/Library';
import type { ImportTools } from '../Format';
import { addEmptySheets, type EmptySheet } from './addEmptySheets';
import { totalSize, type Admitted, type Candidate } from './admit';
import type { ImportRequest } from './ImportJob';
import { passedOver, type Job } from './Job';

interface Table extends Candidate {
  plan: TablePlan;
}

const EXTENSIONS =
  /(\.(csv|tsv|psv|tab|txt|dat|json|jsonl|ndjson|xlsx|xlsm|parquet|log))?(\.gz|\.zip)?$/i;

/** Surveys what was admitted, and makes an empty sheet for each table in it. */
export async function createSheets(
  request: ImportRequest,
  admitted: Admitted,
  { library, job, tools }: { library: Library; job: Job; tools: ImportTools },
): Promise<void> {
  const { pickedUri, container } = admitted;
  const tables = await surveyAll(admitted, job, tools);

  const empty = tables.map((table): EmptySheet => {
    const { format, inputs, files, plan } = table;
    const isLogFolder =
      container === 'folder' && format.surveyTogether !== undefined;
    const { type, uri } = request.origin ?? {
      type: isLogFolder ? 'folder_logs' : 'file',
      uri: isLogFolder ? pickedUri : files[0].uri,
    };

    return {
      fields: {
        name: isLogFolder ? job.shown.name : sheetName(table, tables),
        folderId: request.folderId,
        sourceType: type,
        sourceUri: uri,
        byteSize: totalSize(
          container === 'archive' && tables.length > 1 ? inputs : files,
        ),
      },
      recipe: {
        jobId: job.shown.id,
        pickedUri,
        files,
        entry: inputs.length === 1 ? entryOf(table) : null,
        format: format.name,
        plan,
        options: {},
      },
    };
  });

  const isMany =
    container === 'folder' || tables.length > 1 || tables[0].inputs.length > 1;
  const needsFolder = isMany && !library.findFolder(request.folderId);
  const folderName = needsFolder ? plainName(job.shown.name) : undefined;

  throwIfCancelled(job.signal);
  const sheets = await addEmptySheets(library, empty, folderName);
  job.show({
    sheetIds: sheets.map(({ id }) => id),
    newFolderId: needsFolder ? sheets[0].folderId : null,
  });
}

/** Makes sheets beside a recipe's own, for more tables of the same entry. */
export async function addLaterSheets(
  recipe: ImportRecipe,
  plans: TablePlan[],
  library: Library,
  job: Job,
): Promise<void> {
  if (plans.length > 0 && library.sheet(recipe.sheetId).folderId === null) {
    const folder = await library.createFolder(plainName(job.shown.name), [
      recipe.sheetId,
    ]);
    job.show({ newFolderId: folder.id });
  }

  const { name, folderId, sourceType, sourceUri, byteSize } = library.sheet(
    recipe.sheetId,
  );
  for (const [index, plan] of plans.entries()) {
    // The same after a kill, so that no table is added twice.
    const id = hashText(`${recipe.sheetId} ${index}`).slice(
      0,
      recipe.sheetId.length,
    );

    if (!library.findSheet(id)) {
      const fields = {
        id,
        name: plan.name ?? name,
        folderId,
        sourceType,
        sourceUri,
        byteSize,
      };

      await addEmptySheets(library, [{ fields, recipe: { ...recipe, plan } }]);
      job.show({ sheetIds: [...job.shown.sheetIds, id] });
    }
  }
}

async function surveyAll(
  admitted: Admitted,
  job: Job,
  tools: ImportTools,
): Promise<Table[]> {
  const tables: Table[] = [];

  for (const candidate of admitted.candidates) {
    try {
      const plans = await survey(candidate, admitted, tools);
      if (plans.length === 0) {
        throw new UserError(t('importing.empty'));
      }
      tables.push(...plans.map(plan => ({ ...candidate, plan })));
    } catch (error) {
      if (!admitted.container) {
        throw error;
      }
      job.skip([passedOver(candidate.name, error)]);
    }
  }

  if (tables.length === 0) {
    throw nothingToRead(admitted, job);
  }
  return tables;
}

async function survey(
  { format, inputs }: Candidate,
  { pickedUri: uri, container, opened }: Admitted,
  tools: ImportTools,
): Promise<TablePlan[]> {
  return container && format.surveyTogether
    ? [
        await format.surveyTogether(inputs, tools, {
          uri,
          files: opened ?? null,
        }),
      ]
    : format.survey(inputs[0], tools, {});
}

function nothingToRead({ container }: Admitted, job: Job): UserError {
  const { skipped } = job.shown;
  if (skipped.length !== 1) {
    return new UserError(t('importing.noTables'));
  }

  job.show({ skipped: [] });
  return new UserError(
    container ? t('importing.inFile', { ...skipped[0] }) : skipped[0].reason,
  );
}

/** A file's only table takes the file's name, whatever its tab is called. */
function sheetName({ name, plan, inputs }: Table, tables: Table[]): string {
  const siblings = tables.filter(other => other.inputs === inputs).length;
  if (siblings === 1 || !plan.name) {
    return plainName(name);
  }

  return siblings === tables.length
    ? plan.name
    : `${plainName(name)} – ${plan.name}`;
}

function plainName(path: string): string {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return name.replace(EXTENSIONS, '').trim() || name;
}

function entryOf({ inputs: [{ name, range, size, mtime }] }: Table) {
  return { name, range, size, mtime };
}
