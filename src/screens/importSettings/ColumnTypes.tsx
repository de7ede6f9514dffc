import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  List,
  ListCard,
  SearchBar,
  SectionTitle,
  Stack,
  Text,
} from '../../components';
import { columnIcon } from '../../components/grid/columnIcon';
import type { TypeChoice } from '../../core/importing/chooseReading';
import type { Column, Sheet } from '../../ports/records/sheet';
import { makeStyles } from '../../theme';
import { TypeChooser } from './TypeChooser';

const SEARCH_FROM_COLUMNS = 12;

interface ColumnTypesProps {
  sheet: Sheet;
  choices: (TypeChoice | null)[];
  onChanged(): void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function ColumnTypes({
  sheet,
  choices,
  onChanged,
  children,
}: ColumnTypesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Column | null>(null);

  const columns = sheet.status === 'ready' ? sheet.columns : [];
  const found = columns.filter(({ name }) =>
    name.toLowerCase().includes(search.trim().toLowerCase()),
  );

  const header = (
    <Stack gap="md" style={styles.header}>
      {!!sheet.errorMessage && (
        <Banner tone="danger" message={sheet.errorMessage} />
      )}
      {children}
      {sheet.status !== 'failed' && (
        <Stack gap="sm">
          <SectionTitle>{t('importSettings.columns')}</SectionTitle>
          {sheet.status === 'importing' && (
            <Banner message={t('importSettings.stillImporting')} />
          )}
          {columns.length > SEARCH_FROM_COLUMNS && (
            <SearchBar
              label={t('importSettings.findColumn')}
              value={search}
              onChangeText={setSearch}
            />
          )}
        </Stack>
      )}
    </Stack>
  );

  const footer = (
    <Text variant="caption" tone="secondary" style={styles.footer}>
      {t(
        found.length > 0
          ? 'importSettings.columnsNote'
          : 'importSettings.noColumn',
      )}
    </Text>
  );

  return (
    <>
      <List
        data={found}
        extraData={choices}
        keyExtractor={({ index }) => String(index)}
        ListHeaderComponent={header}
        ListFooterComponent={columns.length > 0 ? footer : null}
        renderItem={({ item }) => (
          <ColumnCard
            column={item}
            choice={choices[item.index]}
            onPress={() => setOpened(item)}
          />
        )}
      />
      {opened && (
        <TypeChooser
          sheetId={sheet.id}
          column={opened}
          current={choices[opened.index] ?? null}
          onChanged={onChanged}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

interface ColumnCardProps {
  column: Column;
  choice: TypeChoice | null;
  onPress(): void;
}

function ColumnCard({ column, choice, onPress }: ColumnCardProps) {
  const { t } = useTranslation();

  return (
    <ListCard
      icon={columnIcon(column)}
      title={column.name}
      subtitle={t(
        choice
          ? `importSettings.choices.${choice}.label`
          : `sheet.types.${column.type}`,
      )}
      trailing={
        <>
          {choice && (
            <Badge tone="primary" label={t('importSettings.chosen')} />
          )}
          {column.question && (
            <Badge tone="warning" label={t('importSettings.ambiguous')} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { marginBottom: spacing.sm },
  footer: { marginTop: spacing.gap, marginHorizontal: spacing.xs },
}));
