import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Mark, Stack, Text, Touchable } from '../../components';
import { formatSize } from '../../core/common/format';
import { downloadSize } from '../../core/samples/catalog';
import type { SampleDataset } from '../../ports/SampleDataset';
import { makeStyles, useTheme } from '../../theme';

const LOOKS = {
  logs: { icon: 'server', tone: 'primary' },
  city: { icon: 'tree', tone: 'success' },
  taxi: { icon: 'taxi', tone: 'violet' },
} as const;

interface Props {
  sample: SampleDataset;
  selected: boolean;
  isInLibrary: boolean;
  onPress(): void;
  onToggle(): void;
}

export function SampleCard({
  sample,
  selected,
  isInLibrary,
  onPress,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  const { icon, tone } = LOOKS[sample.id];
  const { soft, solid } = useTheme().tones[tone];
  const tint = { backgroundColor: soft, borderColor: selected ? solid : soft };
  const name = t(`downloads.samples.${sample.id}.name`);
  const about = t(`downloads.samples.${sample.id}.about`);

  return (
    <View style={[styles.card, tint]}>
      <Touchable onPress={onPress} style={styles.body}>
        <Stack row gap="gap" style={styles.heading}>
          <IconTile icon={icon} tone={tone} round solid />
          <Stack grow>
            <Text variant="subheading">{name}</Text>
            <Text variant="captionStrong" tone={tone}>
              {isInLibrary
                ? t('downloads.samples.inLibrary')
                : formatSize(downloadSize([sample]))}
            </Text>
          </Stack>
        </Stack>
        <Text>{about}</Text>
        <Text variant="caption" tone="secondary">
          {t('downloads.samples.source', { source: sample.source })}
        </Text>
      </Touchable>

      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={selected}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Mark kind="checkbox" checked={selected} />
      </Touchable>
    </View>
  );
}

const CHECKBOX_TARGET = 56;

const useStyles = makeStyles(({ radii, spacing }) => ({
  card: { borderWidth: 2, borderRadius: radii.group },
  body: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.group },
  heading: { paddingRight: spacing.xxl },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECKBOX_TARGET,
    height: CHECKBOX_TARGET,
  },
}));
