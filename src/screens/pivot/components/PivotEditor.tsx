import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner, Stack } from '../../../components';
import { usableLayout } from '../../../core/pivots/layout';
import type { SheetSnapshot } from '../../../core/sheets/SheetSnapshot';
import { useIsSideways } from '../../../hooks/useIsShortWindow';
import type { PivotLayout } from '../../../ports/records/pivot';
import type { Filter } from '../../../ports/records/view';
import { makeStyles } from '../../../theme';
import type { Field } from '../Field';
import { useFieldDrag } from '../hooks/useFieldDrag';
import { usePivotTable } from '../hooks/usePivotTable';
import { Builder } from './Builder';
import { DraggedChip } from './FieldChip';
import { FieldMenu } from './FieldMenu';
import { FieldSearch } from './FieldSearch';
import { PivotActions } from './PivotActions';
import { PivotFilters } from './PivotFilters';
import { PivotResult } from './PivotResult';

interface PivotEditorProps {
  snapshot: SheetSnapshot;
  layout: PivotLayout;
  initialFilters: Filter[];
  showsBuilder: boolean;
  onChange(layout: PivotLayout): void;
}

const SIDE_BY_SIDE_WIDTH = 620;

export function PivotEditor({
  snapshot,
  layout: wanted,
  initialFilters,
  showsBuilder,
  onChange,
}: PivotEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const areActionsAside = useIsSideways() && showsBuilder;

  const [filters, setFilters] = useState(initialFilters);
  const [menu, setMenu] = useState<Field | 'search' | null>(null);
  const closeMenu = () => setMenu(null);

  const request = useMemo(
    () => ({
      sheetId: snapshot.sheet.id,
      filters,
      layout: usableLayout(wanted, snapshot.columns),
    }),
    [snapshot, filters, wanted],
  );
  const { sheet, columns } = snapshot;
  const { layout } = request;

  const query = usePivotTable(request);
  const drag = useFieldDrag(layout, onChange);
  const host = { layout, drag, onPress: setMenu };
  const actions = (
    <PivotActions request={request} query={query} folderId={sheet.folderId} />
  );

  return (
    <View
      ref={drag.track('root')}
      collapsable={false}
      style={[styles.editor, isSideBySide && styles.sideBySide]}
    >
      {showsBuilder && (
        <Builder
          columns={columns}
          host={host}
          isBeside={isSideBySide}
          onSearch={() => setMenu('search')}
          footer={areActionsAside && actions}
        />
      )}

      <Stack grow style={isSideBySide && showsBuilder && styles.besideBuilder}>
        <PivotFilters
          filters={filters}
          columns={columns}
          onChange={setFilters}
        />
        {sheet.status === 'importing' && query.table && (
          <Banner
            tone="warning"
            message={t('pivot.partial')}
            action={{ label: t('pivot.refresh'), onPress: query.retry }}
            style={styles.notice}
          />
        )}

        <PivotResult sheetId={sheet.id} query={query} />
        {!areActionsAside && actions}
      </Stack>

      <DraggedChip host={host} />

      {menu === 'search' && (
        <FieldSearch
          columns={columns}
          onChoose={column => setMenu({ column })}
          onClose={closeMenu}
        />
      )}
      {menu && menu !== 'search' && (
        <FieldMenu
          field={menu}
          layout={layout}
          onChange={changed => {
            closeMenu();
            onChange(changed);
          }}
          onClose={closeMenu}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  editor: { flex: 1, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  besideBuilder: { borderLeftWidth: 1, borderColor: colors.border },
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
}));
