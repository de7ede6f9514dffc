import { useServices } from '../../../context/ServicesContext';
import type { RescanOutcome } from '../../../core/logs/Logs';
import { useWatched } from '../../../hooks/useWatched';
import type { Sheet } from '../../../ports/records/sheet';

export function useRescan({ id, name }: Sheet) {
  const { logs, plans } = useServices();
  const state = useWatched(logs.rescans)[id];

  /** Unlike a rescan that starts by itself, this may open Upgrade. */
  async function rescan(): Promise<RescanOutcome> {
    const outcome = await logs.rescan(id);
    const hasUpgraded =
      outcome.status === 'overPlan' &&
      (await plans.require({ bytes: outcome.bytes, name }));

    return hasUpgraded ? rescan() : outcome;
  }

  return { state, rescan, cancel: () => logs.cancel(id) };
}
