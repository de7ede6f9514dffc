import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { userMessage } from '../../core/common/errors';
import { useAppNavigation } from '../../navigation/hooks';
import type { SourceFile } from '../../ports/Files';
import type { ReadOptions } from '../../ports/records/sheet';
import { useAppSelector } from '../../redux/store';

export type Reread = ReturnType<typeof useReread>;

/** Reads a sheet's file again, then opens the sheet that this makes. */
export function useReread(sheetId: string) {
  const { imports, ports } = useServices();
  const navigation = useAppNavigation();
  const [jobId, setJobId] = useState<string>();
  const [failure, setFailure] = useState<string | null>(null);
  const job = useAppSelector(state =>
    state.imports.jobs.find(({ id }) => id === jobId),
  );

  async function read(known: SourceFile | null, options: ReadOptions) {
    const [file] = known ? [known] : await ports.documents.pickFiles();
    if (!file) {
      return;
    }

    const started = imports.reread(sheetId, file, options);
    setFailure(null);
    setJobId(started.jobId);

    // Someone who has left this screen finds the outcome in the library.
    const { status, sheetIds, message } = await started.finished;
    if (navigation.isFocused()) {
      imports.dismiss(started.jobId);
      setFailure(message);

      if (status === 'done') {
        navigation.popTo('Sheet', { sheetId: sheetIds[0] });
      }
    }
  }

  return {
    job,
    failure,
    start: (known: SourceFile | null, options: ReadOptions) =>
      read(known, options).catch(error => setFailure(userMessage(error))),
    cancel: () => job && imports.cancel(job.id),
  };
}
