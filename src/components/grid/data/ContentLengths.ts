import { Watched } from '../../../core/common/Watched';
import type { PageRow } from '../../../core/sheets/Table';
import type { Column } from '../../../ports/records/sheet';

const LONGEST_MEASURED = 120;

// Ideographs, kana and Hangul take two places in the grid's fixed-width face.
const WIDE_CHARACTERS = /[\u2e80-\ud7a3\uff01-\uff60]/g;

/** How many characters each column needs, by its index, from the pages seen. */
export class ContentLengths extends Watched<Record<number, number>> {
  constructor() {
    super({});
  }

  /**
   * Text is sized once, so columns hold still. A clipped number or date would
   * mislead, so those columns grow whenever a longer one arrives.
   */
  measure(columns: Column[], rows: PageRow[]): void {
    const grown: Record<number, number> = {};

    columns.forEach(({ index, type }, place) => {
      const known = this.get()[index] ?? 0;
      if (type === 'text' && known > 0) {
        return;
      }

      const longest = Math.max(...rows.map(row => lengthOf(row.cells[place])));
      if (longest > known) {
        grown[index] = type === 'text' ? longest + 1 : longest;
      }
    });

    if (Object.keys(grown).length > 0) {
      this.patch(grown);
    }
  }
}

function lengthOf(text: string | null): number {
  return (text ?? '').slice(0, LONGEST_MEASURED).replace(WIDE_CHARACTERS, '  ')
    .length;
}
