// The script that runs on JavaScriptCore. Node calls it through the bridge.
import './globals';
// The app's first screen loads these. Metro would defer them into a timed step.
import '../../../src/core/common/format';
import '../../../src/i18n';
import { Bridge } from '../../../dev/bridge/Bridge';
import { byteMoverContract } from '../../contracts/byteMover';
import { engineContract } from '../../contracts/engine';
import { openCore } from './core';
import { host } from './host';
import { bytes, engine, fileAccess } from './nativePorts';

const contracts = { ...engineContract, ...byteMoverContract };

const api = {
  bytes,
  engine,
  fileAccess,
  openCore,
  runContract: (name: string, folder: string) =>
    contracts[name]({ bytes, engine, folder }),
};

export type GuestApi = typeof api;

const bridge = new Bridge(
  message => host.send(message.slice().buffer),
  () => api,
);
host.onMessage = message => bridge.receive(new Uint8Array(message));
