import type { ImportTools } from '../../Format';
import type { Segment } from '../../sources/Segment';
import type { JsonSegment } from '../recordsSql';
import { guessOrientations, type Orientation } from './guessOrientations';
import { loadFrame } from './loadFrame';

/**
 * The settings for reading an object as a frame, or null if it is none.
 * `headText` only suggests an orientation, so the whole source is checked.
 */
export async function surveyFrame(
  source: Segment,
  headText: string,
  tools: ImportTools,
): Promise<{ segment: JsonSegment; orientation: Orientation } | null> {
  for (const orientation of guessOrientations(headText)) {
    const frame = await loadFrame(source, orientation, tools);

    if (frame) {
      const { columnNames } = frame;
      const header = columnNames && { names: columnNames, firstDataRow: 0 };
      return { segment: { ...source, layout: 'lines', header }, orientation };
    }
  }
  return null;
}
