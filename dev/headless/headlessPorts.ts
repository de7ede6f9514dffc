import type { Ports } from '../../src/ports';
import { createMachinePorts } from '../node/machinePorts';
import { standInBackground } from '../standIns/background';
import { createStandInBilling } from '../standIns/billing';
import { standInModels } from '../standIns/models';

async function needsScreen(): Promise<never> {
  throw new Error('This needs a screen');
}

/** Ports for running the core with no screen, on the Unlimited plan. */
export function createHeadlessPorts(dataFolder: string): Ports {
  const machine = createMachinePorts(dataFolder);

  return {
    ...machine,
    background: standInBackground,
    billing: createStandInBilling({
      tier: 'unlimited',
      isOnline: machine.network.isOnline,
    }),
    clipboard: { copy: needsScreen },
    documents: {
      pickFiles: needsScreen,
      pickFolder: needsScreen,
      onOpened: () => () => {},
      save: needsScreen,
      share: needsScreen,
    },
    models: standInModels,
    samples: [],
  };
}
