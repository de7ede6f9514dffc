import { Buffer } from 'buffer';
import { z } from 'zod';
import { t } from '../../i18n';
import type { Files } from '../../ports/Files';
import type { HttpTarget } from '../../ports/Network';
import { UserError } from '../common/errors';
import { readText } from '../common/readText';
import {
  decodeLeniently,
  nameInAddress,
  parseTypedAddress,
  withoutQuery,
} from '../common/webAddress';
import type { RemoteFile } from './Remote';

// Judged by content, since many servers call every file text/html.
const WEB_PAGE =
  /^\s*(<[?!][^>]*>\s*)*<(!doctype html|html|head|body|meta|script)\b/i;
const PAGE_HEAD_BYTES = 4096;

/** Links that people copy show a page about the file. These lead to the file. */
const SHARE_LINKS: [RegExp, string][] = [
  [
    /^https:\/\/github\.com\/([^/]+\/[^/]+)\/blob\/([^?#]+).*/,
    'https://github.com/$1/raw/$2',
  ],
  [/^(https:\/\/www\.dropbox\.com\/.*[?&])dl=0/, '$1dl=1'],
  [
    /^(https:\/\/docs\.google\.com\/spreadsheets\/d\/[\w-]+)\/(edit|view).*/,
    '$1/export?format=xlsx',
  ],
  [
    /^https:\/\/drive\.google\.com\/file\/d\/([\w-]+).*/,
    'https://drive.usercontent.google.com/download?id=$1&export=download&confirm=t',
  ],
];

export const linkSchema = z.object({
  link: z
    .string()
    .trim()
    .min(1, t('downloads.link.empty'))
    .transform(typed => parseTypedAddress(typed)?.href)
    .pipe(z.string(t('downloads.link.invalid'))),
});

/** `link` has passed `linkSchema`. */
export function linkedFile(files: Files, link: string): RemoteFile {
  const direct = SHARE_LINKS.reduce(
    (address, [page, file]) => address.replace(page, file),
    link,
  );
  const target = targetOf(new URL(direct));

  return {
    id: target.url,
    name: nameInAddress(target.url),
    size: null,
    nameFromReply: true,
    origin: { type: 'url', uri: withoutQuery(new URL(link)) },
    target: async () => target,

    async inspect({ uri }) {
      if (WEB_PAGE.test(await readText(files, uri, PAGE_HEAD_BYTES))) {
        throw new UserError(t('downloads.webPage'));
      }
    },
  };
}

/** A login in the address moves to a header, which a redirect elsewhere drops. */
function targetOf({
  origin,
  pathname,
  search,
  username,
  password,
}: URL): HttpTarget {
  const login = Buffer.from(decodeLeniently(`${username}:${password}`));

  return {
    url: origin + pathname + search,
    headers: username
      ? { authorization: `Basic ${login.toString('base64')}` }
      : {},
  };
}
