import { CutAction, type CutTable } from '../../../ports/ByteMover';

export interface CutStep {
  next: number;
  action?: CutAction;
  /** Up to two bytes to write. The byte itself unless given. */
  write?: readonly number[];
}

export const NEVER_CUT = buildCutTable(1, () => ({ next: 0 }));

export const CUT_ANYWHERE = buildCutTable(1, () => ({
  next: 0,
  action: CutAction.End,
}));

/** Tabulates a state machine that starts in state 0. */
export function buildCutTable(
  stateCount: number,
  step: (state: number, byte: number) => CutStep,
): CutTable {
  const steps = Array.from({ length: stateCount * 256 }, (_, at) =>
    step(Math.floor(at / 256), at % 256),
  );

  return {
    start: 0,
    next: steps.map(({ next }) => next),
    action: steps.map(({ action }) => action ?? CutAction.None),
    output: steps.some(({ write }) => write)
      ? steps.map(({ write }, at) =>
          write ? packOutputBytes(write) : at % 256,
        )
      : null,
  };
}

/** Encodes up to two bytes as one entry of `CutTable.output`. */
export function packOutputBytes(bytes: readonly number[]): number {
  return (bytes[0] ?? -1) + (bytes[1] ?? 0) * 256;
}
