import type { IconName } from '../../components';
import type { Place, Zone } from '../../core/pivots/layout';
import { measureName } from '../../core/pivots/names';
import { t } from '../../i18n';
import type { PivotLayout } from '../../ports/records/pivot';
import type { Column } from '../../ports/records/sheet';
import type { Tone } from '../../theme';

/** A chip: one of the sheet's columns, and its place once it is in a zone. */
export interface Field {
  column: Column;
  place?: Place;
}

export const ZONE_LOOKS: Record<Zone, { icon: IconName; tone: Tone }> = {
  rows: { icon: 'table-row', tone: 'primary' },
  cols: { icon: 'table-column', tone: 'violet' },
  values: { icon: 'sigma', tone: 'success' },
};

export function fieldLabel(
  { column, place }: Field,
  layout: PivotLayout,
): string {
  if (place?.zone === 'values') {
    return measureName(layout.values[place.index].agg, column.name);
  }

  return place && column.type === 'date'
    ? t(`pivot.bucketed.${layout.dateBucket}`, { field: column.name })
    : column.name;
}
