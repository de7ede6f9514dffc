import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  ProgressBar,
  RowGroup,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { oneLine } from '../../../components/grid/drawing/cellText';
import { formatCount } from '../../../core/common/format';
import {
  getRankingFilter,
  getRankingLabel,
  type Ranking,
} from '../../../core/logs/overview/loadOverview';
import { radii, sizes, spacing } from '../../../theme';
import type { OverviewProps } from './OverviewProps';

export function RankingCard({
  ranking,
  showRows,
}: Pick<OverviewProps, 'showRows'> & { ranking: Ranking }) {
  const { t } = useTranslation();
  const { role, values } = ranking;

  return (
    <RowGroup title={t(`logs.overview.top.${role}`)}>
      {values.map(({ value, count, failures }) => (
        <Touchable
          key={value}
          onPress={() => showRows(getRankingFilter(ranking, value))}
          style={styles.row}
        >
          <Stack row gap="sm">
            <Stack grow>
              <Text variant="mono" numberOfLines={2}>
                {oneLine(getRankingLabel(value))}
              </Text>
            </Stack>
            {failures > 0 && (
              <Badge
                tone="danger"
                label={t('logs.overview.errors', { count: failures })}
              />
            )}
            <Text variant="strong">{formatCount(count)}</Text>
          </Stack>
          <Stack aria-hidden>
            <ProgressBar label={value} value={count / values[0].count} />
          </Stack>
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radii.group,
  },
});
