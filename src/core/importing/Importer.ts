import pLimit from 'p-limit';
import type { SourceFile } from '../../ports/Files';
import type {
  ImportRecipe,
  ReadOptions,
  Sheet,
} from '../../ports/records/sheet';
import type { Service } from '../Foundation';
import type { Plans } from '../plans/Plans';
import { append, type Appending } from './append';
import { choiceOf, type TypeChoice } from './chooseReading';
import { admit } from './jobs/admit';
import { createSheets } from './jobs/createSheets';
import {
  fillSheets,
  replaceEarlierReading,
  type ImportDeps,
} from './jobs/fillSheets';
import type { ImportRequest, StartedImport } from './jobs/ImportJob';
import { JobRunner } from './jobs/JobRunner';
import { reread } from './jobs/reread';
import { SourceKeeper } from './jobs/SourceKeeper';
import type { StorageDeps } from './pipeline/SheetBuild';
import { SheetWorkshop } from './pipeline/SheetWorkshop';
import { withTools } from './pipeline/withTools';
import { retype, type Retyping } from './retype';
import { saveResult, type QueryResultFile } from './saveResult';

export type { ImportJob, ImportOutcome, ImportRequest } from './jobs/ImportJob';

/** What the user can overrule about a sheet. */
export interface ImportSettings {
  /** The options that the sheet's format has, as they now stand. */
  options: ReadOptions;
  /** Null when the file can no longer be reached. */
  file: SourceFile | null;
  /** By column. Null where the cells decide. */
  choices: (TypeChoice | null)[];
}

/** Every sheet is made, and every stored row changed, through here. */
export class Importer implements Service {
  readonly state: JobRunner['state'];

  private readonly deps: ImportDeps & { plans: Plans };
  private readonly runner: JobRunner;
  private readonly inOrder = pLimit(1);

  constructor(deps: StorageDeps & { plans: Plans }) {
    this.deps = {
      ...deps,
      workshop: new SheetWorkshop(deps),
      keeper: new SourceKeeper(deps),
    };
    this.runner = new JobRunner(this.deps);
    this.state = this.runner.state;
  }

  /** Carries on the imports that a kill cut off. */
  async load(): Promise<void> {
    const { library, ports, keeper } = this.deps;
    const unfinished: ImportRecipe[] = [];
    const tidying: (() => Promise<void>)[] = [];

    for (const { id, status, replaces } of library.state.get().sheets) {
      const [recipe] =
        status === 'importing'
          ? await ports.store.list('importRecipes', { sheetId: id })
          : [];

      if (recipe?.files.length) {
        unfinished.push(recipe);
      } else if (status === 'importing') {
        tidying.push(() => library.deleteSheet(id));
      } else if (replaces) {
        tidying.push(() => replaceEarlierReading(id, this.deps));
      }
    }

    // A full disk must not keep the app from starting.
    await Promise.allSettled(tidying.map(tidy => tidy()));
    await keeper.sweep(unfinished);
    for (const jobId of new Set(unfinished.map(recipe => recipe.jobId))) {
      this.resume(unfinished.filter(recipe => recipe.jobId === jobId));
    }
  }

  /** The one way in: checks the plan, then queues. */
  start(request: ImportRequest): StartedImport {
    const { deps } = this;
    const inOrder = <T>(work: () => Promise<T>) =>
      this.inOrder(() => this.keepWorking(work));
    const { source: picked, folderId, origin, chunkBytes } = request;
    const { name, size } =
      'file' in picked ? picked.file : { ...picked.folder, size: 0 };

    return this.runner.start(
      { name, byteSize: size, folderId },
      async ({ job, tools, hold, inQueue }) => {
        const source =
          origin && 'file' in picked
            ? { file: await deps.keeper.adopt(picked.file) }
            : picked;
        hold('file' in source ? source.file.uri : source.folder.uri);

        const admitted = await admit(source, { deps, job, tools, inOrder });

        // The sheets are made first, so that a queued import outlasts a kill too.
        await inOrder(() =>
          createSheets(request, admitted, {
            library: deps.library,
            job,
            tools,
          }),
        );
        await inQueue(() => fillSheets({ deps, job, tools, chunkBytes }));
      },
    );
  }

  choose(jobId: string, names: string[]): void {
    this.runner.choose(jobId, names);
  }

  /** Resolves once nothing of the job is left. */
  cancel(jobId: string): Promise<void> {
    return this.runner.cancel(jobId);
  }

  /** Takes a finished job off the list. */
  dismiss(jobId: string): void {
    this.runner.dismiss(jobId);
  }

  /** "Save as sheet". It waits for no other import. */
  saveResult(
    result: QueryResultFile,
    signal = new AbortController().signal,
  ): Promise<Sheet> {
    return this.keepWorking(() =>
      withTools(this.deps, signal, tools =>
        saveResult(result, this.deps, tools),
      ),
    );
  }

  /** Gives the number of rows added. */
  append(
    sheetId: string,
    plan: Appending['plan'],
    options?: Pick<Appending, 'signal' | 'onProgress'>,
  ): Promise<number> {
    return this.keepWorking(() =>
      append({ sheetId, plan, ...options }, this.deps),
    );
  }

  async settingsOf(sheetId: string): Promise<ImportSettings> {
    const [recipe] = await this.deps.ports.store.list('importRecipes', {
      sheetId,
    });
    const options = (recipe?.entry && recipe.plan.detected) ?? {};

    return {
      options,
      file: recipe?.entry ? await this.deps.keeper.find(recipe.files[0]) : null,
      choices: (recipe?.columns ?? []).map(({ chosen }) =>
        chosen ? choiceOf(chosen) : null,
      ),
    };
  }

  /** The new sheet takes the old one's place once it is ready, unless that has edits. */
  reread(
    sheetId: string,
    file: SourceFile,
    changes: ReadOptions,
  ): StartedImport {
    const sheet = this.deps.library.sheet(sheetId);

    return this.runner.start(
      { name: file.name, byteSize: file.size, folderId: sheet.folderId },
      context => reread({ sheet, file, changes }, this.deps, context),
    );
  }

  retype(retyping: Retyping): Promise<void> {
    return this.keepWorking(() => retype(retyping, this.deps));
  }

  async close(): Promise<void> {
    await this.runner.close();
    await this.deps.workshop.close();
  }

  private keepWorking<T>(work: () => Promise<T>): Promise<T> {
    return this.deps.ports.background.keepWorking(work);
  }

  private resume(recipes: ImportRecipe[]): void {
    const { deps } = this;
    const sheets = recipes.map(({ sheetId }) => deps.library.sheet(sheetId));
    const [{ name, byteSize, folderId, rowCount }] = sheets;
    const sheetIds = sheets.map(({ id }) => id);

    this.runner.start(
      { name, byteSize, folderId, rowCount, sheetIds },
      ({ job, tools, hold, inQueue }) => {
        hold(recipes[0].pickedUri);
        return inQueue(() => fillSheets({ deps, job, tools, isResumed: true }));
      },
    );
  }
}
