import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, Stack } from '../../components';
import { isSameCell } from '../../components/grid/layout/selection';
import { makeStyles } from '../../theme';
import { EditingBar } from '../editing/EditingBar';
import { useEditing } from '../editing/useEditing';
import { ColumnQuestion } from '../importSettings/ColumnQuestion';
import { EncodingNotice } from '../importSettings/EncodingNotice';
import { LogBar } from '../logs/LogBar';
import { CellButtons } from './bars/CellButtons';
import { ImportBar } from './bars/ImportBar';
import { Notices, type ViewFailure } from './bars/Notices';
import { RangeBar } from './bars/RangeBar';
import { SheetHeader } from './bars/SheetHeader';
import { Toolbar } from './bars/Toolbar';
import { useTools } from './bars/useTools';
import { ViewChips } from './bars/ViewChips';
import { GridStatus } from './GridStatus';
import { Panels } from './panels/Panels';
import { SearchField, SearchSteps } from './search/SearchBars';
import { useSearch } from './search/useSearch';
import { useOpenSheet } from './SheetContext';
import { SheetGrid } from './SheetGrid';

/** A phone on its side has no height for a toolbar, so its header takes the tools. */
const SHORT_WINDOW = 480;
const WIDE_WINDOW = 640;

export function SheetBody(failure: ViewFailure) {
  const { sheet, selection } = useOpenSheet();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom;

  const [isSearching, setSearching] = useState(false);
  const search = useSearch(isSearching);
  const editing = useEditing();
  const tools = useTools({
    onSearch: () => setSearching(true),
    onAutoSum: editing.autoSum,
  });

  const areToolsAbove = height < SHORT_WINDOW && width >= WIDE_WINDOW;
  const isBrowsing = !editing.isTyping && !isSearching;
  const isRange = !!selection && !isSameCell(selection.anchor, selection.focus);

  const header = isSearching ? (
    <SearchField search={search} onClose={() => setSearching(false)}>
      {areToolsAbove && <SearchSteps search={search} />}
    </SearchField>
  ) : (
    <SheetHeader editing={editing} tools={areToolsAbove ? tools : []} />
  );

  return (
    <Screen header={header} width="full" scroll={false}>
      <ImportBar sheet={sheet} />
      {isBrowsing && <LogBar />}
      {!editing.isTyping && <ViewChips />}
      {isBrowsing && <ColumnQuestion sheet={sheet} />}
      {isBrowsing && <EncodingNotice sheet={sheet} />}
      <Notices {...failure} />

      <Stack grow style={styles.grid}>
        <SheetGrid
          editing={editing}
          findMatches={search.findMatches}
          onSearch={() => setSearching(true)}
        />
        <GridStatus hasFailed={!!failure.viewError} />
      </Stack>

      <View style={[styles.dock, { paddingBottom }]}>
        <EditingBar
          editing={editing}
          trailing={selection && <CellButtons cell={selection.anchor} />}
        />
        {isRange && !editing.isTyping && <RangeBar selection={selection} />}
        {!editing.isTyping &&
          !areToolsAbove &&
          (isSearching ? (
            <SearchSteps search={search} />
          ) : (
            <Toolbar tools={tools} />
          ))}
      </View>

      <Panels editing={editing} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  dock: { backgroundColor: colors.surface },
}));
