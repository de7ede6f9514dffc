import { z } from 'zod';
import { t } from '../../i18n';
import type { ModelQuestion } from '../../ports/ModelRunner';
import type { AskRequest } from '../../ports/records/ask';
import type { Sheet } from '../../ports/records/sheet';
import { newId } from '../common/ids';
import { uniqueName } from '../library/names';
import type { Answer } from './Answers';
import { titleOf } from './query/outline';
import type { CheckedQuery } from './query/Queries';

/** What is asked, about what, and in which conversation. */
export type Asking = Pick<
  AskRequest,
  'threadId' | 'subject' | 'scopeSheetIds' | 'question'
>;

export const MAX_QUESTION_LENGTH = 1000;

export const ownQuerySchema = z.object({
  sql: z.string().trim().min(1, t('ask.editor.empty')),
});

const MAX_SHEET_NAME_LENGTH = 60;

export function newRequest(asking: Asking): AskRequest {
  return {
    ...asking,
    id: newId(),
    createdAt: new Date().toISOString(),
    proposedQuery: '',
    originalQuery: null,
    outline: null,
    unfitSheets: [],
    state: 'drafting',
    failure: null,
    resultSheetId: null,
    answerText: null,
  };
}

/** The last question of the thread that a follow-up can build on. */
export function earlierInThread(
  requests: AskRequest[],
  { threadId }: Pick<Asking, 'threadId'>,
): ModelQuestion['earlier'] {
  const last = requests
    .filter(request => request.threadId === threadId && request.proposedQuery)
    .at(-1);

  return last?.originalQuery
    ? { question: last.question, query: last.originalQuery }
    : undefined;
}

/** What stands in for the question, when the user wrote the SQL. */
export function ownTitle(
  { tree, tables }: CheckedQuery,
  { id, threadId }: { id?: string; threadId: string },
  requests: AskRequest[],
): string {
  const taken = requests
    .filter(other => other.threadId === threadId && other.id !== id)
    .map(other => other.question);

  return uniqueName(titleOf(tree, tables), taken);
}

/** The same for a question and for each time that it was run again. */
export function questionKey({ threadId, question }: AskRequest): string {
  return `${threadId} ${question}`;
}

/** The latest request for each question, newest first. */
export function pastQuestions(requests: AskRequest[]): AskRequest[] {
  const latest = new Map(requests.map(asked => [questionKey(asked), asked]));

  return requests
    .filter(request => latest.get(questionKey(request)) === request)
    .reverse();
}

/** A pivot or summary opens as a sheet of its own, unless something is amiss. */
export function opensAsSheet(
  { question, answerText }: AskRequest,
  answer: Answer,
): boolean {
  const isTable = answerText === null && answer.rowCount > 0;

  return (
    isTable &&
    !answer.correction &&
    /\b(pivot|cross-?tab|summar(y|ise|ize))/i.test(question)
  );
}

export function sheetNameFor({ question }: AskRequest, siblings: Sheet[]) {
  const letters = [...question.replace(/\s+/g, ' ').replace(/(.)\?+$/, '$1')];
  const name =
    letters.length > MAX_SHEET_NAME_LENGTH
      ? `${letters.slice(0, MAX_SHEET_NAME_LENGTH).join('').trim()}…`
      : letters.join('');

  return uniqueName(
    name,
    siblings.map(sheet => sheet.name),
  );
}
