import { scaleLinear } from 'd3-scale';
import type { Layer } from './layers';
import type { ChartType } from './plotTypes';

const TICK_SPACING = 64;

// A line that stays above this share of its peak would look flat from zero.
const MIN_SHARE_TO_ZOOM = 0.6;

/** A round domain that holds every band, and its ticks. */
export function valueAxis(
  layers: Layer[],
  type: ChartType,
  height: number,
  isPercent = false,
) {
  const { low, high, isWhole } = extentOf(layers);

  const isZoomed =
    type === 'line' &&
    low !== high &&
    Math.min(low / high, high / low) > MIN_SHARE_TO_ZOOM;
  const from = isZoomed ? low : Math.min(low, 0);
  const to = isZoomed ? high : Math.max(high, from === 0 && high <= 0 ? 1 : 0);

  const room = Math.max(2, Math.round(height / TICK_SPACING));
  const count = isWhole ? Math.min(room, to - from) : room;
  const scale = scaleLinear().domain([from, to]).nice(count);

  const isLarge = Math.max(-from, to) >= 10_000;
  const usual = isLarge ? '~s' : ',~f';
  const format = scale.tickFormat(count, isPercent ? ',~%' : usual);

  const ticks = scale.ticks(count).map(value => ({
    value,
    label:
      value === 0 ? '0' : format(value).replace('k', 'K').replace('G', 'B'),
  }));
  return { scale, ticks };
}

function extentOf(layers: Layer[]) {
  let low = Infinity;
  let high = -Infinity;
  let isWhole = true;

  for (const band of layers.flatMap(layer => layer.bands)) {
    if (band) {
      low = Math.min(low, band.to);
      high = Math.max(high, band.to);
      isWhole &&= Number.isInteger(band.to);
    }
  }

  return low <= high ? { low, high, isWhole } : { low: 0, high: 0, isWhole };
}
