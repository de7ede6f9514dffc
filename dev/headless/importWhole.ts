import { UserError } from '../../src/core/common/errors';
import type { Services } from '../../src/core/services';
import type { Sheet } from '../../src/ports/records/sheet';

type Request = Parameters<Services['imports']['start']>[0];

/** Imports every table of a source and waits for the end. Throws on failure. */
export async function importWhole(
  { imports, library }: Services,
  request: Request,
): Promise<Sheet[]> {
  const { jobId, finished } = imports.start(request);

  const stopAnswering = imports.state.subscribe(() => {
    const job = imports.state.get().jobs.find(({ id }) => id === jobId);
    if (job?.status === 'asking' && job.choices) {
      imports.choose(
        jobId,
        job.choices.map(choice => choice.name),
      );
    }
  });

  const outcome = await finished.finally(stopAnswering);
  if (outcome.status !== 'done') {
    throw new UserError(outcome.message ?? `The import was ${outcome.status}.`);
  }

  return outcome.sheetIds.map(id => library.sheet(id));
}
