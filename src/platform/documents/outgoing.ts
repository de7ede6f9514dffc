import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { OutgoingFile } from '../../ports/Documents';
import { phoneFiles } from '../files';
import { unlessDismissed } from './unlessDismissed';

const COPIES = `${BlobUtil.fs.dirs.CacheDir}/outgoing`;

export async function save(file: OutgoingFile): Promise<boolean> {
  // iOS takes the name from the path.
  const path = Platform.OS === 'ios' ? await namedCopy(file) : file.path;

  const saved = await unlessDismissed(
    saveDocuments({
      sourceUris: [fileUrl(path)],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    }),
  );

  if (saved?.[0].error) {
    throw new Error(saved[0].error);
  }
  return saved !== null;
}

export async function share(file: OutgoingFile): Promise<boolean> {
  const { success } = await Share.open({
    url: fileUrl(await namedCopy(file)),
    type: file.mimeType,
    failOnCancel: false,
  });

  return success;
}

/** Not at once: an Android app reads its file after the share sheet has closed. */
export function removeSentCopy(): Promise<void> {
  return phoneFiles.remove(COPIES);
}

/** On iOS a copy takes no time or space. */
async function namedCopy({ path, name }: OutgoingFile): Promise<string> {
  const copy = `${COPIES}/${name.replace(/\//g, '-')}`;

  await removeSentCopy();
  await phoneFiles.makeFolder(COPIES);
  await BlobUtil.fs.cp(path, copy);

  return copy;
}

function fileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
