import { useTranslation } from 'react-i18next';
import {
  Icon,
  IconTile,
  ProBadge,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { makeStyles } from '../../theme';
import { useAskFolder } from './useAskFolder';

export function AskCard({
  folderId,
  sheetCount,
}: {
  folderId: string;
  sheetCount: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const askFolder = useAskFolder();

  return (
    <Touchable onPress={() => askFolder(folderId)} style={styles.card}>
      <IconTile icon="creation" tone="ask" round solid />
      <Stack grow>
        <Text variant="subheading">{t('folder.ask')}</Text>
        <Text variant="caption" tone="ask">
          {t('folder.askHint', { count: sheetCount })}
        </Text>
      </Stack>
      <ProBadge feature="ask" />
      <Icon name="chevron-right" tone="ask" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.group,
    backgroundColor: tones.ask.soft,
  },
}));
