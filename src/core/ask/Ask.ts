import { t } from '../../i18n';
import type { AskFailure, AskRequest } from '../../ports/records/ask';
import type { Sheet } from '../../ports/records/sheet';
import { throwIfCancelled } from '../common/cancellation';
import { Cancelled, UserError, userMessage } from '../common/errors';
import type { Service } from '../Foundation';
import type { Importer } from '../importing/Importer';
import type { Plans } from '../plans/Plans';
import { Answers } from './Answers';
import { Drafter, type Draft } from './Drafter';
import { History } from './History';
import { Jobs } from './Jobs';
import type { Models } from './models/Models';
import { aggregationsOf } from './query/outline';
import { Queries, type QueryDeps } from './query/Queries';
import {
  earlierInThread,
  newRequest,
  ownTitle,
  questionKey,
  sheetNameFor,
  type Asking,
} from './requests';

type Deps = QueryDeps & { imports: Importer; models: Models; plans: Plans };

/** Takes a question from its words to an approved query and its answer. */
export class Ask implements Service {
  readonly queries: Queries;
  readonly history: History;
  readonly answers: Answers;
  readonly drafter: Drafter;

  private readonly jobs = new Jobs();

  constructor(private readonly deps: Deps) {
    this.queries = new Queries(deps);
    this.history = new History(deps);
    this.answers = new Answers(deps);
    this.drafter = new Drafter(deps, this.queries);

    deps.library.beforeSheetDeleted(async ({ id }) => {
      await this.release(request => request.scopeSheetIds.includes(id));
      await this.history.remove(
        ({ subject }) => 'sheetId' in subject && subject.sheetId === id,
      );
    });
  }

  load(): Promise<void> {
    return this.history.load();
  }

  close(): Promise<void> {
    return this.release(() => true);
  }

  /** Has the model draft a query, which then awaits approval. */
  ask(asking: Asking): Promise<void> {
    const question = {
      text: asking.question,
      earlier: earlierInThread(this.history.requests.get(), asking),
    };

    return this.begin(newRequest(asking), signal =>
      this.drafter.draft(asking.scopeSheetIds, question, signal),
    );
  }

  /**
   * Puts a suggested, repeated or corrected query up for approval. One that no
   * longer fits its sheets fails, and keeps its text to be edited.
   */
  offer(asking: Asking, sql: string, originalQuery: string | null) {
    const request = {
      ...newRequest(asking),
      proposedQuery: sql,
      originalQuery,
    };

    return this.begin(request, async signal => ({
      query: await this.queries.check(asking.scopeSheetIds, sql, signal),
      originalQuery,
      unfitSheets: [],
    }));
  }

  /** Offers the user's own SQL, titled by what it does. A refusal adds nothing. */
  async offerOwn(about: Omit<Asking, 'question'>, sql: string): Promise<void> {
    const query = await this.queries.check(about.scopeSheetIds, sql);
    const question = ownTitle(query, about, this.history.requests.get());

    await this.offer({ ...about, question }, sql, null);
  }

  /** Replaces a query that awaits approval. A refusal changes nothing. */
  async edit(id: string, sql: string): Promise<void> {
    const request = this.history.get(id);
    const { scopeSheetIds, state, originalQuery } = request;

    if (state === 'awaiting_approval') {
      await this.jobs.run(id, async signal => {
        const query = await this.queries.check(scopeSheetIds, sql, signal);
        const outline = await this.queries.outline(query, signal);
        const question = originalQuery
          ? request.question
          : ownTitle(query, request, this.history.requests.get());

        await this.history.update(id, {
          question,
          proposedQuery: query.sql,
          outline,
        });
      });
    }
  }

  /** The user's approval: the only way that a request's query is run. */
  async run(id: string): Promise<void> {
    const isAllowed = await this.deps.plans.require({ feature: 'ask' });

    if (isAllowed && this.history.get(id).state === 'awaiting_approval') {
      await this.work(id, 'running', signal => this.answer(id, signal));
    }
  }

  /** Turns a query down, or stops one that is being written or run. */
  async cancel(id: string): Promise<void> {
    await this.jobs.stop(id);

    if (this.history.get(id).state === 'awaiting_approval') {
      await this.jobs.run(id, () =>
        this.history.update(id, { state: 'rejected' }),
      );
    }
  }

  /** Adds the answer to the library once, beside the sheets that it came from. */
  async save(id: string): Promise<Sheet> {
    const { imports, library } = this.deps;

    return this.jobs.run(savingKey(id), async signal => {
      const request = this.history.get(id);
      const saved = library.findSheet(request.resultSheetId ?? '');
      if (saved) {
        return saved;
      }

      const parquetPath = this.answers.state.get().get(id)?.parquetPath;
      if (!parquetPath) {
        throw new UserError(t('ask.answer.expired'));
      }

      const { subject } = request;
      const folderId =
        'folderId' in subject
          ? subject.folderId
          : library.sheet(subject.sheetId).folderId;
      const name = sheetNameFor(request, library.sheetsIn(folderId));

      const sheet = await imports.saveResult(
        { parquetPath, name, folderId },
        signal,
      );
      await this.history.update(id, { resultSheetId: sheet.id });
      return sheet;
    });
  }

  cancelSave(id: string): Promise<void> {
    return this.jobs.stop(savingKey(id));
  }

  async forget(id: string): Promise<void> {
    const key = questionKey(this.history.get(id));
    const isSame = (request: AskRequest) => questionKey(request) === key;

    await this.release(isSame);
    await this.history.remove(isSame);
  }

  private async begin(
    request: AskRequest,
    draft: (signal: AbortSignal) => Promise<Draft>,
  ): Promise<void> {
    if (!(await this.deps.plans.require({ feature: 'ask' }))) {
      return;
    }

    const { id } = request;
    await this.history.add(request);

    await this.work(id, 'drafting', async signal => {
      const { query, ...origin } = await draft(signal);
      const outline = await this.queries.outline(query, signal);
      throwIfCancelled(signal);

      await this.history.update(id, {
        ...origin,
        state: 'awaiting_approval',
        proposedQuery: query.sql,
        outline,
      });
    });
  }

  private async answer(id: string, signal: AbortSignal): Promise<void> {
    const { scopeSheetIds, proposedQuery } = this.history.get(id);
    await this.history.update(id, { state: 'running' });

    const { query, ...file } = await this.queries.run(
      scopeSheetIds,
      proposedQuery,
      signal,
    );
    const aggregations = aggregationsOf(query.tree);
    const answer = { ...file, aggregations, correction: null };

    await this.answers.keep(id, answer);
    const answerText = await this.answers.asText(answer);
    await this.history.update(id, { state: 'done', answerText });

    // The answer stands, whatever becomes of the search for a better spelling.
    const correction = await this.queries
      .correct(query, signal)
      .catch(() => null);
    if (correction) {
      await this.answers.keep(id, { ...answer, correction });
    }
  }

  /** Does a request's work, and records how it ended if it did not succeed. */
  private work(
    id: string,
    stage: AskFailure['stage'],
    steps: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    return this.jobs.run(id, signal =>
      steps(signal).catch(error =>
        this.history.update(id, {
          state: error instanceof Cancelled ? 'rejected' : 'failed',
          failure: { stage, reason: userMessage(error) },
        }),
      ),
    );
  }

  private async release(test: (request: AskRequest) => boolean): Promise<void> {
    await Promise.all(
      this.history.requests
        .get()
        .filter(test)
        .map(async ({ id }) => {
          await Promise.all([this.jobs.stop(id), this.cancelSave(id)]);
          await this.answers.drop(id);
        }),
    );
  }
}

function savingKey(id: string): string {
  return `save ${id}`;
}
