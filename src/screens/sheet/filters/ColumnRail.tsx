import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Input, Text, Touchable } from '../../../components';
import type { Column } from '../../../ports/records/sheet';
import type { Filter } from '../../../ports/records/view';
import { makeStyles } from '../../../theme';
import { useColumnSearch } from '../panels/ColumnList';
import { PanelList } from '../panels/PanelList';

const ROW_HEIGHT = 48;
const ROWS_ABOVE_CHOSEN = 3;

interface ColumnRailProps {
  columns: Column[];
  chosen: Column;
  filters: Filter[];
  onChoose(column: number): void;
}

export function ColumnRail({
  columns,
  chosen,
  filters,
  onChoose,
}: ColumnRailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, setText, isOffered, found } = useColumnSearch(columns);
  const [firstShown] = useState(chosen.index - ROWS_ABOVE_CHOSEN);

  const height = Math.round(
    ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale),
  );

  function renderItem({ item: { index, name } }: { item: Column }) {
    const isChosen = index === chosen.index;
    const isFiltered = filters.some(
      filter => 'column' in filter && filter.column === index,
    );

    return (
      <Touchable
        role="tab"
        aria-label={name}
        aria-selected={isChosen}
        accessibilityHint={isFiltered ? t('sheet.grid.filtered') : undefined}
        onPress={() => onChoose(index)}
        style={[styles.item, isChosen && styles.chosen, { height }]}
      >
        <Text
          variant={isChosen ? 'captionStrong' : 'caption'}
          tone={isChosen ? 'primary' : 'main'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Text>
        {isFiltered && <View style={styles.dot} />}
      </Touchable>
    );
  }

  return (
    <View style={styles.rail}>
      {isOffered && (
        <Input
          label={t('sheet.columns.find')}
          placeholder={t('sheet.filter.find')}
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          style={styles.search}
        />
      )}
      <View
        role="tablist"
        aria-label={t('sheet.columns.title')}
        style={styles.list}
      >
        <PanelList
          data={found}
          renderItem={renderItem}
          getItemLayout={(_, index) => ({
            index,
            length: height,
            offset: index * height,
          })}
          keyExtractor={column => String(column.index)}
          initialScrollIndex={
            firstShown > ROWS_ABOVE_CHOSEN && text === ''
              ? firstShown
              : undefined
          }
          contentContainerStyle={undefined}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  rail: { width: '30%', backgroundColor: colors.highlight },
  search: { marginHorizontal: 6, marginVertical: spacing.sm },
  list: { flex: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,

    paddingLeft: spacing.gap,
    paddingRight: spacing.sm,
    borderLeftWidth: 3,
    borderColor: colors.highlight,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.surface },
  name: { flex: 1 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
