import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { BottomSheet } from '../../components';
import {
  hasMixedFormats,
  isLogSheet,
  logRoles,
} from '../../core/logs/logRoles';
import { canRescan } from '../../core/logs/Logs';
import { useAppNavigation } from '../../navigation/hooks';
import { sizes, spacing } from '../../theme';
import { ActionRows } from '../sheet/panels/ActionRows';
import { useOpenSheet } from '../sheet/SheetContext';
import { EntrySummary, EntrySummaryPlaceholder } from './EntrySummary';
import { LogTool } from './LogTool';
import { RescanTool } from './rescan/RescanTool';
import { useNextError } from './useNextError';
import { usePivotActions } from './usePivotActions';

/** A shorter window has no room for a permanent summary. */
const MIN_SUMMARY_WINDOW_HEIGHT = 600;

/** Above the grid of a log sheet. Other sheets have none. */
export function LogBar() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sheet, table, view } = useOpenSheet();
  const { filters } = view;

  const { goToNextError, isSeeking, errorRow } = useNextError();
  const pivots = usePivotActions(sheet.id, table.columns, filters);
  const [showsPivots, setShowsPivots] = useState(false);
  const closePivots = () => setShowsPivots(false);

  if (!isLogSheet(table.columns)) {
    return null;
  }

  return (
    <>
      <ScrollView
        horizontal
        role="group"
        aria-label={t('logs.tools')}
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.tools}
      >
        <LogTool
          icon="chart-box-outline"
          label={t('logs.overview.title')}
          onPress={() =>
            navigation.push('LogOverview', { sheetId: sheet.id, filters })
          }
        />
        <LogTool
          icon="alert-circle-outline"
          tone="danger"
          label={t('logs.nextError.action')}
          isBusy={isSeeking}
          onPress={goToNextError}
        />
        <LogTool
          icon="poll"
          label={t('logs.pivots.action')}
          onPress={() => setShowsPivots(true)}
        />
        {canRescan(sheet) && <RescanTool sheet={sheet} />}
      </ScrollView>

      <SelectedEntry errorRow={errorRow} />

      <BottomSheet
        visible={showsPivots}
        title={t('logs.pivots.title')}
        subtitle={t(
          filters.length > 0 ? 'logs.pivots.ofFiltered' : 'logs.pivots.ofAll',
        )}
        onClose={closePivots}
      >
        <ActionRows actions={pivots} onClose={closePivots} />
      </BottomSheet>
    </>
  );
}

/** Always shown for mixed formats, where a row's text is often off screen. */
function SelectedEntry({ errorRow }: { errorRow: number | null }) {
  const { table, rowCount, selection } = useOpenSheet();
  const { height } = useWindowDimensions();

  if (errorRow !== null) {
    return <EntrySummary row={errorRow} isError />;
  }
  if (
    height < MIN_SUMMARY_WINDOW_HEIGHT ||
    !hasMixedFormats(logRoles(table.columns))
  ) {
    return null;
  }

  return selection && selection.anchor.row < rowCount ? (
    <EntrySummary row={selection.anchor.row} isError={false} />
  ) : (
    <EntrySummaryPlaceholder />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.sm },
  tools: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    maxWidth: sizes.form,
  },
});
