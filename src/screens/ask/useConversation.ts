import { useState } from 'react';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { earlierInThread } from '../../core/ask/requests';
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

  // Reading a saved answer would hand its rows to the model with the follow-up.
  const isTicked = ({ id }: Sheet) =>
    ticks[id] ?? turns.every(turn => turn.resultSheetId !== id);

  const sheets = useSheets(sheet => isAbout(subject, sheet));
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

    setRead: (sheetId: string, isRead: boolean) =>
      setTicks({ ...ticks, [sheetId]: isRead }),

    ask: (question: string) =>
      ask.ask({ ...about, question }).catch(toast.error),

    offer: (question: string, sql: string, originalQuery: string | null) =>
      ask.offer({ ...about, question }, sql, originalQuery).catch(toast.error),
  };
}

/** Sheets left out then stay out, and sheets added since are read. */
function resume(request: AskRequest, sheets: Sheet[]) {
  const { subject, threadId, createdAt, scopeSheetIds } = request;
  const leftOut = sheets.filter(
    sheet =>
      isAbout(subject, sheet) &&
      sheet.createdAt < createdAt &&
      !scopeSheetIds.includes(sheet.id),
  );

  const ticks = Object.fromEntries(leftOut.map(({ id }) => [id, false]));

  return { subject, threadId, ticks };
}

function isAbout(subject: AskSubject, sheet: Sheet): boolean {
  return 'sheetId' in subject
    ? sheet.id === subject.sheetId
    : sheet.folderId === subject.folderId;
}
