import type { Paths } from '../../common/Paths';

const DATA_FOLDER = 'longsheet-data:';

/** A form of `uri` that still holds after the data folder has moved. */
export function lastingUri(uri: string, { root }: Paths): string {
  return uri.startsWith(`${root}/`)
    ? DATA_FOLDER + uri.slice(root.length)
    : uri;
}

export function currentUri(uri: string, { root }: Paths): string {
  return uri.startsWith(DATA_FOLDER)
    ? root + uri.slice(DATA_FOLDER.length)
    : uri;
}
