import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuRow, SearchBar, Text } from '../../../components';
import { columnIcon } from '../../../components/grid/columnIcon';
import type { Column } from '../../../ports/records/sheet';
import { spacing } from '../../../theme';
import { PanelList } from './PanelList';

const SEARCHED_ABOVE = 14;

/** Narrows a long list of columns by name. */
export function useColumnSearch(columns: Column[]) {
  const [text, setText] = useState('');
  const wanted = text.trim().toLowerCase();

  return {
    text,
    setText,
    isOffered: columns.length > SEARCHED_ABOVE || text !== '',
    found: columns.filter(({ name }) => name.toLowerCase().includes(wanted)),
  };
}

interface ColumnListProps {
  columns: Column[];
  /** Scrolls with the list. */
  header?: ReactNode;
  renderColumn(column: Column): ReactElement;
}

export function ColumnList({ columns, header, renderColumn }: ColumnListProps) {
  const { t } = useTranslation();
  const { text, setText, isOffered, found } = useColumnSearch(columns);

  return (
    <PanelList
      data={found}
      keyExtractor={column => String(column.index)}
      renderItem={({ item }) => renderColumn(item)}
      ListHeaderComponent={
        <>
          {header}
          {isOffered && (
            <SearchBar
              label={t('sheet.columns.find')}
              value={text}
              onChangeText={setText}
              style={styles.search}
            />
          )}
          {text !== '' && found.length === 0 && (
            <Text tone="secondary" align="center">
              {t('sheet.columns.noneFound')}
            </Text>
          )}
        </>
      }
    />
  );
}

interface ColumnRowProps {
  column: Column;
  selected?: boolean;
  onPress(): void;
}

export function ColumnRow({ column, ...props }: ColumnRowProps) {
  return (
    <MenuRow
      icon={columnIcon(column)}
      tone="neutral"
      label={column.name}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ search: { marginVertical: spacing.sm } });
