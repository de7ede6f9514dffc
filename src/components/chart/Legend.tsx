import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Series } from '../../core/charts/ChartData';
import { makeStyles } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface LegendProps {
  series: Series[];
  colors: readonly string[];
  shown: readonly number[];
  onToggle(series: number): void;
}

// In a shorter window the legend is one line that scrolls sideways.
const MIN_HEIGHT_TO_WRAP = 560;

// Past this many, centred lines of names read as a ragged heap.
const MOST_CENTRED = 3;

export function Legend({ series, colors, shown, onToggle }: LegendProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const wraps = height >= MIN_HEIGHT_TO_WRAP;
  const isList = series.length > MOST_CENTRED && width < height;

  return (
    <ScrollView
      role="group"
      aria-label={t('chart.legend')}
      horizontal={!wraps}
      nestedScrollEnabled
      style={styles.legend}
      contentContainerStyle={[
        styles.items,
        wraps && styles.wrapping,
        isList && styles.list,
      ]}
    >
      {series.map(({ name }, at) => {
        const isShown = shown.includes(at);

        return (
          <Touchable
            key={at}
            role="checkbox"
            aria-label={name}
            aria-checked={isShown}
            onPress={() => onToggle(at)}
            style={styles.item}
          >
            <View
              style={[
                styles.swatch,
                { borderColor: colors[at] },
                isShown && { backgroundColor: colors[at] },
              ]}
            />
            <Text
              variant="caption"
              tone={isShown ? 'main' : 'secondary'}
              numberOfLines={1}
              style={[styles.name, !isShown && styles.hidden]}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  // Half a row shows that there is more to scroll to.
  legend: { flexGrow: 0, maxHeight: sizes.target * 2.5 },
  items: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center' },
  wrapping: { flexWrap: 'wrap' },
  list: { justifyContent: 'flex-start' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: 240,
    paddingHorizontal: spacing.sm,
  },
  swatch: { width: 12, height: 12, borderWidth: 2, borderRadius: 4 },
  name: { flexShrink: 1 },
  hidden: { textDecorationLine: 'line-through' },
}));
