import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { PLAIN_VIEW } from '../../core/sheets/viewSql';
import { useQuery } from '../../hooks/useQuery';
import { useRouteParams } from '../../navigation/hooks';
import type { Sheet } from '../../ports/records/sheet';
import type { SavedView } from '../../ports/records/view';
import { useAppSelector } from '../../redux/store';
import { SheetBody } from './SheetBody';
import {
  FailedSheet,
  GoneSheet,
  OpeningSheet,
  UnreadableSheet,
} from './SheetStates';
import { OpenSheetProvider } from './state/OpenSheetProvider';
import { useArrangement } from './state/useArrangement';
import { useViewFeed } from './state/useViewFeed';

export function SheetScreen() {
  const { sheetId, filters } = useRouteParams<'Sheet'>();
  const sheet = useAppSelector(({ library }) =>
    library.sheets.find(({ id }) => id === sheetId),
  );

  if (!sheet) {
    return <GoneSheet />;
  }
  if (sheet.status === 'failed') {
    return <FailedSheet sheet={sheet} />;
  }
  if (sheet.status === 'importing' && sheet.rowCount === 0) {
    return <OpeningSheet sheet={sheet} />;
  }
  return (
    <RestoredSheet key={JSON.stringify([sheetId, filters])} sheet={sheet} />
  );
}

function RestoredSheet({ sheet }: { sheet: Sheet }) {
  const { sheetId, filters } = useRouteParams<'Sheet'>();
  const { sheets } = useServices();

  const { data, error, retry } = useQuery(
    useCallback(async (): Promise<SavedView> => {
      const saved = await sheets.savedView(sheetId);
      return filters
        ? { ...saved, view: { sort: [], filters }, position: { row: 0, x: 0 } }
        : saved;
    }, [sheets, sheetId, filters]),
  );

  if (error) {
    return <UnreadableSheet sheet={sheet} error={error} onRetry={retry} />;
  }
  if (!data) {
    return <OpeningSheet sheet={sheet} />;
  }
  return <ViewedSheet sheet={sheet} saved={data} isKept={!filters} />;
}

interface ViewedSheetProps {
  sheet: Sheet;
  saved: SavedView;
  isKept: boolean;
}

function ViewedSheet({ sheet, saved, isKept }: ViewedSheetProps) {
  const arrangement = useArrangement(saved, isKept);
  const { feed, error, retry } = useViewFeed(sheet.id, arrangement.view);

  if (feed) {
    return (
      <OpenSheetProvider sheet={sheet} feed={feed} arrangement={arrangement}>
        <SheetBody viewError={error} onRetryView={retry} />
      </OpenSheetProvider>
    );
  }

  // A saved view that is slow, or fails, must never lock its sheet.
  const { sort, filters } = arrangement.view;
  const onClearView =
    sort.length + filters.length > 0
      ? () => arrangement.setView(PLAIN_VIEW)
      : undefined;

  return error ? (
    <UnreadableSheet
      sheet={sheet}
      error={error}
      onRetry={retry}
      onClearView={onClearView}
    />
  ) : (
    <OpeningSheet sheet={sheet} onClearView={onClearView} />
  );
}
