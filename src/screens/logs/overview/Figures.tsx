import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Stack, Text, Touchable } from '../../../components';
import { formatCount } from '../../../core/common/format';
import { radii, spacing, useTheme, type Tone } from '../../../theme';
import type { OverviewProps } from './OverviewProps';

const TROUBLES = [
  { name: 'failed', tone: 'danger' },
  { name: 'refused', tone: 'warning' },
  { name: 'error', tone: 'danger' },
  { name: 'warning', tone: 'warning' },
] as const;

/** More would not fit on one line. */
const MAX_DISTINCT_COUNTS = 2;

const percent = new Intl.NumberFormat('en-US', {
  style: 'percent',
  maximumSignificantDigits: 2,
});

/** How many rows there are, and how many of them tell of trouble. */
export function Figures({ overview, showRows }: OverviewProps) {
  const { t } = useTranslation();
  const { rowCount, roles, traffic, rankings } = overview;

  const spread = rankings
    .slice(0, MAX_DISTINCT_COUNTS)
    .map(({ role, distinct }) =>
      t(`logs.overview.distinct.${role}`, { count: distinct }),
    );
  const troubles = TROUBLES.flatMap(trouble => {
    const { total, filter } =
      traffic.classes.find(({ name }) => name === trouble.name) ?? {};
    return total && filter ? { ...trouble, total, filter } : [];
  });

  return (
    <Card style={styles.card}>
      <Stack>
        <Text variant="title">
          {t(
            roles.status && !roles.level
              ? 'logs.overview.requests'
              : 'logs.overview.entries',
            {
              count: rowCount,
            },
          )}
        </Text>
        <Text variant="caption" tone="secondary">
          {spread.join(' · ')}
        </Text>
      </Stack>

      {troubles.length > 0 && (
        <Stack row wrap gap="sm" style={styles.tiles}>
          {troubles.map(({ name, total, filter, tone }) => (
            <Tile
              key={name}
              tone={tone}
              label={t(`logs.troubles.${name}`)}
              count={formatCount(total)}
              share={percent.format(total / rowCount)}
              onPress={() => showRows(filter)}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}

interface TileProps {
  tone: Tone;
  label: string;
  count: string;
  share: string;
  onPress(): void;
}

function Tile({ tone, label, count, share, onPress }: TileProps) {
  const backgroundColor = useTheme().tones[tone].soft;

  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor }]}>
      <Stack grow>
        <Text variant="caption">{label}</Text>
        <Text variant="heading" tone={tone}>
          {count}{' '}
          <Text variant="caption" tone={tone}>
            {share}
          </Text>
        </Text>
      </Stack>
      <Icon name="chevron-right" size={18} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.group },
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.gap,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
});
