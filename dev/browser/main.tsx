import { createRoot } from 'react-dom/client';
import App from '../../App';
import type { Ports } from '../../src/ports';
import { standInBackground } from '../standIns/background';
import { createStandInBilling } from '../standIns/billing';
import { offerDemoBucket } from '../standIns/bucket/offerDemoBucket';
import { createStandInModels } from '../standIns/models';
import { connectHost } from './connectHost';
import { createBrowserDocuments } from './documents';
import { switchedNetwork } from './switchedNetwork';
import { connectSwitches } from './switches';

async function main(): Promise<void> {
  const { tier, offline, store } = connectSwitches();
  const host = await connectHost();
  const network = switchedNetwork(host.ports.network, offline);

  const ports: Ports = {
    ...host.ports,
    background: standInBackground,
    billing: createStandInBilling({ tier, store, isOnline: network.isOnline }),
    clipboard: { copy: text => navigator.clipboard.writeText(text) },
    documents: createBrowserDocuments(host),
    models: createStandInModels(host.standIns.modelRegistryUrl),
    network,
    samples: host.standIns.samples,
  };

  // A library that cannot be opened is for the app to explain.
  await Promise.allSettled([offerDemoBucket(ports, host.standIns.bucketUrl)]);

  await host.onRebuilt(() => location.reload());
  createRoot(document.getElementById('app') as HTMLElement).render(
    <App ports={ports} />,
  );
}

void main();
