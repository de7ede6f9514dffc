import { useCallback, useEffect, useRef, useState } from 'react';
import { ContentLengths } from '../../../components/grid/data/ContentLengths';
import { TableFeed } from '../../../components/grid/data/TableFeed';
import { useServices } from '../../../context/ServicesContext';
import { onAbort, throwIfCancelled } from '../../../core/common/cancellation';
import type { SheetTable } from '../../../core/sheets/SheetTable';
import { useQuery } from '../../../hooks/useQuery';
import type { View } from '../../../ports/records/view';

/** Opens a view. The one before stays usable until this one has its first rows. */
export function useViewFeed(sheetId: string, view: View) {
  const { sheets } = useServices();
  const [lengths] = useState(() => new ContentLengths());
  const [feed, setFeed] = useState<TableFeed<SheetTable>>();
  const openView = useRef<View>(null);

  const open = useCallback(
    async (signal: AbortSignal) => {
      if (view === openView.current) {
        return;
      }

      const table = await sheets.open(sheetId, view);
      const keep = onAbort(signal, () => table.close());
      const opened = await TableFeed.open(table, signal, lengths);
      throwIfCancelled(signal);

      keep();
      openView.current = view;
      setFeed(opened);
    },
    [sheets, sheetId, view, lengths],
  );
  const { error, retry } = useQuery(open);

  useEffect(() => {
    const stopFollowing = feed?.follow();

    return () => {
      stopFollowing?.();
      void feed?.table.close();
    };
  }, [feed]);

  return { feed, error, retry };
}
