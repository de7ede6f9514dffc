import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Stack, Text, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { TypeChoice } from '../../core/importing/chooseReading';
import { openQuestions } from '../../core/importing/questions';
import type { Sheet } from '../../ports/records/sheet';
import { makeStyles } from '../../theme';

/** Asks how to read dates or numbers that could mean two things. */
export function ColumnQuestion({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation();
  const { imports } = useServices();
  const toast = useToast();
  const styles = useStyles();
  const [answering, setAnswering] = useState<TypeChoice | null>(null);

  // Until the last row is read, a later cell may still decide.
  const [question] =
    sheet.status === 'ready' ? openQuestions(sheet.columns) : [];
  if (!question) {
    return null;
  }

  async function answer(choice: TypeChoice) {
    setAnswering(choice);
    await imports
      .retype({ sheetId: sheet.id, columns: question.columns, choice })
      .catch(toast.error);
    setAnswering(null);
  }

  return (
    <Stack row wrap gap="sm" style={styles.card}>
      <Stack row gap="sm" role="status" style={styles.words}>
        <Icon name="help-circle-outline" size={18} tone="warning" />
        <Stack grow>
          <Text variant="captionStrong" numberOfLines={3}>
            {question.wording}
          </Text>
          <Text variant="caption">{t('importSettings.shownAsText')}</Text>
        </Stack>
      </Stack>

      <Stack row gap="sm" style={styles.answers}>
        {question.answers.map(({ choice, label }) => (
          <Button
            key={choice}
            compact
            flex={1}
            variant="outline"
            label={label}
            loading={answering === choice}
            disabled={answering !== null}
            onPress={() => answer(choice)}
          />
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  card: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: tones.warning.soft,
  },
  words: {
    flexGrow: 4,
    flexShrink: 1,
    flexBasis: 280,
    alignItems: 'flex-start',
  },
  answers: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
}));
