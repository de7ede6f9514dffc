import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OutlineStepKind, QueryOutline } from '../../ports/records/ask';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { SqlBlock } from './SqlBlock';

export interface QueryDetailsProps {
  sql: string;
  outline: QueryOutline | null;
}

const STEP_ICONS: Record<OutlineStepKind, IconName> = {
  sheets: 'table-large',
  links: 'link-variant',
  filters: 'filter-outline',
  grouping: 'format-list-group',
  figures: 'sigma',
  order: 'sort',
};

/** A query in plain words, then in full. */
export function QueryDetails({ sql, outline }: QueryDetailsProps) {
  const { t } = useTranslation();

  return (
    <>
      <Stack gap="sm">
        {outline?.steps.map(({ kind, lines }) => (
          <View key={kind} accessible style={styles.step}>
            <Stack row gap="sm" style={styles.label}>
              <Icon name={STEP_ICONS[kind]} size={16} />
              <Text variant="caption" tone="secondary">
                {t(`ask.outline.${kind}`)}
              </Text>
            </Stack>
            <Text variant="caption" style={styles.lines}>
              {lines.join(kind === 'sheets' ? ', ' : '\n')}
            </Text>
          </View>
        ))}
      </Stack>

      {outline?.warnings.map(warning => (
        <Banner
          key={warning}
          tone="warning"
          title={t('ask.approval.doubleCount')}
          message={warning}
        />
      ))}

      <SqlBlock sql={sql} />
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  label: { minWidth: 80 },
  lines: { flex: 1 },
});
