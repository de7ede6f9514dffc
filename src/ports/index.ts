import type { Archives } from './Archives';
import type { Background } from './Background';
import type { Billing } from './Billing';
import type { ByteMover } from './ByteMover';
import type { Clipboard, Device, KeyValueStore } from './Device';
import type { Documents } from './Documents';
import type { Engine } from './Engine';
import type { Files } from './Files';
import type { Listener } from './Listener';
import type { DeviceModels } from './ModelRunner';
import type { Network } from './Network';
import type { SampleDataset } from './SampleDataset';
import type { SheetStore } from './SheetStore';

/** Everything that an entry point hands to the app. */
export interface Ports {
  archives: Archives;
  background: Background;
  billing: Billing;
  bytes: ByteMover;
  clipboard: Clipboard;
  device: Device;
  documents: Documents;
  engine: Engine;
  files: Files;
  keychain: KeyValueStore;
  listener: Listener;
  models: DeviceModels;
  network: Network;
  samples: SampleDataset[];
  settings: KeyValueStore;
  store: SheetStore;
}
