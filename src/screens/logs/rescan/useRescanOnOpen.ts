import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useRouteParams } from '../../../navigation/hooks';
import { describeRescan, hasChanges, isOutOfDate } from './describeRescan';

// The log bar mounts again after each search and cell edit on the same route.
const rescannedRouteKeys = new Set<string>();

/** Rescans once as a Sheet screen opens, silently if nothing is new. */
export function useRescanOnOpen(sheetId: string): void {
  const { logs } = useServices();
  const toast = useToast();
  const routeKey = `${useRoute().key} ${sheetId}`;

  // The rows behind a figure that was tapped must still add up to it.
  const isDrillDown = useRouteParams<'Sheet'>().filters !== undefined;

  useEffect(() => {
    if (isDrillDown || rescannedRouteKeys.has(routeKey)) {
      return;
    }
    rescannedRouteKeys.add(routeKey);

    void logs.rescan(sheetId).then(outcome => {
      if (hasChanges(outcome)) {
        toast.show(describeRescan(outcome));
      } else if (isOutOfDate(outcome)) {
        toast.show(describeRescan(outcome), { tone: 'warning' });
      }
    });
  }, [logs, sheetId, routeKey, isDrillDown, toast]);
}
