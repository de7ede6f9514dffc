import type { Place, Zone } from '../../core/pivots/layout';

export interface Spot {
  x: number;
  y: number;
}

export interface Frame extends Spot {
  width: number;
  height: number;
}

export interface ZoneFrames {
  zone: Zone;
  frame: Frame;
  chips: Frame[];
}

// Covers the gaps between zones, where a drop would otherwise remove the field.
const REACH = 12;

/** Where a chip dropped at this spot would go. Null outside every zone. */
export function dropTarget(zones: ZoneFrames[], spot: Spot): Place | null {
  const [nearest] = zones
    .filter(({ frame }) => distance(frame, spot) <= REACH)
    .sort((a, b) => distance(a.frame, spot) - distance(b.frame, spot));

  if (!nearest) {
    return null;
  }

  const passed = nearest.chips.filter(chip => isPast(chip, spot));
  return { zone: nearest.zone, index: passed.length };
}

function distance({ x, y, width, height }: Frame, spot: Spot): number {
  return Math.max(
    0,
    x - spot.x,
    spot.x - x - width,
    y - spot.y,
    spot.y - y - height,
  );
}

/** Chips wrap like words, so a spot is past those above it and to its left. */
function isPast({ x, y, width, height }: Frame, spot: Spot): boolean {
  return spot.y > y + height || (spot.y >= y && spot.x > x + width / 2);
}
