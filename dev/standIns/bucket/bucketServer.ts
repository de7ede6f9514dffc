import { XMLBuilder } from 'fast-xml-parser';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { parseISO } from 'date-fns';
import { signV4 } from '../../../src/core/cloud/providers/signV4';
import type { SourceFile } from '../../../src/ports/Files';
import { serveOnLoopback, type LoopbackServer } from '../../host/loopback';
import { listTree } from '../../node/files';
import { DEMO_LOGIN } from './demoLogin';

type Reply = [status: number, body: string | Buffer];

const BUCKET = 'demo-exports';
const REGION = 'us-east-1';

const xml = (document: object): string => new XMLBuilder().build(document);

const failure = (status: number, Code: string): Reply => [
  status,
  xml({ Error: { Code, Region: REGION } }),
];

/** A fake S3 bucket that serves the files beside this module. */
export function startBucketServer(): Promise<LoopbackServer> {
  return serveOnLoopback(async (request, response) => {
    const [status, body] = await answer(request).catch(() =>
      failure(400, 'InvalidRequest'),
    );

    response.statusCode = status;
    response.end(body);
  });
}

async function answer({
  headers,
  url: path = '',
}: IncomingMessage): Promise<Reply> {
  const url = new URL(path, `http://${headers.host}`);
  const query = Object.fromEntries(url.searchParams);

  if (!headers.authorization?.includes(`Credential=${DEMO_LOGIN.keyId}/`)) {
    return failure(403, 'InvalidAccessKeyId');
  }

  const signedAt = parseISO(String(headers['x-amz-date']));
  const expected = await signV4(DEMO_LOGIN, REGION, url.href, query, signedAt);
  if (headers.authorization !== expected.authorization) {
    return failure(403, 'SignatureDoesNotMatch');
  }

  const [, bucket, ...key] = decodeURIComponent(url.pathname).split('/');
  if (!bucket) {
    return [
      200,
      xml({
        ListAllMyBucketsResult: { Buckets: { Bucket: { Name: BUCKET } } },
      }),
    ];
  }
  if (bucket !== BUCKET) {
    return failure(404, 'NoSuchBucket');
  }

  const files = await listTree(join(__dirname, 'files'));
  if (key.length === 0) {
    return [200, xml({ ListBucketResult: listing(files, query.prefix) })];
  }

  const file = files.find(({ name }) => name === key.join('/'));
  return file ? [200, await readFile(file.uri)] : failure(404, 'NoSuchKey');
}

function listing(files: SourceFile[], prefix: string) {
  const under = files.filter(({ name }) => name.startsWith(prefix));
  const folderOf = ({ name }: SourceFile) =>
    name.slice(0, name.indexOf('/', prefix.length) + 1);

  return {
    CommonPrefixes: [...new Set(under.map(folderOf))]
      .filter(Boolean)
      .map(Prefix => ({ Prefix })),
    Contents: under
      .filter(file => !folderOf(file))
      .map(({ name, size, mtime }) => ({
        Key: name,
        Size: size,
        LastModified: new Date(mtime).toISOString(),
      })),
  };
}
