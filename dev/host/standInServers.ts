import type { StandInAddresses } from '../bridge/HostApi';
import { startBucketServer } from '../standIns/bucket/bucketServer';
import { startModelRegistry } from '../standIns/modelRegistry';
import { startSampleServer } from '../standIns/samples/sampleServer';

/** Loopback servers that take the place of the internet. */
export async function startStandInServers() {
  const servers = await Promise.all([
    startSampleServer(),
    startBucketServer(),
    startModelRegistry(),
  ]);
  const [samples, bucket, modelRegistry] = servers;

  const addresses: StandInAddresses = {
    samples: samples.datasets,
    bucketUrl: bucket.url,
    modelRegistryUrl: modelRegistry.url,
  };

  return {
    addresses,
    close: () => Promise.all(servers.map(server => server.close())),
  };
}
