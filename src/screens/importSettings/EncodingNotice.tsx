import { useTranslation } from 'react-i18next';
import { Banner, Stack, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { Sheet } from '../../ports/records/sheet';
import { makeStyles } from '../../theme';

/** Old encodings of the Latin alphabet cannot be told apart, so the guess is shown. */
export function EncodingNotice({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation();
  const { library } = useServices();
  const toast = useToast();
  const styles = useStyles();

  if (!sheet.hasGuessedEncoding) {
    return null;
  }

  return (
    <Stack style={styles.notice}>
      <Banner
        message={t('importSettings.notUnicode')}
        onDismiss={() =>
          library
            .updateSheet(sheet.id, { hasGuessedEncoding: false })
            .catch(toast.error)
        }
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
}));
