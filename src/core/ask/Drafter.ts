import { t } from '../../i18n';
import type { ModelQuestion, ModelRunner } from '../../ports/ModelRunner';
import { onAbort } from '../common/cancellation';
import { Cancelled, UserError } from '../common/errors';
import { Watched } from '../common/Watched';
import { runWithTimeout } from '../common/runWithTimeout';
import type { Database } from '../engine/Database';
import type { Models } from './models/Models';
import { briefingText, briefModel, type Briefing } from './prompt/briefing';
import type { CheckedQuery, Queries } from './query/Queries';
import { QueryRefused } from './query/QueryRefused';

export interface Draft {
  query: CheckedQuery;
  /** What a follow-up may build on. */
  originalQuery: string | null;
  unfitSheets: string[];
}

/** A request that waits until the user has seen it and agreed. */
export interface Disclosure {
  serverUrl: string;
  text: string;
  answer(agreed: boolean): void;
}

const MODEL_TIMEOUT_MS = 180_000;
const MAX_ECHOED_LENGTH = 1500;

/** Has the chosen model write a query that passes the guard. */
export class Drafter {
  readonly disclosure = new Watched<Disclosure | null>(null);

  constructor(
    private readonly deps: { database: Database; models: Models },
    private readonly queries: Queries,
  ) {}

  async draft(
    sheetIds: string[],
    question: ModelQuestion,
    signal: AbortSignal,
  ): Promise<Draft> {
    const { database, models } = this.deps;

    const scope = await this.queries.describe(sheetIds);
    if (scope.tables.length === 0) {
      throw new UserError(t('ask.draft.noSheets'));
    }

    // Read together, so that consent is for the very server that is called.
    const serverUrl = models.serverAwaitingConsent();
    const { runner } = await models.current();

    const briefing = await briefModel(database, scope, question, signal);
    if (serverUrl) {
      await this.getConsent(serverUrl, briefing, signal);
    }

    const written = await propose(runner, briefing, signal);

    try {
      const query = await this.queries.check(sheetIds, written, signal);
      const { unfitSheets } = briefing;
      return { query, originalQuery: written, unfitSheets };
    } catch (error) {
      if (!(error instanceof QueryRefused)) {
        throw error;
      }
      if (question.refused) {
        throw new UserError(t('ask.draft.unusable', { reason: error.message }));
      }

      const refused = {
        query: written.slice(0, MAX_ECHOED_LENGTH),
        reason: error.message,
      };
      return this.draft(sheetIds, { ...question, refused }, signal);
    }
  }

  private async getConsent(
    serverUrl: string,
    briefing: Briefing,
    signal: AbortSignal,
  ): Promise<void> {
    this.disclosure.get()?.answer(false);

    let shown: Disclosure | undefined;
    const agreed = await new Promise<boolean>(answer => {
      shown = { serverUrl, text: briefingText(briefing), answer };
      this.disclosure.set(shown);
      onAbort(signal, () => answer(false));
    });

    if (this.disclosure.get() === shown) {
      this.disclosure.set(null);
    }
    if (!agreed) {
      throw new Cancelled();
    }
    await this.deps.models.agreeTo(serverUrl);
  }
}

async function propose(
  runner: ModelRunner,
  { schema, sampleRows, question }: Briefing,
  signal: AbortSignal,
): Promise<string> {
  const written = await runWithTimeout(
    { ms: MODEL_TIMEOUT_MS, message: t('ask.draft.timeout'), signal },
    limited => runner.propose(schema, sampleRows, question, limited),
  ).catch(error => {
    const isWorded = error instanceof UserError || error instanceof Cancelled;
    throw isWorded ? error : new UserError(t('ask.draft.modelFault'));
  });

  if (!written) {
    throw new UserError(t('ask.draft.noAnswer'));
  }
  return written;
}
