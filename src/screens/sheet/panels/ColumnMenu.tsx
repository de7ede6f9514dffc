import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  IconButton,
  MenuRow,
  Stack,
} from '../../../components';
import {
  NARROWEST_COLUMN,
  WIDEST_COLUMN,
} from '../../../components/grid/layout/measure';
import { clamp } from '../../../components/grid/layout/numbers';
import { columnLetter } from '../../../core/editing/address';
import type { Column } from '../../../ports/records/sheet';
import { useOpenSheet } from '../SheetContext';
import { ActionRows, type MenuAction } from './ActionRows';

const WIDTH_STEP = 40;

interface ColumnMenuProps {
  column: Column;
  extraActions: MenuAction[];
}

export function ColumnMenu({ column, extraActions }: ColumnMenuProps) {
  const { t } = useTranslation();
  const { view, setView, grid, arrangement, closePanel } = useOpenSheet();
  const actions = useColumnActions(column.index);
  const { index } = column;

  const facts = [
    t('sheet.column.letter', { letter: columnLetter(index) }),
    t(`sheet.types.${column.type}`),
    column.isUtc && t('sheet.column.utc'),
  ];

  function sortButton(way: 'ascending' | 'descending') {
    const descending = way === 'descending';
    const isOn = view.sort.some(
      key => key.column === index && key.descending === descending,
    );

    return (
      <Button
        compact
        flex={1}
        variant={isOn ? 'solid' : 'soft'}
        icon={descending ? 'arrow-down' : 'arrow-up'}
        label={t(`sheet.sort.${way}`)}
        aria-label={t(`sheet.column.${way}`)}
        onPress={() => {
          setView({ ...view, sort: [{ column: index, descending }] });
          closePanel();
        }}
      />
    );
  }

  function widen(by: number) {
    const width = (grid.current?.widthOf(index) ?? 0) + by;
    arrangement.setWidth(index, clamp(width, NARROWEST_COLUMN, WIDEST_COLUMN));
  }

  const widthButtons = (
    <Stack row>
      <IconButton
        variant="soft"
        icon="minus"
        label={t('sheet.column.narrower')}
        onPress={() => widen(-WIDTH_STEP)}
      />
      <Button
        compact
        variant="text"
        label={t('sheet.column.fit')}
        onPress={() => arrangement.setWidth(index, null)}
      />
      <IconButton
        variant="soft"
        icon="plus"
        label={t('sheet.column.wider')}
        onPress={() => widen(WIDTH_STEP)}
      />
    </Stack>
  );

  return (
    <BottomSheet
      title={column.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      onClose={closePanel}
    >
      <Stack row gap="sm">
        {sortButton('ascending')}
        {sortButton('descending')}
      </Stack>
      <Stack>
        <ActionRows
          actions={[...actions, ...extraActions]}
          onClose={closePanel}
        />
        <MenuRow
          icon="arrow-expand-horizontal"
          tone="neutral"
          label={t('sheet.column.width')}
          trailing={widthButtons}
        />
      </Stack>
    </BottomSheet>
  );
}

function useColumnActions(column: number): MenuAction[] {
  const { t } = useTranslation(undefined, { keyPrefix: 'sheet.column' });
  const { columns, rowCount, arrangement, select, openPanel } = useOpenSheet();
  const isFrozen = arrangement.frozenColumns.includes(column);

  function hide() {
    select(null);
    arrangement.setHidden(column, true);
  }

  return [
    {
      icon: 'filter-outline',
      label: t('filter'),
      onPress: () => openPanel({ kind: 'filter', column }),
    },
    {
      icon: 'chart-box-outline',
      label: t('profile'),
      onPress: () => openPanel({ kind: 'profile', column }),
    },
    rowCount > 0 && {
      icon: 'table-column',
      label: t('select'),
      onPress: () =>
        select({
          anchor: { row: 0, column },
          focus: { row: rowCount - 1, column },
        }),
    },
    {
      icon: isFrozen ? 'pin-off-outline' : 'pin-outline',
      tone: 'neutral',
      label: t(isFrozen ? 'unfreeze' : 'freeze'),
      onPress: () => arrangement.setFrozen(column, !isFrozen),
    },
    columns.length > 1 && {
      icon: 'eye-off-outline',
      tone: 'neutral',
      label: t('hide'),
      onPress: hide,
    },
  ];
}
