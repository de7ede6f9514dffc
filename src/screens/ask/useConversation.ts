import { useState } from 'react';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { earlierInThread } from '../../core/ask/requests';
import { readByDefault } from '../../core/ask/scope/savedResults';
import { newId } from '../../core/common/ids';
import { useWatched } from '../../hooks/useWatched';
import type { Routes } from '../../navigation/routes';
import type { AskRequest, AskSubject } from '../../ports/records/ask';
import type { Sheet } from '../../ports/records/sheet';
import { useScope, useSheets } from './useScope';

export type Conversation = ReturnType<typeof useConversation>;

/** A thread of questions about a sheet or folder, and the sheets that it reads. */
export function useConversation(opened: Routes['Ask']) {
  const { ask, library } = useServices();
  const toast = useToast();

  const [start] = useState(() =>
    'requestId' in opened
      ? resume(ask.history.get(opened.requestId), library.state.get().sheets)
      : { subject: opened, threadId: newId(), ticks: {} },
  );
  const { subject } = start;
  const [threadId, setThreadId] = useState(start.threadId);
  const [ticks, setTicks] = useState<Record<string, boolean>>(start.ticks);

  const history = useWatched(ask.history.requests);
  const turns = history.filter(request => request.threadId === threadId);

  const sheets = useSheets(sheet => isAbout(subject, sheet));
  const usualIds = new Set(readByDefault(sheets).map(({ id }) => id));
  const isTicked = ({ id }: Sheet) => ticks[id] ?? usualIds.has(id);

  const { scope, scopeSheetIds } = useScope(
    sheet => isAbout(subject, sheet) && isTicked(sheet),
  );
  const about = { threadId, subject, scopeSheetIds };

  return {
    name: ask.history.nameOf(subject),
    sheets,
    scope,
    scopeSheetIds,
    turns,
    canFollowUp: earlierInThread(history, about) !== undefined,

    restart: () => setThreadId(newId()),

    setRead: (sheetIds: string[], isRead: boolean) =>
      setTicks({
        ...ticks,
        ...Object.fromEntries(sheetIds.map(id => [id, isRead])),
      }),

    ask: (question: string) =>
      ask.ask({ ...about, question }).catch(toast.error),

    offer: (question: string, sql: string, originalQuery: string | null) =>
      ask.offer({ ...about, question }, sql, originalQuery).catch(toast.error),

    offerOwn: (sql: string) => ask.offerOwn(about, sql),
  };
}

/** Sheets left out then stay out, and sheets added since are read. */
function resume(request: AskRequest, sheets: Sheet[]) {
  const { subject, threadId, createdAt, scopeSheetIds } = request;
  const ticks = Object.fromEntries(
    sheets
      .filter(sheet => isAbout(subject, sheet) && sheet.createdAt < createdAt)
      .map(({ id }) => [id, scopeSheetIds.includes(id)]),
  );

  return { subject, threadId, ticks };
}

function isAbout(subject: AskSubject, sheet: Sheet): boolean {
  return 'sheetId' in subject
    ? sheet.id === subject.sheetId
    : sheet.folderId === subject.folderId;
}
