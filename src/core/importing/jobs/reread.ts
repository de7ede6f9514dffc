import type { SourceFile } from '../../../ports/Files';
import type { ReadOptions, Sheet } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import type { Plans } from '../../plans/Plans';
import { formatOf } from '../pipeline/formatOf';
import { inspectFile } from '../sources/inspect';
import { lastingUri } from '../sources/lastingUris';
import { addEmptySheets, type EmptySheet } from './addEmptySheets';
import { Refused, requirePlan } from './admit';
import { fillSheets, type ImportDeps } from './fillSheets';
import type { JobContext } from './JobRunner';

/** Reads a source into a new sheet, so a failure or a kill costs the old one nothing. */
export async function reread(
  {
    sheet,
    file,
    changes,
  }: { sheet: Sheet; file: SourceFile; changes: ReadOptions },
  deps: ImportDeps & { plans: Plans },
  { job, tools, hold, inQueue }: JobContext,
): Promise<void> {
  const [recipe] = await deps.ports.store.list('importRecipes', {
    sheetId: sheet.id,
  });
  const options = { ...recipe.options, ...changes };
  const source = { ...file, uri: lastingUri(file.uri, deps.paths) };
  const pickedUri =
    recipe.files[0].uri === source.uri ? recipe.pickedUri : source.uri;

  hold(pickedUri);
  if (
    !(await requirePlan({ bytes: file.size, name: file.name }, { deps, job }))
  ) {
    throw new Refused();
  }

  await inQueue(async () => {
    const { inputs } = await inspectFile(source, tools);
    const input = sameAs(recipe.entry, inputs);
    const plan =
      input &&
      sameAs(recipe.plan, await formatOf(recipe).survey(input, tools, options));
    if (!plan) {
      throw new UserError(t('importing.tableGone', { name: file.name }));
    }

    const { name, folderId, sourceType, sourceUri } = sheet;
    const empty: EmptySheet = {
      fields: {
        name,
        folderId,
        sourceType,
        sourceUri,
        byteSize: inputs.length > 1 ? input.size : file.size,
        replaces: sheet.id,
      },
      recipe: {
        ...recipe,
        jobId: job.shown.id,
        pickedUri,
        files: [source],
        plan,
        options,
      },
    };
    const [{ id }] = await addEmptySheets(deps.library, [empty]);

    job.show({ sheetIds: [id] });
    await fillSheets({ deps, job, tools });
  });
}

function sameAs<T extends { name: string | null }>(
  earlier: { name: string | null } | null,
  found: T[],
): T | undefined {
  return found.length === 1
    ? found[0]
    : found.find(({ name }) => name === earlier?.name);
}
