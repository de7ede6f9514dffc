import { area, line } from 'd3-shape';
import type { Band, Layers } from './layers';

/** One series as SVG paths, so that 2,000 points are still a few views. */
export interface Mark {
  series: number;
  fill: string;
  stroke: string;
  dots: string;
}

interface Scales {
  x(place: number): number;
  y(value: number): number;
}

const MAX_BAR_WIDTH = 56;
const BAR_RADIUS = 3;
const DOT_RADIUS = 3;
const MIN_DOT_SPACING = 14;

const round = (value: number) => Math.round(value * 100) / 100;

export function barMarks(
  { places, layers, step }: Layers,
  { x, y }: Scales,
  stacked: boolean,
): Mark[] {
  const abreast = stacked ? 1 : layers.length;
  const room = x(step) - x(0);

  // Bars too thin to tell apart touch, since hairline gaps would shimmer.
  const group = room < 3 ? Math.max(room, 1) : room * 0.76;
  const width = Math.min(group / abreast, MAX_BAR_WIDTH);
  const gap = abreast > 1 && width > 6 ? 1.5 : 0;

  return layers.map(({ series, bands }, layer) => {
    const offset = ((stacked ? 0 : layer) - abreast / 2) * width + gap / 2;
    const radius = stacked && layers.length > 1 ? 0 : BAR_RADIUS;

    const bars = bands.map((band, at) =>
      band && band.to !== band.from
        ? barPath(
            x(places[at]) + offset,
            width - gap,
            y(band.from),
            y(band.to),
            radius,
          )
        : '',
    );
    return { series, fill: bars.join(''), stroke: '', dots: '' };
  });
}

export function lineMarks(
  { places, layers, step }: Layers,
  { x, y }: Scales,
  filled: boolean,
): Mark[] {
  const isDrawn = (band: Band) => band !== null;
  const across = (_: Band, at: number) => x(places[at]);
  const top = (band: Band) => y(band?.to ?? 0);

  const outline = line(across, top).defined(isDrawn);
  const body = area(across, band => y(band?.from ?? 0), top).defined(isDrawn);
  const hasRoomForDots = !filled && x(step) - x(0) >= MIN_DOT_SPACING;

  return layers.map(({ series, bands }) => {
    // A point with a gap on both sides has no line to show it.
    const dots = bands.map((band, at) =>
      band && (hasRoomForDots || !(bands[at - 1] || bands[at + 1]))
        ? dotPath(across(band, at), top(band))
        : '',
    );

    return {
      series,
      fill: (filled && body(bands)) || '',
      stroke: outline(bands) ?? '',
      dots: dots.join(''),
    };
  });
}

/** Rounded at the tip, whether that is above the base or below it. */
function barPath(
  left: number,
  width: number,
  base: number,
  tip: number,
  radius: number,
): string {
  const [x0, x1, y0, y1] = [left, left + width, base, tip].map(round);
  if (radius === 0 || width < radius * 3) {
    return `M${x0},${y0}V${y1}H${x1}V${y0}Z`;
  }

  const corner = Math.min(radius, Math.abs(y1 - y0));
  const shoulder = round(y1 + Math.sign(y0 - y1) * corner);

  return (
    `M${x0},${y0}V${shoulder}Q${x0},${y1} ${round(x0 + corner)},${y1}` +
    `H${round(x1 - corner)}Q${x1},${y1} ${x1},${shoulder}V${y0}Z`
  );
}

function dotPath(x: number, y: number): string {
  const arc = `a${DOT_RADIUS},${DOT_RADIUS} 0 1 0`;
  return `M${round(x - DOT_RADIUS)},${round(y)}${arc} ${2 * DOT_RADIUS},0${arc} ${-2 * DOT_RADIUS},0Z`;
}
