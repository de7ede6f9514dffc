import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { IconButton, SectionTitle, Stack } from '../../../components';
import type { Column } from '../../../ports/records/sheet';
import { spacing } from '../../../theme';
import { FieldChip, type ChipHost } from './FieldChip';

export interface FieldPaletteProps {
  columns: Column[];
  host: ChipHost;
  /** Beside the result, rather than above it. */
  isBeside: boolean;
  onSearch(): void;
}

// The rest of a very wide sheet's fields are reached by searching.
const MAX_IN_STRIP = 60;
const MAX_LAID_OUT = 24;

const MIN_HEIGHT_TO_LAY_OUT = 600;
const MIN_HEIGHT_FOR_TWO_LINES = 740;
const CHIPS_IN_SIGHT = 3;

/** The sheet's fields, as chips to drag from. */
export function FieldPalette({
  columns,
  host,
  isBeside,
  onSearch,
}: FieldPaletteProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  const inStrip = !isBeside || height < MIN_HEIGHT_TO_LAY_OUT;
  const lines =
    height >= MIN_HEIGHT_FOR_TWO_LINES && columns.length > CHIPS_IN_SIGHT
      ? [0, 1]
      : [0];

  const search = (
    <IconButton
      icon="magnify"
      label={t('pivot.searchFields')}
      onPress={onSearch}
    />
  );
  const chips = columns
    .slice(0, inStrip ? MAX_IN_STRIP : MAX_LAID_OUT)
    .map(column => (
      <FieldChip key={column.index} field={{ column }} {...{ host, inStrip }} />
    ));

  return (
    <View role="group" aria-label={t('pivot.fields')}>
      {inStrip ? (
        <Stack row style={styles.strip}>
          {search}
          <ScrollView
            horizontal
            scrollEnabled={host.drag.field === null}
            showsHorizontalScrollIndicator={false}
          >
            <Stack>
              {lines.map(line => (
                <Stack key={line} row style={styles.chips}>
                  {chips.filter((_, at) => at % lines.length === line)}
                </Stack>
              ))}
            </Stack>
          </ScrollView>
        </Stack>
      ) : (
        <>
          <Stack row style={styles.heading}>
            <SectionTitle>{t('pivot.fields')}</SectionTitle>
            {search}
          </Stack>
          <Stack row wrap style={[styles.chips, styles.laidOut]}>
            {chips}
          </Stack>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: 6 },
  heading: { justifyContent: 'space-between', paddingHorizontal: spacing.gap },
  chips: { columnGap: 6, paddingRight: spacing.md },
  laidOut: { paddingLeft: spacing.md, paddingBottom: spacing.sm },
});
