import { Watched } from '../../../core/common/Watched';
import { placesTaken } from '../layout/measure';

const LONGEST_AT_FIRST = 80;
const LONGEST_LATER = 26;

/** How many characters each column needs, by its index, from the cells seen. */
export class ContentLengths extends Watched<Record<number, number>> {
  constructor() {
    super({});
  }

  /**
   * The first cells size a column. Later ones widen it only as far as a number,
   * a date or an id needs, so that columns of prose hold still.
   */
  measure(
    columns: readonly number[],
    rows: { cells: (string | null)[] }[],
  ): void {
    const grown: Record<number, number> = {};

    columns.forEach((column, place) => {
      const known = this.get()[column] ?? 0;
      const longest = Math.max(...rows.map(row => lengthOf(row.cells[place])));
      const wanted = known > 0 ? Math.min(longest, LONGEST_LATER) : longest;

      if (wanted > known) {
        grown[column] = wanted;
      }
    });

    if (Object.keys(grown).length > 0) {
      this.patch(grown);
    }
  }
}

function lengthOf(text: string | null): number {
  return placesTaken((text ?? '').slice(0, LONGEST_AT_FIRST));
}
