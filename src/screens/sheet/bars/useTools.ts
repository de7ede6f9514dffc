import { useTranslation } from 'react-i18next';
import type { Action, IconName } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Tone } from '../../../theme';
import { useOpenSheet } from '../SheetContext';

export interface Tool extends Action {
  icon: IconName;
  tone?: Tone;
  /** Its work is in force, as a sort's or a filter's. */
  isOn?: boolean;
}

export function useTools({
  onSearch,
  onAutoSum,
}: {
  onSearch(): void;
  onAutoSum(): void;
}): Tool[] {
  const { t } = useTranslation(undefined, { keyPrefix: 'sheet.tools' });
  const { plans } = useServices();
  const navigation = useAppNavigation();
  const { sheet, view, openPanel } = useOpenSheet();
  const { sort, filters } = view;

  async function ask() {
    if (await plans.require({ feature: 'ask' })) {
      navigation.push('Ask', { sheetId: sheet.id });
    }
  }

  return [
    {
      label: t('sort'),
      icon: 'swap-vertical',
      isOn: sort.length > 0,
      onPress: () => openPanel({ kind: 'sort' }),
    },
    {
      label: t('filter'),
      icon: 'filter-outline',
      isOn: filters.length > 0,
      onPress: () => openPanel({ kind: 'filter' }),
    },
    { label: t('search'), icon: 'magnify', onPress: onSearch },
    { label: t('autoSum'), icon: 'sigma', onPress: onAutoSum },
    {
      label: t('pivot'),
      icon: 'table-pivot',
      onPress: () => navigation.push('Pivot', { sheetId: sheet.id, filters }),
    },
    { label: t('ask'), icon: 'creation', tone: 'ask', onPress: ask },
    {
      label: t('export'),
      icon: 'tray-arrow-down',
      onPress: () => openPanel({ kind: 'export' }),
    },
    {
      label: t('share'),
      icon: 'export-variant',
      onPress: () => openPanel({ kind: 'share' }),
    },
  ];
}
