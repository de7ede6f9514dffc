import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack, Text } from '../../../components';
import { formatCount } from '../../../core/common/format';
import type { ColumnProfile } from '../../../core/sheets/columnProfile';
import { makeStyles } from '../../../theme';

// In percent. A rare value must not look like none.
const SHORTEST_BAR = 2;

interface BinsProps {
  bins: ColumnProfile['histogram'];
}

function barLength({ bins }: BinsProps, count: number) {
  const share = (100 * count) / Math.max(...bins.map(bin => bin.count));
  return `${count > 0 ? Math.max(SHORTEST_BAR, share) : 0}%` as const;
}

/** How numbers or dates are spread. Each bin is labelled by where it starts. */
export function Histogram(props: BinsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bins } = props;

  const spoken = bins.map(({ label, count }) =>
    t('sheet.profile.bin', { label, count }),
  );
  const tallest = bins.reduce((a, b) => (b.count > a.count ? b : a));

  return (
    <Stack accessible role="img" aria-label={spoken.join('; ')} gap="xs">
      <Text variant="caption" tone="secondary">
        {t('sheet.profile.tallest', { bin: spoken[bins.indexOf(tallest)] })}
      </Text>
      <View style={styles.plot}>
        {bins.map(bin => (
          <View
            key={bin.label}
            style={[
              styles.column,
              bin !== tallest && styles.lesser,
              { height: barLength(props, bin.count) },
            ]}
          />
        ))}
      </View>
      <Stack row style={styles.ends}>
        <Text variant="caption" tone="secondary">
          {bins[0].label}
        </Text>
        {bins.length > 1 && (
          <Text variant="caption" tone="secondary">
            {t('sheet.profile.from', { label: bins[bins.length - 1].label })}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

export function CommonestValues(props: BinsProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Stack gap="xs">
      <Text variant="caption" tone="secondary">
        {t('sheet.profile.commonest')}
      </Text>
      {props.bins.map(({ label, count }) => (
        <View key={label} accessible>
          <View style={[styles.bar, { width: barLength(props, count) }]} />
          <Stack row gap="sm" style={styles.value}>
            <Stack grow>
              <Text variant="mono" numberOfLines={1}>
                {label}
              </Text>
            </Stack>
            <Text variant="mono">{formatCount(count)}</Text>
          </Stack>
        </View>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, grid, spacing }) => ({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: 104,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  column: {
    flex: 1,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  lesser: { opacity: 0.7 },
  ends: { justifyContent: 'space-between' },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: spacing.xs,
    backgroundColor: grid.headerSelected,
  },
  value: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
