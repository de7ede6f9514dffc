import type { Column } from '../../../ports/records/sheet';
import type { Filter } from '../../../ports/records/view';

/** A pane changes one column's part of the draft filters. */
export interface PaneProps {
  column: Column;
  filters: Filter[];
  onChange(filters: Filter[]): void;
}
