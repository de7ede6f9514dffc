import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components';
import { formatSize } from '../../../core/common/format';
import { useAppNavigation } from '../../../navigation/hooks';
import { useLibraryActions } from '../../library/useLibraryActions';
import { useOpenSheet } from '../SheetContext';
import { ActionRows, type MenuAction } from './ActionRows';

export function SheetMenu({
  onAddFormulaColumn,
}: {
  onAddFormulaColumn(): void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { renameSheet } = useLibraryActions();
  const { sheet, table, openPanel, closePanel } = useOpenSheet();

  const facts = [
    t('common.rows', { count: sheet.rowCount }),
    t('sheet.columns.count', { count: table.columns.length }),
    formatSize(sheet.byteSize),
  ];

  const actions: MenuAction[] = [
    {
      icon: 'arrow-expand-vertical',
      label: t('sheet.goTo.title'),
      onPress: () => openPanel({ kind: 'goTo' }),
    },
    {
      icon: 'view-column-outline',
      label: t('sheet.columns.title'),
      description: t('sheet.columns.hint'),
      onPress: () => openPanel({ kind: 'columns' }),
    },
    {
      icon: 'function-variant',
      label: t('sheet.menu.addFormulaColumn'),
      onPress: onAddFormulaColumn,
    },
    sheet.flaggedCount > 0 && {
      icon: 'flag-outline',
      tone: 'warning',
      label: t('sheet.flagged.title'),
      onPress: () => openPanel({ kind: 'flagged' }),
    },
    {
      icon: 'pencil-outline',
      tone: 'neutral',
      label: t('library.menu.rename'),
      onPress: () => renameSheet(sheet),
    },
    {
      icon: 'tune-variant',
      tone: 'neutral',
      label: t('sheet.menu.importSettings'),
      description: t('sheet.menu.importSettingsHint'),
      onPress: () =>
        navigation.navigate('ImportSettings', { sheetId: sheet.id }),
    },
  ];

  return (
    <BottomSheet
      title={sheet.name}
      subtitle={facts.join(' · ')}
      onClose={closePanel}
    >
      <ActionRows actions={actions} onClose={closePanel} />
    </BottomSheet>
  );
}
