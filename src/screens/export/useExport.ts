import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { Cancelled } from '../../core/common/errors';
import type {
  ExportedFile,
  ExportRequest,
} from '../../core/exporting/Exporter';
import type { ExportProgress } from '../../core/exporting/Output';

export type ExportAction = 'save' | 'share';

export type ExportStatus =
  ExportProgress | { stage: 'handingOver'; fraction: 1 };

/**
 * Writes a file and hands it to the system. Backing out of the system's sheet
 * keeps the file, so trying again with the same `request` takes no time.
 */
export function useExport(
  request: ExportRequest,
  action: ExportAction,
  onDone: (file: ExportedFile) => void,
) {
  const { exporter, ports } = useServices();
  const [status, setStatus] = useState<ExportStatus | null>(null);
  const [error, setError] = useState<unknown>(null);

  const running = useRef<AbortController | null>(null);
  const kept = useRef<ExportedFile | null>(null);

  useEffect(
    () => () => {
      running.current?.abort();
      setError(null);

      if (kept.current) {
        void exporter.discard(kept.current);
        kept.current = null;
      }
    },
    [exporter, request],
  );

  async function run(signal: AbortSignal): Promise<void> {
    const file =
      kept.current ??
      (await exporter.write(request, { signal, onProgress: setStatus }));

    kept.current = file;
    setStatus({ stage: 'handingOver', fraction: 1 });

    if (await ports.documents[action](file)) {
      onDone(file);
    }
  }

  function start(): void {
    running.current = new AbortController();
    setError(null);
    setStatus({ stage: 'preparing', fraction: null });

    run(running.current.signal)
      .catch(failure => setError(failure instanceof Cancelled ? null : failure))
      .finally(() => setStatus(null));
  }

  return { status, error, start, cancel: () => running.current?.abort() };
}
