import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import {
  createSqliteSheetStore,
  LIBRARY_FILE,
} from '../../src/platform/store/sqliteSheetStore';
import type { Ports } from '../../src/ports';
import { nodeArchives } from './archives';
import { createNodeByteMover } from './bytes';
import { nodeEngine } from './engine';
import { createFileKeyValues } from './fileKeyValues';
import { createNodeFiles } from './files';
import { nodeListener } from './listener';
import { nodeNetwork } from './network';
import { diskSources } from './Sources';
import { openNodeSqlDriver } from './sqlDriver';

export type MachinePorts = Omit<
  Ports,
  'background' | 'billing' | 'clipboard' | 'documents' | 'models' | 'samples'
>;

/** The ports that a computer serves for real. */
export function createMachinePorts(
  dataFolder: string,
  sources = diskSources,
): MachinePorts {
  mkdirSync(dataFolder, { recursive: true });

  return {
    archives: nodeArchives,
    bytes: createNodeByteMover(sources),
    device: {
      name: 'This computer',
      cores: availableParallelism(),
      dataFolder,
    },
    engine: nodeEngine,
    files: createNodeFiles(dataFolder, sources),
    keychain: createFileKeyValues(join(dataFolder, 'keychain')),
    listener: nodeListener,
    network: nodeNetwork,
    settings: createFileKeyValues(join(dataFolder, 'settings')),
    store: createSqliteSheetStore(
      openNodeSqlDriver(join(dataFolder, LIBRARY_FILE)),
    ),
  };
}
