import type { ChartSource } from '../core/charts/ChartSource';
import type { CloudProvider } from '../ports/records/cloud';
import type { PivotLayout } from '../ports/records/pivot';
import type { Filter } from '../ports/records/view';
import type { SampleId } from '../ports/SampleDataset';

/** Where imports started from a screen will go. */
type Destination = { folderId: string | null };

/** Every stack has every detail screen, so any tab can open any of them. */
export type Routes = {
  Library: undefined;
  AskHome: undefined;
  Settings: undefined;

  Folder: { folderId: string };
  Imports: undefined;
  Samples: Destination & { selected?: SampleId };
  WebLink: Destination;
  Cloud: Destination;
  CloudForm: Destination & {
    provider: CloudProvider;
    connectionId?: string;
    refusal?: string;
  };
  CloudBuckets: Destination & { connectionId: string };
  CloudObjects: Destination & { connectionId: string; bucket: string };

  /** With `filters`, the sheet opens on them and its saved view is left alone. */
  Sheet: { sheetId: string; filters?: Filter[] };
  ImportSettings: { sheetId: string };
  LogOverview: { sheetId: string; filters: Filter[] };
  Pivot: { sheetId: string; filters: Filter[]; layout?: PivotLayout };
  Chart: { title: string; source: ChartSource };

  Ask: { sheetId: string } | { folderId: string } | { requestId: string };
  Answer: { requestId: string };
  ModelSettings: undefined;

  Sharing: undefined;
  ConnectDevice: undefined;

  Upgrade: undefined;
  Guide: undefined;
  Storage: undefined;
  Privacy: undefined;
  Licences: undefined;
};

/** Upgrade stands above the tabs, so whatever waits for it stays in place. */
export type RootRoutes = { Tabs: undefined; Upgrade: undefined };
