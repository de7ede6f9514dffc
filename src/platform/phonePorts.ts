import Clipboard from '@react-native-clipboard/clipboard';
import NativeDevice from '../../modules/device/spec/NativeDevice';
import NativeEngine from '../../modules/engine/spec/NativeEngine';
import { SAMPLE_DATASETS } from '../core/samples/catalog';
import type { Ports } from '../ports';
import { phoneArchives } from './archives';
import { phoneBackground } from './background';
import { createStoreBilling } from './billing';
import { onOpened, pickFiles, pickFolder } from './documents/incoming';
import { removeSentCopy, save, share } from './documents/outgoing';
import { createNativeByteMover } from './engine/byteMover';
import { createNativeEngine } from './engine/engine';
import { openSource, phoneFiles } from './files';
import { phoneKeychain, phoneSettings } from './keyValues';
import { phoneListener } from './listener';
import { createDeviceModels } from './models';
import { phoneNetwork } from './network';
import { openPhoneSqlDriver } from './sqlDriver';
import { createSqliteSheetStore, LIBRARY_FILE } from './store/sqliteSheetStore';

export function createPhonePorts(): Ports {
  void removeSentCopy();

  return {
    archives: phoneArchives,
    background: phoneBackground,
    billing: createStoreBilling(),
    bytes: createNativeByteMover(NativeEngine, openSource),
    clipboard: { copy: async text => Clipboard.setString(text) },
    device: NativeDevice.getFacts(),
    documents: { pickFiles, pickFolder, onOpened, save, share },
    engine: createNativeEngine(NativeEngine),
    files: phoneFiles,
    keychain: phoneKeychain,
    listener: phoneListener,
    models: createDeviceModels(),
    network: phoneNetwork,
    samples: SAMPLE_DATASETS,
    settings: phoneSettings,
    store: createSqliteSheetStore(openPhoneSqlDriver(LIBRARY_FILE)),
  };
}
