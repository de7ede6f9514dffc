import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Stack, Text } from '../../../components';
import { fieldsIn, type Zone } from '../../../core/pivots/layout';
import { columnNamed } from '../../../core/sheets/columnNamed';
import type { Column } from '../../../ports/records/sheet';
import { makeStyles, useTheme } from '../../../theme';
import { ZONE_LOOKS } from '../Field';
import { FieldChip, type ChipHost } from './FieldChip';

interface DropZoneProps {
  zone: Zone;
  columns: Column[];
  host: ChipHost;
}

export function DropZone({ zone, columns, host }: DropZoneProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const { icon, tone } = ZONE_LOOKS[zone];
  const shades = useTheme().tones[tone];
  const { drag, layout } = host;

  const names = fieldsIn(layout, zone);
  const dropAt = drag.target?.zone === zone ? drag.target.index : null;
  const caret = [styles.caret, { backgroundColor: shades.text }];

  return (
    <View
      ref={drag.track(zone)}
      role="group"
      aria-label={t(`pivot.zones.${zone}`)}
      style={[
        styles.zone,
        drag.field && styles.waiting,
        dropAt !== null && {
          borderColor: shades.text,
          backgroundColor: shades.soft,
        },
      ]}
    >
      <Stack row gap="sm" style={styles.title}>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="captionStrong">{t(`pivot.zones.${zone}`)}</Text>
      </Stack>

      <View style={styles.chips}>
        {names.length === 0 && (
          <Text variant="caption" tone="secondary">
            {t(`pivot.hints.${zone}`)}
          </Text>
        )}

        {names.map((name, index) => (
          <View
            key={index}
            ref={drag.track(zone, index)}
            collapsable={false}
            style={styles.slot}
          >
            {dropAt === index && <View style={[caret, styles.before]} />}
            <FieldChip
              host={host}
              field={{
                column: columnNamed(columns, name),
                place: { zone, index },
              }}
            />
            {dropAt === names.length && dropAt === index + 1 && (
              <View style={[caret, styles.after]} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  zone: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.gap,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  waiting: { borderStyle: 'dashed', borderColor: colors.outline },
  title: { minWidth: 98, minHeight: sizes.target, paddingRight: spacing.sm },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    minHeight: sizes.target,
  },
  slot: { maxWidth: '100%' },
  caret: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    width: 2,
    borderRadius: radii.pill,
  },
  before: { left: -4 },
  after: { right: -4 },
}));
