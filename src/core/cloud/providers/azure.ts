import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { Buffer } from 'buffer';
import { z } from 'zod';
import type { HttpHeaders, HttpTarget, Network } from '../../../ports/Network';
import type { ObjectStore } from '../../../ports/ObjectStore';
import {
  encodeKey,
  encodeQuery,
  readListing,
  send,
  withQuery,
  type Query,
} from '../requests';
import { group, many } from '../xml';
import type { AzureAccount } from './azureAccount';

const API_VERSION = '2023-11-03';
const PAGE_SIZE = '1000';

// A name that XML cannot hold arrives percent-encoded, with an attribute.
const nameShape = z.union([
  z.string(),
  z
    .object({ '#text': z.string(), '@_Encoded': z.string() })
    .transform(name =>
      name['@_Encoded'] === 'true'
        ? decodeURIComponent(name['#text'])
        : name['#text'],
    ),
]);

const containersShape = z.object({
  EnumerationResults: z.object({
    NextMarker: z.string().optional(),
    Containers: group({ Container: many(z.object({ Name: nameShape })) }),
  }),
});

const blobShape = z.object({
  Name: nameShape,
  Properties: z.object({
    'Content-Length': z.coerce.number(),
    'Last-Modified': z.string(),
  }),
});

const blobsShape = z.object({
  EnumerationResults: z.object({
    NextMarker: z.string().optional(),
    Blobs: group({
      BlobPrefix: many(z.object({ Name: nameShape })),
      Blob: many(blobShape),
    }),
  }),
});

export function createAzureStore(
  network: Network,
  account: AzureAccount,
  container: string,
): ObjectStore {
  function fetchListing(
    path: string,
    query: Query,
    marker: string | null,
    signal: AbortSignal,
  ) {
    const paged = {
      ...query,
      comp: 'list',
      maxresults: PAGE_SIZE,
      ...(marker !== null && { marker }),
    };
    return send(
      network,
      { method: 'GET', ...signed(account, path, paged, {}) },
      signal,
    );
  }

  return {
    async listBuckets(signal) {
      const names: string[] = [];
      let marker: string | null = null;

      do {
        const reply = await fetchListing('/', {}, marker, signal);
        const page = readListing(
          reply,
          containersShape,
          'listBuckets',
        ).EnumerationResults;

        names.push(...page.Containers.Container.map(({ Name }) => Name));
        marker = page.NextMarker || null;
      } while (marker);

      return names;
    },

    async list(prefix, marker, signal) {
      const query = {
        restype: 'container',
        delimiter: '/',
        ...(prefix !== '' && { prefix }),
      };
      const reply = await fetchListing(`/${container}`, query, marker, signal);
      const { Blobs, NextMarker } = readListing(
        reply,
        blobsShape,
      ).EnumerationResults;

      return {
        prefixes: Blobs.BlobPrefix.map(({ Name }) => Name),
        objects: Blobs.Blob.map(({ Name, Properties }) => ({
          key: Name,
          size: Properties['Content-Length'],
          modifiedAt: Date.parse(Properties['Last-Modified']),
        })),
        nextPage: NextMarker || null,
      };
    },

    get: async (key, rangeHeaders) =>
      signed(account, `/${container}/${encodeKey(key)}`, {}, rangeHeaders),
  };
}

/** A GET with the account's SAS, or signed by the Shared Key scheme. */
function signed(
  account: AzureAccount,
  path: string,
  query: Query,
  { range = '' }: HttpHeaders,
): HttpTarget {
  const address = account.endpoint + path;
  const headers = {
    'x-ms-date': new Date().toUTCString(),
    'x-ms-version': API_VERSION,
  };

  if ('sas' in account) {
    return {
      url: withQuery(address, encodeQuery(query), account.sas),
      headers,
    };
  }

  // From Content-Encoding to If-Unmodified-Since, none of which is sent.
  const unsentHeaders = Array<string>(10).fill('');
  const text = [
    'GET',
    ...unsentHeaders,
    range,
    ...canonicalLines(headers),
    `/${account.name}${new URL(address).pathname}`,
    ...canonicalLines(query),
  ].join('\n');

  const digest = hmac(
    sha256,
    Buffer.from(account.key, 'base64'),
    Buffer.from(text),
  );
  const authorization = `SharedKey ${account.name}:${Buffer.from(digest).toString('base64')}`;

  return {
    url: withQuery(address, encodeQuery(query)),
    headers: { ...headers, authorization },
  };
}

function canonicalLines(pairs: Record<string, string>): string[] {
  return Object.keys(pairs)
    .sort()
    .map(name => `${name}:${pairs[name]}`);
}
