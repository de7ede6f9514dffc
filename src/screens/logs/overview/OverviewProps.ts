import type { Overview } from '../../../core/logs/overview/loadOverview';
import type { Filter } from '../../../ports/records/view';

export interface OverviewProps {
  overview: Overview;
  /** Opens the grid on the overview's rows that also pass these filters. */
  showRows(...filters: Filter[]): void;
}
