import type { SourceFile } from '../../../../ports/Files';
import type { KnownFile, LogSource } from '../../../../ports/records/log';
import { t } from '../../../../i18n';
import { UserError } from '../../../common/errors';
import type { ImportTools } from '../../Format';
import type { LogSettings } from '../LogSettings';
import { beginsWith } from './fingerprint';
import { readLogHead } from './nulPadding';

/** A rotation during a scan would put one log's lines down to another. */
export async function checkNotRotated(
  { logs, reads }: LogSettings,
  { folderUri, knownFiles }: Pick<LogSource, 'folderUri' | 'knownFiles'>,
  { files, sources }: ImportTools,
): Promise<void> {
  const same = unchangedPaths(await files.listTree(folderUri), knownFiles);

  for (const { log, range, paddingBytes = 0 } of reads) {
    const { path, name, fingerprint } = logs[log];
    const isStillThere =
      same.has(path) ||
      (await readLogHead(range, paddingBytes, sources).then(
        head => beginsWith(head, fingerprint),
        () => false,
      ));

    if (!isStillThere) {
      throw new UserError(t('logs.rotated', { name }));
    }
  }
}

/** A provider that gives no times cannot vouch for any file. */
export function unchangedPaths(
  files: SourceFile[],
  knownFiles: KnownFile[],
): Set<string> {
  const known = new Map(knownFiles.map(file => [file.path, file]));
  const unchanged = files.filter(({ name, size, mtime }) => {
    const before = known.get(name);
    return mtime !== 0 && mtime === before?.mtime && size === before.size;
  });

  return new Set(unchanged.map(({ name }) => name));
}
