import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, SectionTitle, Stack, Text } from '../../components';
import { formatSize } from '../../core/common/format';
import { SIZE_LIMITS, tierAllows, TIERS } from '../../core/plans/tiers';
import type { Tier } from '../../ports/records/plan';
import { makeStyles } from '../../theme';

const LINES = [
  'tier',
  'size',
  'basics',
  'ask',
  'cloud',
  'sharing',
  'model',
] as const;

export function TierTable({ highlighted }: { highlighted: Tier }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Stack gap="sm">
      <SectionTitle>{t('plans.compare.title')}</SectionTitle>
      <Card
        flush
        role="table"
        aria-label={t('plans.compare.title')}
        style={styles.table}
      >
        {LINES.map(line => (
          <View
            key={line}
            role="row"
            style={[styles.row, line !== 'tier' && styles.ruled]}
          >
            <Text role="rowheader" variant="caption" style={styles.label}>
              {t(`plans.compare.${line}`)}
            </Text>
            {TIERS.map(tier => (
              <Stack
                key={tier}
                center
                role={line === 'tier' ? 'columnheader' : 'cell'}
                style={[
                  styles.cell,
                  tier === 'unlimited' && styles.wideCell,
                  tier === highlighted && styles.highlighted,
                ]}
              >
                <Cell line={line} tier={tier} />
              </Stack>
            ))}
          </View>
        ))}
      </Card>
    </Stack>
  );
}

function Cell({ line, tier }: { line: (typeof LINES)[number]; tier: Tier }) {
  const { t } = useTranslation();
  const name = t(`plans.tier.${tier}`);

  if (line === 'tier') {
    return (
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
    );
  }
  if (line === 'size') {
    return (
      <Text variant="caption" align="center">
        {tier === 'unlimited'
          ? t('plans.compare.any')
          : formatSize(SIZE_LIMITS[tier])}
      </Text>
    );
  }

  const included = line === 'basics' || tierAllows(tier, { feature: line });

  return (
    <View
      accessible
      role="img"
      aria-label={t(
        included ? 'plans.compare.included' : 'plans.compare.excluded',
        { name },
      )}
    >
      <Icon
        name={included ? 'check-circle' : 'minus'}
        size={18}
        tone={included ? 'success' : 'secondary'}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  table: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  label: { flex: 1, paddingLeft: spacing.gap, paddingVertical: 10 },
  cell: { width: '19%' },
  wideCell: { width: '25%' },
  highlighted: { backgroundColor: colors.highlight },
}));
