import { blankForm } from '../../../src/core/cloud/connectionForm';
import { Connections } from '../../../src/core/cloud/Connections';
import type { Ports } from '../../../src/ports';
import { DEMO_LOGIN } from './demoLogin';

/** Saves a connection to the demo bucket, whose port differs on every run. */
export async function offerDemoBucket(
  ports: Ports,
  endpoint: string,
): Promise<void> {
  const form = {
    ...blankForm('s3'),
    ...DEMO_LOGIN,
    label: 'Demo bucket',
    endpoint,
  };

  await ports.store.open();
  await new Connections(ports).save('s3', form, 'demo');
}
