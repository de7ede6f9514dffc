import {
  pick,
  pickDirectory,
  releaseSecureAccess,
  type BookmarkingResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import NativeDevice from '../../../modules/device/spec/NativeDevice';
import { UserError } from '../../core/common/errors';
import { decodeLeniently } from '../../core/common/webAddress';
import { t } from '../../i18n';
import type { SourceFolder } from '../../ports/Documents';
import type { SourceFile } from '../../ports/Files';
import { unlessDismissed } from './unlessDismissed';

type Picked = BookmarkingResponse & { uri: string };

export async function pickFiles(): Promise<SourceFile[]> {
  // Every type is offered, since logs have names like "access.log.2".
  const picked = await unlessDismissed(
    pick({
      mode: 'open',
      requestLongTermAccess: true,
      allowMultiSelection: true,
    }),
  );

  return Promise.all(picked?.map(describePicked) ?? []);
}

export async function pickFolder(): Promise<SourceFolder | null> {
  const picked = await unlessDismissed(
    pickDirectory({ requestLongTermAccess: true }),
  );
  if (!picked) {
    return null;
  }

  const { uri, name } = await describePicked(picked);
  return { uri, name };
}

export function onOpened(listener: (files: SourceFile[]) => void): () => void {
  async function deliver(): Promise<void> {
    const uris = await NativeDevice.takeOpened();
    if (uris.length > 0) {
      listener(await Promise.all(uris.map(describeOpened)));
    }
  }

  const subscription = NativeDevice.onOpened(deliver);
  void deliver();

  return () => subscription.remove();
}

async function describePicked(picked: Picked): Promise<SourceFile> {
  const uri = lastingUri(picked);
  const file = uri ? await NativeDevice.describe(uri) : null;
  await releaseSecureAccess([picked.uri]);

  if (!file) {
    throw new UserError(
      t('errors.unreadableFile', { name: nameIn(picked.uri) }),
    );
  }
  return file;
}

// No screen awaits this, so a file that cannot be read goes on to fail as an import.
async function describeOpened(uri: string): Promise<SourceFile> {
  const file = await NativeDevice.describe(uri).catch(() => null);
  return file ?? { uri, name: nameIn(uri), size: 0, mtime: 0 };
}

function lastingUri(picked: Picked): string | null {
  if (Platform.OS === 'android') {
    return picked.uri;
  }
  return picked.bookmarkStatus === 'success'
    ? `bookmark:${picked.bookmark}`
    : null;
}

function nameIn(uri: string): string {
  return decodeLeniently(uri).split(/[/:]/).filter(Boolean).pop() ?? uri;
}
