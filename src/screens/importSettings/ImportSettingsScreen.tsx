import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, SkeletonList } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../hooks/useQuery';
import { useRouteParams } from '../../navigation/hooks';
import { useAppSelector } from '../../redux/store';
import { ColumnTypes } from './ColumnTypes';
import { FileOptions } from './FileOptions';
import { useReread } from './useReread';

export function ImportSettingsScreen() {
  const { t } = useTranslation();
  const { imports } = useServices();
  const { sheetId } = useRouteParams<'ImportSettings'>();
  const sheet = useAppSelector(({ library }) =>
    library.sheets.find(({ id }) => id === sheetId),
  );

  const reread = useReread(sheetId);
  const {
    data: settings,
    error,
    retry,
  } = useQuery(
    useCallback(() => imports.settingsOf(sheetId), [imports, sheetId]),
  );

  const heading = { title: t('importSettings.title'), subtitle: sheet?.name };
  if (!sheet || !settings) {
    return (
      <Screen {...heading}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }

  return (
    <Screen {...heading} width="form" scroll={false}>
      <ColumnTypes sheet={sheet} choices={settings.choices} onChanged={retry}>
        {Object.keys(settings.options).length > 0 && (
          <FileOptions sheet={sheet} settings={settings} reread={reread} />
        )}
      </ColumnTypes>
    </Screen>
  );
}
