import type { ComponentType } from 'react';
import { AnswerScreen } from '../screens/ask/AnswerScreen';
import { AskHomeScreen } from '../screens/ask/AskHomeScreen';
import { AskScreen } from '../screens/ask/AskScreen';
import { ChartScreen } from '../screens/chart/ChartScreen';
import { CloudBucketsScreen } from '../screens/cloud/CloudBucketsScreen';
import { CloudFormScreen } from '../screens/cloud/CloudFormScreen';
import { CloudObjectsScreen } from '../screens/cloud/CloudObjectsScreen';
import { CloudScreen } from '../screens/cloud/CloudScreen';
import { FolderScreen } from '../screens/folder/FolderScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { ImportSettingsScreen } from '../screens/importSettings/ImportSettingsScreen';
import { ImportsScreen } from '../screens/importing/ImportsScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { WebLinkScreen } from '../screens/link/WebLinkScreen';
import { LogOverviewScreen } from '../screens/logs/LogOverviewScreen';
import { ModelSettingsScreen } from '../screens/models/ModelSettingsScreen';
import { PivotScreen } from '../screens/pivot/PivotScreen';
import { SamplesScreen } from '../screens/samples/SamplesScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StorageScreen } from '../screens/settings/StorageScreen';
import { ConnectDeviceScreen } from '../screens/sharing/ConnectDeviceScreen';
import { SharingScreen } from '../screens/sharing/SharingScreen';
import { SheetScreen } from '../screens/sheet/SheetScreen';
import type { Routes } from './routes';

export const SCREENS: Record<
  Exclude<keyof Routes, 'Upgrade'>,
  ComponentType
> = {
  Library: LibraryScreen,
  AskHome: AskHomeScreen,
  Settings: SettingsScreen,
  Folder: FolderScreen,
  Imports: ImportsScreen,
  Samples: SamplesScreen,
  WebLink: WebLinkScreen,
  Cloud: CloudScreen,
  CloudForm: CloudFormScreen,
  CloudBuckets: CloudBucketsScreen,
  CloudObjects: CloudObjectsScreen,
  Sheet: SheetScreen,
  ImportSettings: ImportSettingsScreen,
  LogOverview: LogOverviewScreen,
  Pivot: PivotScreen,
  Chart: ChartScreen,
  Ask: AskScreen,
  Answer: AnswerScreen,
  ModelSettings: ModelSettingsScreen,
  Sharing: SharingScreen,
  ConnectDevice: ConnectDeviceScreen,
  Guide: GuideScreen,
  Storage: StorageScreen,
  Privacy: PrivacyScreen,
  Licences: LicencesScreen,
};
