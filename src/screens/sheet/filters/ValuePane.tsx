import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import {
  Checkbox,
  Chip,
  SearchBar,
  Spinner,
  Stack,
  Text,
} from '../../../components';
import { oneLine } from '../../../components/grid/drawing/cellText';
import { FeedFailure } from '../../../components/grid/TableGrid';
import { useServices } from '../../../context/ServicesContext';
import { formatCount } from '../../../core/common/format';
import {
  isTicked,
  setAllTicked,
  setTicked,
} from '../../../core/sheets/filters/editFilters';
import type { ValueList } from '../../../core/sheets/valueList';
import { useQuery } from '../../../hooks/useQuery';
import type { ValueFilter } from '../../../ports/records/view';
import { spacing } from '../../../theme';
import { PanelList } from '../panels/PanelList';
import type { PaneProps } from './PaneProps';

const SEARCHED_AFTER_MS = 150;
const PADDING = { paddingHorizontal: spacing.gap };

interface ValuePaneProps extends PaneProps {
  sheetId: string;
  isPartial: boolean;
  /** The search became a condition, which another pane shows. */
  onCondition(): void;
}

export function ValuePane(props: ValuePaneProps) {
  const { column, filters, onChange } = props;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { list, error, retry } = useValues(props, text);

  const header = (
    <Stack gap="xs">
      <SearchBar
        label={t('sheet.filter.search')}
        value={text}
        onChangeText={setText}
      />
      {text === '' && <AllBox {...props} />}
      {text !== '' && !!list?.values.length && (
        <FoundChips {...props} text={text} list={list} />
      )}
    </Stack>
  );

  const note = list?.hasMore
    ? t('sheet.filter.more', { listed: list.values.length })
    : list?.values.length === 0 && t('sheet.filter.noValues');

  const footer = error ? (
    <FeedFailure error={error} onRetry={retry} />
  ) : (
    <Stack style={styles.note}>
      {!list && <Spinner />}
      {note && (
        <Text variant="caption" tone="secondary" align="center">
          {note}
        </Text>
      )}
    </Stack>
  );

  return (
    <PanelList
      data={list?.values ?? []}
      contentContainerStyle={PADDING}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyExtractor={({ value }) => JSON.stringify(value)}
      renderItem={({ item: { value, count } }) => (
        <Checkbox
          label={value === null ? t('query.blank') : oneLine(value)}
          accessibilityHint={t('common.rows', { count })}
          checked={isTicked(filters, column.index, value)}
          onChange={ticked =>
            onChange(setTicked(filters, column.index, [value], ticked))
          }
          trailing={
            <Text variant="caption" tone="secondary">
              {formatCount(count)}
            </Text>
          }
        />
      )}
    />
  );
}

function useValues(
  { sheetId, column: { index }, filters, isPartial }: ValuePaneProps,
  text: string,
) {
  const { sheets } = useServices();
  const [search] = useDebounce(text, SEARCHED_AFTER_MS);

  // Ticks never narrow their own list, so the filters at opening stay right.
  const [narrowing] = useState(filters);

  const { data, error, retry } = useQuery(
    useCallback(
      async (signal: AbortSignal) => {
        const request = { column: index, filters: narrowing, search };
        return {
          ...(await sheets.valueList(sheetId, request, signal)),
          search,
          isPartial,
        };
      },
      [sheets, sheetId, index, narrowing, search, isPartial],
    ),
  );

  const isCurrent = data?.search === text && data.isPartial === isPartial;
  return { list: isCurrent ? data : undefined, error, retry };
}

function AllBox({ column: { index }, filters, onChange }: PaneProps) {
  const { t } = useTranslation();
  const ticks = filters.find(
    (filter): filter is ValueFilter =>
      filter.kind === 'values' && filter.column === index,
  );

  return (
    <Checkbox
      label={t('sheet.filter.all')}
      checked={ticks?.values.length ? 'mixed' : ticks?.mode !== 'only'}
      onChange={ticked => onChange(setAllTicked(filters, index, ticked))}
    />
  );
}

function FoundChips({
  column: { index },
  filters,
  onChange,
  onCondition,
  text,
  list,
}: ValuePaneProps & { text: string; list: ValueList }) {
  const { t } = useTranslation();
  const values = list.values.map(({ value }) => value);

  function choose(isKept: boolean) {
    if (list.hasMore) {
      // Ticks would miss the values that were found but not listed.
      onChange([
        ...filters,
        {
          kind: 'condition',
          column: index,
          test: 'contains',
          negated: !isKept,
          operands: [text],
        },
      ]);
      onCondition();
    } else {
      const others = isKept ? setAllTicked(filters, index, false) : filters;
      onChange(setTicked(others, index, values, isKept));
    }
  }

  return (
    <Stack row wrap gap="sm">
      <Chip label={t('sheet.filter.onlyFound')} onPress={() => choose(true)} />
      <Chip label={t('sheet.filter.hideFound')} onPress={() => choose(false)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.md } });
