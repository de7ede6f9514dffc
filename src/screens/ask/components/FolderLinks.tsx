import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Stack, Text } from '../../../components';
import { isSavedResult } from '../../../core/ask/scope/savedResults';
import type { ColumnName, Link } from '../../../ports/ModelRunner';
import { makeStyles } from '../../../theme';
import { useScope } from '../useScope';
import { ShortList } from './ShortList';

/** How a folder's sheets link up. Shows nothing until there are two to compare. */
export function FolderLinks({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const { scope } = useScope(
    sheet => sheet.folderId === folderId && !isSavedResult(sheet),
  );

  if (!scope.data || scope.data.tables.length < 2) {
    return null;
  }

  const unions = scope.data.tables
    .filter(table => table.unionOf.length > 0)
    .map(({ name, unionOf }) => (
      <Row
        key={name}
        icon="layers-triple-outline"
        tone="violet"
        label={t('ask.links.union', { sheets: unionOf.length })}
        description={t('ask.links.unionDetail', { name })}
      />
    ));
  const links = scope.data.links.map(link => (
    <LinkRow key={JSON.stringify(link.from)} {...link} />
  ));
  const none = (
    <Row
      key="none"
      icon="link-variant-off"
      tone="neutral"
      label={t('ask.links.none')}
      description={t('ask.links.noneDetail')}
    />
  );

  const rows = [...unions, ...links];

  return (
    <ShortList title={t('ask.links.title')} firstCount={4}>
      {rows.length > 0 ? rows : [none]}
    </ShortList>
  );
}

function LinkRow({ from, to }: Link) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Stack
      accessible
      row
      gap="sm"
      role="group"
      aria-label={t('ask.links.spoken', { from, to })}
      style={styles.link}
    >
      <LinkEnd {...from} />
      <Icon name="arrow-right" size={18} tone="primary" />
      <LinkEnd {...to} />
    </Stack>
  );
}

function LinkEnd({ table, column }: ColumnName) {
  return (
    <View style={useStyles().end}>
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {table}
      </Text>
      <Text variant="captionStrong" numberOfLines={2}>
        {column}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  link: { padding: spacing.gap },
  end: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.search,
    backgroundColor: colors.highlight,
  },
}));
