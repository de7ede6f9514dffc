import { sum } from 'd3-array';
import { formatCount } from '../../../core/common/format';
import type { TableColumn } from '../../../core/sheets/Table';
import type { Geometry } from './geometry';
import { clamp } from './numbers';

export const NARROWEST_COLUMN = 56;
export const WIDEST_COLUMN = 1200;
export const CELL_PADDING = 10;
export const GUTTER_PADDING = 7;

const NARROWEST_FIT = 76;
const NARROWEST_GUTTER = 44;
const MARGIN_COLUMN_CHARACTERS = 12;
const LONGEST_FITTED_NAME = 24;
const TYPE_ICON_CHARACTERS = 3;
const FROZEN_SHARE = 0.62;

// In ems. The cells' face is fixed-width; for names this is a generous mean.
const CELL_CHARACTER = 0.6;
const NAME_CHARACTER = 0.66;

// Ideographs, kana and Hangul take two places in the grid's fixed-width face.
const WIDE_CHARACTERS = /[\u2e80-\ud7a3\uff01-\uff60]/g;

export interface Size {
  width: number;
  height: number;
}

export type Metrics = ReturnType<typeof metricsFor>;

/** The grid scales its own text, since every size is worked out from it. */
export function metricsFor(fontScale: number) {
  const scaled = (size: number) => Math.round(size * fontScale);

  return {
    cellFont: scaled(13),
    nameFont: scaled(12),
    smallFont: scaled(11),
    lineHeight: scaled(18),
    rowHeight: Math.max(44, scaled(18) + 16),
    headerHeight: scaled(34) + 14,
  };
}

export function placesTaken(text: string): number {
  return text.replace(WIDE_CHARACTERS, '  ').length;
}

/** About how wide the words in a column's header are. */
export function headingWidth(column: TableColumn, metrics: Metrics): number {
  const { above, name } = column.heading ?? { above: '', name: column.name };
  const places = (text: string) =>
    Math.min(placesTaken(text), LONGEST_FITTED_NAME);

  return Math.max(
    places(name) * NAME_CHARACTER * metrics.nameFont,
    (TYPE_ICON_CHARACTERS + places(above)) * CELL_CHARACTER * metrics.smallFont,
  );
}

/** The width that shows a column's name and `length` characters of content. */
export function fittedWidth(
  column: TableColumn,
  length: number,
  metrics: Metrics,
  gridWidth: number,
): number {
  const characters = Math.max(
    length,
    column.name ? 0 : MARGIN_COLUMN_CHARACTERS,
  );
  const content = characters * CELL_CHARACTER * metrics.cellFont;
  const name = headingWidth(column, metrics);

  const wanted = Math.max(content, name) + 2 * CELL_PADDING + 4;
  const widest =
    column.type === 'text' ? clamp(gridWidth * 0.7, 200, 520) : WIDEST_COLUMN;

  return Math.ceil(clamp(wanted, NARROWEST_FIT, widest));
}

export function charactersIn(width: number, metrics: Metrics): number {
  return Math.floor(
    (width - 2 * CELL_PADDING) / (CELL_CHARACTER * metrics.cellFont),
  );
}

export function gutterWidthFor(rowCount: number, metrics: Metrics): number {
  const text =
    formatCount(rowCount).length * metrics.smallFont * CELL_CHARACTER;

  return Math.max(NARROWEST_GUTTER, Math.ceil(text) + 2 * GUTTER_PADDING + 4);
}

type ColumnEdges = Pick<Geometry, 'edges' | 'frozenCount'>;

/** Frozen columns are squeezed, or let go, so that the others stay in reach. */
export function placeColumns(
  widths: number[],
  wantedFrozen: number,
  gutterWidth: number,
  gridWidth: number,
): ColumnEdges {
  const room = Math.max(0, gridWidth - gutterWidth) * FROZEN_SHARE;
  const frozenCount = Math.min(
    wantedFrozen,
    widths.length,
    Math.floor(room / NARROWEST_FIT),
  );
  const squeeze = Math.min(1, room / sum(widths.slice(0, frozenCount)));
  const allFit = gutterWidth + sum(widths) <= gridWidth;

  const edges = [gutterWidth];
  widths.forEach((width, place) => {
    const isSqueezed = place < frozenCount && !allFit;
    edges.push(edges[place] + Math.round(isSqueezed ? width * squeeze : width));
  });

  return { edges, frozenCount };
}

export function geometryOf(
  { width, height }: Size,
  { rowHeight, headerHeight }: Metrics,
  { edges, frozenCount }: ColumnEdges,
  rowCount: number,
): Geometry {
  const bodyHeight = Math.max(0, height - headerHeight);

  return {
    width,
    height,
    rowHeight,
    headerHeight,
    bodyHeight,
    gutterWidth: edges[0],
    pinnedWidth: edges[frozenCount],
    rowCount,
    frozenCount,
    edges,
    maxX: Math.max(0, edges[edges.length - 1] - width),
    maxY: Math.max(0, rowCount * rowHeight - bodyHeight),
  };
}
