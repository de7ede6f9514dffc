import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { nextError } from '../../core/logs/nextError';
import type { SheetTable } from '../../core/sheets/SheetTable';
import { useOpenSheet } from '../sheet/SheetContext';

/** Steps to the next error below the selection, or else below the top of the screen. */
export function useNextError() {
  const { t } = useTranslation();
  const toast = useToast();
  const { table, selection, arrangement, reveal } = useOpenSheet();

  const [isSeeking, setSeeking] = useState(false);
  const [latest, setLatest] = useState<{ table: SheetTable; row: number }>();
  const seeking = useRef<AbortController>(null);
  useEffect(() => () => seeking.current?.abort(), [table]);

  async function seek(signal: AbortSignal) {
    const after =
      selection?.anchor.row ?? Math.ceil(arrangement.getPosition().row) - 1;
    const found = await nextError(table, after, signal);

    if (!found) {
      return toast.show(t('logs.nextError.none'));
    }

    setLatest({ table, row: found.row });
    reveal({ row: found.row, column: found.column });
    if (found.row <= after) {
      toast.show(t('logs.nextError.wrapped'), { tone: 'primary' });
    } else if (found.isLesser && !selection) {
      toast.show(t('logs.nextError.lesser'), { tone: 'primary' });
    }
  }

  function goToNextError() {
    seeking.current?.abort();
    seeking.current = new AbortController();

    setSeeking(true);
    seek(seeking.current.signal)
      .catch(toast.error)
      .finally(() => setSeeking(false));
  }

  const isOnError =
    latest?.table === table && latest.row === selection?.anchor.row;
  return { goToNextError, isSeeking, errorRow: isOnError ? latest.row : null };
}
