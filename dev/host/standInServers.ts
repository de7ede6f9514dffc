import type { StandInAddresses } from '../bridge/HostApi';
import { startBucketServer } from '../standIns/bucket/bucketServer';
import { startModelHub } from '../standIns/modelHub';
import { startSampleServer } from '../standIns/samples/sampleServer';

/** Loopback servers that take the place of the internet. */
export async function startStandInServers() {
  const servers = await Promise.all([
    startSampleServer(),
    startBucketServer(),
    startModelHub(),
  ]);
  const [samples, bucket, hub] = servers;

  const addresses: StandInAddresses = {
    samples: samples.datasets,
    bucketUrl: bucket.url,
    modelHubUrl: hub.url,
  };

  return {
    addresses,
    close: () => Promise.all(servers.map(server => server.close())),
  };
}
