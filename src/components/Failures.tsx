import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';
import { ErrorState } from './EmptyState';
import type { FailureProps } from './ErrorBoundary';
import { Screen } from './Screen';

/** Fills the window when there is no app to show. */
export function StartFailure(props: FailureProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.window}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState title={t('common.startFailed')} {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Takes the place of one screen, leaving the way back open. */
export function ScreenFailure(props: FailureProps) {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')}>
      <ErrorState title={t('common.screenFailed')} {...props} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  window: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.md },
}));
