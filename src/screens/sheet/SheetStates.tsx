import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  Stack,
  type Action,
} from '../../components';
import { sequence } from '../../components/grid/layout/numbers';
import { useAppNavigation } from '../../navigation/hooks';
import type { Sheet } from '../../ports/records/sheet';
import { spacing } from '../../theme';
import { useLibraryActions } from '../library/useLibraryActions';
import { ImportBar } from './bars/ImportBar';
import { WorkPill } from './bars/WorkPill';

const SKELETON_ROWS = 8;

interface StateProps {
  sheet: Sheet;
  /** Given when the sheet has a sort or filters to give up. */
  onClearView?(): void;
}

export function OpeningSheet({ sheet, onClearView }: StateProps) {
  const { t } = useTranslation();

  return (
    <Screen
      title={sheet.name}
      subtitle={t('sheet.states.opening')}
      width="full"
      scroll={false}
    >
      <ImportBar sheet={sheet} />
      <Stack grow gap="lg" style={styles.skeleton}>
        {sequence(0, SKELETON_ROWS).map(row => (
          <Skeleton key={row} width="100%" height={20} />
        ))}
        {onClearView && (
          <WorkPill label={t('sheet.work.restoring')} onCancel={onClearView} />
        )}
      </Stack>
    </Screen>
  );
}

export function GoneSheet() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('sheet.states.sheet')}>
      <EmptyState
        icon="table-off"
        tone="neutral"
        title={t('sheet.states.gone')}
        message={t('errors.sheetGone')}
        action={{
          label: t('sheet.states.goBack'),
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  );
}

export function FailedSheet({ sheet }: StateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={sheet.name}>
      <EmptyState
        icon="file-alert-outline"
        tone="danger"
        title={t('sheet.states.failed')}
        message={sheet.errorMessage ?? t('errors.unexpected')}
        action={{
          label: t('sheet.menu.importSettings'),
          icon: 'tune-variant',
          onPress: () =>
            navigation.navigate('ImportSettings', { sheetId: sheet.id }),
        }}
        secondaryAction={useDeletion(sheet)}
      />
    </Screen>
  );
}

export function UnreadableSheet({
  sheet,
  error,
  onRetry,
  onClearView,
}: StateProps & { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const deletion = useDeletion(sheet);

  return (
    <Screen title={sheet.name}>
      <ErrorState
        title={t('sheet.states.unreadable')}
        error={error}
        onRetry={onRetry}
        secondaryAction={
          onClearView
            ? { label: t('sheet.states.openPlain'), onPress: onClearView }
            : deletion
        }
      />
    </Screen>
  );
}

function useDeletion(sheet: Sheet): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteSheets } = useLibraryActions();

  return {
    label: t('sheet.states.delete'),
    icon: 'trash-can-outline',
    onPress: () => deleteSheets([sheet], navigation.goBack),
  };
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.md, overflow: 'hidden' },
});
