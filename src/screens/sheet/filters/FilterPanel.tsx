import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  SegmentedControl,
  Stack,
  useConfirmDiscard,
} from '../../../components';
import type { Filter } from '../../../ports/records/view';
import { makeStyles } from '../../../theme';
import { ResetAndApply } from '../panels/ResetAndApply';
import { useOpenSheet, type OpenSheet } from '../SheetContext';
import { ColumnRail } from './ColumnRail';
import { ConditionPane } from './ConditionPane';
import { conditionsOn, type ConditionHandle } from './useConditionForm';
import { ValuePane } from './ValuePane';

type Tab = 'values' | 'condition';

/** Changes are a draft until Apply, and narrow each other's value lists. */
export function FilterPanel({ firstColumn }: { firstColumn?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();
  const open = useOpenSheet();
  const { sheet, table, view, setView, isPartial, closePanel } = open;

  const [filters, setFilters] = useState(view.filters);
  const [place, setPlace] = useState(() =>
    placeFor(firstColumn ?? likelyColumn(open), filters),
  );
  const [resets, setResets] = useState(0);
  const condition = useRef<ConditionHandle>(null);
  const column = table.columns[place.column];

  /** Goes on only once a condition being typed is valid, and in the draft. */
  async function settle(then: (settled: Filter[]) => void) {
    const settled = condition.current
      ? await condition.current.commit()
      : filters;
    if (settled) {
      then(settled);
    }
  }

  function apply(settled: Filter[]) {
    if (settled !== view.filters) {
      setView({ ...view, filters: settled });
    }
    closePanel();
  }

  function reset() {
    setFilters([]);
    setResets(resets + 1);
    setPlace({ ...place, tab: 'values' });
  }

  async function close() {
    const hasTyped =
      condition.current?.isDirty ||
      filters.some(
        filter => filter.kind === 'condition' && !view.filters.includes(filter),
      );

    if (!hasTyped || (await confirmDiscard())) {
      closePanel();
    }
  }

  const pane = { column, filters, onChange: setFilters };

  return (
    <BottomSheet
      tall
      scroll={false}
      title={t('sheet.tools.filter')}
      subtitle={isPartial ? t('sheet.partial') : undefined}
      footer={<ResetAndApply onReset={reset} onApply={() => settle(apply)} />}
      onClose={close}
    >
      <View style={styles.body}>
        <ColumnRail
          columns={table.columns}
          chosen={column}
          filters={filters}
          onChoose={index =>
            settle(settled => setPlace(placeFor(index, settled)))
          }
        />
        <Stack grow key={resets}>
          <View style={styles.tabs}>
            <SegmentedControl<Tab>
              label={t('sheet.filter.by', { name: column.name })}
              options={[
                { value: 'values', label: t('sheet.filter.values') },
                { value: 'condition', label: t('sheet.filter.condition') },
              ]}
              value={place.tab}
              onChange={tab => settle(() => setPlace({ ...place, tab }))}
            />
          </View>
          {place.tab === 'values' ? (
            <ValuePane
              key={column.index}
              sheetId={sheet.id}
              isPartial={isPartial}
              onCondition={() => setPlace({ ...place, tab: 'condition' })}
              {...pane}
            />
          ) : (
            <ConditionPane key={column.index} ref={condition} {...pane} />
          )}
        </Stack>
      </View>
    </BottomSheet>
  );
}

function placeFor(
  column: number,
  filters: Filter[],
): { column: number; tab: Tab } {
  return {
    column,
    tab: conditionsOn(filters, column).length > 0 ? 'condition' : 'values',
  };
}

/** The selected column, or the one filtered last, or the first. */
function likelyColumn({ selection, view, table, columns }: OpenSheet): number {
  const filtered = view.filters.flatMap(filter =>
    'column' in filter ? filter.column : [],
  );
  const wanted = selection?.anchor.column ?? filtered.pop() ?? -1;

  return (table.columns[wanted] ?? columns[0]).index;
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  body: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tabs: { paddingHorizontal: spacing.gap, paddingVertical: spacing.sm },
}));
