import type { FileStat } from '../../src/ports/Files';
import type { SampleDataset } from '../../src/ports/SampleDataset';
import type { MachinePorts } from '../node/machinePorts';

export const BRIDGE_PATH = '/host/bridge';

/** The socket's close code when a newer page has taken the library over. */
export const REPLACED = 4000;

/** What the host gives its page. */
export interface HostApi {
  ports: MachinePorts;
  standIns: StandInAddresses;
  /** Lets the host read a file picked in the page. Gives its uri. */
  offerFile(file: OfferedFile): Promise<string>;
  /** Null starts in the folder that the host was started in. */
  browseFolder(path: string | null): Promise<FolderListing>;
  /** An address from which the page can download the file once. */
  publishFile(path: string): Promise<string>;
  /** `ask` resolves once the user has picked the named file again, or declined. */
  onFileWanted(ask: (name: string) => Promise<void>): Promise<void>;
  onRebuilt(listener: () => void): Promise<void>;
}

export interface StandInAddresses {
  samples: SampleDataset[];
  bucketUrl: string;
  modelRegistryUrl: string;
}

export interface OfferedFile extends FileStat {
  name: string;
  /** PUTs a slice of the file to the address. */
  sendSlice(url: string, offset: number, length: number): Promise<void>;
}

export interface FolderListing {
  path: string;
  name: string;
  parent: string;
  folders: { name: string; path: string }[];
  fileCount: number;
}
