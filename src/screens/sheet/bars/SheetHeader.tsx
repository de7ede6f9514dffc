import { useTranslation } from 'react-i18next';
import { Header, IconButton } from '../../../components';
import type { Editing } from '../../editing/useEditing';
import { useOpenSheet } from '../SheetContext';
import type { Tool } from './useTools';

export function SheetHeader({
  editing,
  tools,
}: {
  editing: Editing;
  tools: Tool[];
}) {
  const { t } = useTranslation();
  const { sheet, table, rowCount, isPartial, selection, select, openPanel } =
    useOpenSheet();

  const rows =
    table.view.filters.length > 0
      ? t('sheet.rowsOf', { shown: rowCount, count: table.coveredRows })
      : t('common.rows', { count: rowCount });

  const actions = (
    <>
      {tools.map(({ isOn, tone, onPress, ...tool }) => (
        <IconButton
          key={tool.label}
          {...tool}
          variant={isOn ? 'soft' : 'plain'}
          tone={isOn ? 'primary' : tone}
          onPress={() => onPress()}
        />
      ))}
      {(editing.canUndo || editing.canRedo) && (
        <IconButton
          icon="undo"
          label={t('sheet.undo')}
          disabled={!editing.canUndo}
          onPress={() => editing.undo()}
        />
      )}
      {(editing.canUndo || editing.canRedo) && (
        <IconButton
          icon="redo"
          label={t('sheet.redo')}
          disabled={!editing.canRedo}
          onPress={() => editing.redo()}
        />
      )}
      <IconButton
        icon="dots-horizontal-circle-outline"
        label={t('sheet.menu.title')}
        onPress={() => openPanel({ kind: 'menu' })}
      />
      {selection && (
        <IconButton
          icon="check"
          variant="soft"
          tone="primary"
          label={t('sheet.selection.clear')}
          onPress={() => select(null)}
        />
      )}
    </>
  );

  return (
    <Header
      title={sheet.name}
      subtitle={isPartial ? t('sheet.soFar', { amount: rows }) : rows}
      actions={!editing.isTyping && actions}
    />
  );
}
