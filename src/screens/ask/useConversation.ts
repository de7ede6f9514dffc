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
      : { subject: opened, threadId: newId(), leftOut: [] },
  );
  const { subject } = start;
  const [threadId, setThreadId] = useState(start.threadId);
  const [leftOut, setLeftOut] = useState<string[]>(start.leftOut);

  const sheets = useSheets(sheet => isAbout(subject, sheet));
  const { scope, scopeSheetIds } = useScope(
    sheet => isAbout(subject, sheet) && !leftOut.includes(sheet.id),
  );

  const history = useWatched(ask.history.requests);
  const about = { threadId, subject, scopeSheetIds };

  return {
    name: ask.history.nameOf(subject),
    sheets,
    scope,
    scopeSheetIds,
    turns: history.filter(request => request.threadId === threadId),
    canFollowUp: earlierInThread(history, about) !== undefined,

    restart: () => setThreadId(newId()),

    setRead: (sheetId: string, isRead: boolean) =>
      setLeftOut(ids =>
        isRead ? ids.filter(id => id !== sheetId) : [...ids, sheetId],
      ),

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

  return { subject, threadId, leftOut: leftOut.map(sheet => sheet.id) };
}

function isAbout(subject: AskSubject, sheet: Sheet): boolean {
  return 'sheetId' in subject
    ? sheet.id === subject.sheetId
    : sheet.folderId === subject.folderId;
}
