import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, SectionTitle, Stack } from '../../../components';
import { ZONES } from '../../../core/pivots/layout';
import type { Column } from '../../../ports/records/sheet';
import { makeStyles } from '../../../theme';
import { DropZone } from './DropZone';
import { FieldChip, type ChipHost } from './FieldChip';

interface BuilderProps {
  columns: Column[];
  host: ChipHost;
  /** `above` the result, or `beside` it; a `tall` side has room to lay out the fields. */
  placement: 'above' | 'beside' | 'tall';
  onSearch(): void;
}

// The rest of a very wide sheet's fields are reached by searching.
const MAX_CHIPS = { inStrip: 60, laidOut: 24 };

export function Builder({ columns, host, placement, onSearch }: BuilderProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const inStrip = placement !== 'tall';
  const canScroll = host.drag.field === null;

  const search = (
    <IconButton
      icon="magnify"
      label={t('pivot.searchFields')}
      onPress={onSearch}
    />
  );
  const chips = columns
    .slice(0, inStrip ? MAX_CHIPS.inStrip : MAX_CHIPS.laidOut)
    .map(column => (
      <FieldChip key={column.index} field={{ column }} {...{ host, inStrip }} />
    ));

  return (
    <ScrollView
      scrollEnabled={canScroll}
      alwaysBounceVertical={false}
      style={placement === 'above' ? styles.above : styles.beside}
    >
      <View role="group" aria-label={t('pivot.fields')}>
        {inStrip ? (
          <Stack row style={styles.strip}>
            {search}
            <ScrollView
              horizontal
              scrollEnabled={canScroll}
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.chips}
            >
              {chips}
            </ScrollView>
          </Stack>
        ) : (
          <>
            <Stack row style={styles.heading}>
              <SectionTitle>{t('pivot.fields')}</SectionTitle>
              {search}
            </Stack>
            <Stack row wrap style={[styles.chips, styles.cloud]}>
              {chips}
            </Stack>
          </>
        )}
      </View>

      <View style={styles.zones}>
        {ZONES.map(zone => (
          <DropZone key={zone} {...{ zone, columns, host }} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  above: { flexGrow: 0, flexShrink: 0, maxHeight: '48%' },
  beside: { flexGrow: 0, flexShrink: 0, width: 340, maxWidth: '45%' },
  strip: { paddingLeft: 6 },
  heading: { justifyContent: 'space-between', paddingHorizontal: spacing.gap },
  chips: { columnGap: 6, paddingRight: spacing.md },
  cloud: { paddingLeft: spacing.md, paddingBottom: spacing.sm },
  zones: {
    gap: 6,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.gap,
  },
}));
