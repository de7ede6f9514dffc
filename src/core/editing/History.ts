import type { Place } from '../../ports/records/edit';
import { Watched } from '../common/Watched';

export interface Step {
  undo(): Promise<unknown>;
  redo(): Promise<unknown>;
  /** The cell to show when the step is undone or redone. */
  place?: Place;
}

const MAX_STEPS = 200;

/** One sheet's undo and redo. A step that fails stays where it was. */
export class History {
  readonly state = new Watched({ canUndo: false, canRedo: false });

  private readonly steps: Record<'undo' | 'redo', Step[]> = {
    undo: [],
    redo: [],
  };

  record(step: Step): void {
    this.steps.undo = [...this.steps.undo, step].slice(-MAX_STEPS);
    this.steps.redo = [];
    this.announce();
  }

  async take(direction: 'undo' | 'redo'): Promise<Step | undefined> {
    const [step] = this.steps[direction].slice(-1);

    if (step) {
      await step[direction]();

      this.steps[direction] = this.steps[direction].filter(
        other => other !== step,
      );
      this.steps[direction === 'undo' ? 'redo' : 'undo'].push(step);
      this.announce();
    }
    return step;
  }

  private announce(): void {
    const { undo, redo } = this.steps;
    this.state.set({ canUndo: undo.length > 0, canRedo: redo.length > 0 });
  }
}
