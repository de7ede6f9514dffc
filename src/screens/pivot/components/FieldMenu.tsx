import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Chip,
  MenuRow,
  SectionTitle,
  SegmentedControl,
  Stack,
} from '../../../components';
import {
  aggregationsFor,
  fieldsIn,
  placeField,
  removeField,
  setAggregation,
  ZONES,
  type Zone,
} from '../../../core/pivots/layout';
import type { DateBucket, PivotLayout } from '../../../ports/records/pivot';
import { ZONE_LOOKS, type Field } from '../Field';

interface MenuProps {
  field: Field;
  layout: PivotLayout;
  onChange(layout: PivotLayout): void;
}

const BUCKETS: DateBucket[] = ['none', 'hour', 'day', 'month'];
const ORDERS = ['labels', 'largest'] as const;

/** Does by a tap all that dragging does, and sets how a field is summed up. */
export function FieldMenu({
  onClose,
  ...props
}: MenuProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { column } = props.field;

  return (
    <BottomSheet
      title={column.name}
      subtitle={t(`sheet.types.${column.type}`)}
      onClose={onClose}
    >
      <Settings {...props} />
      <Moves {...props} />
    </BottomSheet>
  );
}

function Settings({ field: { column, place }, layout, onChange }: MenuProps) {
  const { t } = useTranslation();

  if (place?.zone === 'values') {
    return (
      <Stack gap="xs">
        <SectionTitle>{t('pivot.summarizeBy')}</SectionTitle>
        <Stack row wrap style={styles.choices}>
          {aggregationsFor(column).map(agg => (
            <Chip
              key={agg}
              label={t(`pivot.aggregations.${agg}`)}
              tone={ZONE_LOOKS.values.tone}
              selected={agg === layout.values[place.index].agg}
              onPress={() => onChange(setAggregation(layout, place.index, agg))}
            />
          ))}
        </Stack>
      </Stack>
    );
  }

  return (
    place && (
      <>
        {column.type === 'date' && (
          <Setting
            label={t('pivot.groupDatesBy')}
            options={BUCKETS.map(value => ({
              value,
              label: t(`pivot.buckets.${value}`),
            }))}
            value={layout.dateBucket}
            onChange={dateBucket => onChange({ ...layout, dateBucket })}
          />
        )}
        {place.zone === 'rows' && (
          <Setting
            label={t('pivot.sortRows')}
            options={ORDERS.map(value => ({
              value,
              label: t(`pivot.orders.${value}`),
            }))}
            value={layout.largestFirst ? 'largest' : 'labels'}
            onChange={order =>
              onChange({ ...layout, largestFirst: order === 'largest' })
            }
          />
        )}
      </>
    )
  );
}

function Setting<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <Stack gap="sm">
      <SectionTitle>{props.label}</SectionTitle>
      <SegmentedControl {...props} />
    </Stack>
  );
}

function Moves({ field: { column, place }, layout, onChange }: MenuProps) {
  const { t } = useTranslation();

  const moveTo = (zone: Zone, index = fieldsIn(layout, zone).length) =>
    onChange(placeField(layout, column, { zone, index }, place));

  return (
    <Stack>
      {ZONES.filter(zone => zone !== place?.zone).map(zone => (
        <MenuRow
          key={zone}
          {...ZONE_LOOKS[zone]}
          label={t(place ? 'pivot.moveTo' : 'pivot.addTo', {
            zone: t(`pivot.zones.${zone}`),
          })}
          description={place ? undefined : t(`pivot.purposes.${zone}`)}
          onPress={() => moveTo(zone)}
        />
      ))}

      {place && place.index > 0 && (
        <MenuRow
          icon="arrow-left"
          tone="neutral"
          label={t('pivot.moveEarlier')}
          onPress={() => moveTo(place.zone, place.index - 1)}
        />
      )}
      {place && place.index < layout[place.zone].length - 1 && (
        <MenuRow
          icon="arrow-right"
          tone="neutral"
          label={t('pivot.moveLater')}
          onPress={() => moveTo(place.zone, place.index + 2)}
        />
      )}
      {place && (
        <MenuRow
          icon="trash-can-outline"
          tone="danger"
          label={t('pivot.remove')}
          onPress={() => onChange(removeField(layout, place))}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  choices: { columnGap: 6 },
});
