import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Stack, useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Sheet } from '../../../ports/records/sheet';
import { useAppSelector } from '../../../redux/store';
import { spacing } from '../../../theme';
import { isActive } from '../../importing/activity';
import { ImportProgress } from '../../importing/ImportProgress';

export function ImportBar({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation();
  const { imports, library } = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();
  const job = useAppSelector(state =>
    state.imports.jobs.find(
      other => isActive(other) && other.sheetIds.includes(sheet.id),
    ),
  );

  if (!job || sheet.status !== 'importing') {
    return null;
  }

  function leaveIfGone() {
    if (!library.findSheet(sheet.id) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Stack row gap="xs" style={styles.bar}>
      <Stack grow>
        <ImportProgress job={job} />
      </Stack>
      <Button
        compact
        variant="text"
        label={t('common.cancel')}
        aria-label={t('sheet.cancelImport')}
        onPress={() => imports.cancel(job.id).then(leaveIfGone, toast.error)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.md, paddingRight: spacing.xs },
});
