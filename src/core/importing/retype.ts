import type { Column, Reading } from '../../ports/records/sheet';
import { choiceOf, chooseReading, type TypeChoice } from './chooseReading';
import type { ImportDeps } from './jobs/fillSheets';

export interface Retyping {
  sheetId: string;
  columns: readonly number[];
  /** Null lets the cells decide. */
  choice: TypeChoice | null;
}

/** Works from the stored text, so it needs no source and loses nothing. */
export async function retype(
  { sheetId, columns, choice }: Retyping,
  { workshop, chunks, database }: ImportDeps,
): Promise<void> {
  await workshop.build(sheetId, undefined, async build => {
    const stored = await chunks.read(sheetId);

    for (const column of columns) {
      const chosen = choice
        ? (offeredReading(stored.sheet.columns[column], choice) ??
          (await chooseReading(stored, column, choice, {
            database,
            signal: build.signal,
          })))
        : undefined;

      build.writer.judge.note(column, { chosen, isSpelled: true });
    }

    // A chosen type holds at once. One that the cells decide must be checked first.
    if (!choice) {
      await build.settle();
    }
    await build.publish(null);
  });

  // Until this ends, or if it fails, the column is read from its text: right, but slower.
  void Promise.allSettled([
    workshop.build(sheetId, undefined, async build => {
      if (await build.settle()) {
        await build.publish(null);
      }
    }),
  ]);
}

function offeredReading(
  { question }: Column,
  choice: TypeChoice,
): Reading | undefined {
  return question?.readings.find(reading => choiceOf(reading) === choice);
}
