import { z } from 'zod';
import type {
  HttpHeaders,
  HttpReply,
  HttpTarget,
  Network,
} from '../../../ports/Network';
import type { ObjectPage, ObjectStore } from '../../../ports/ObjectStore';
import {
  encodeKey,
  encodeQuery,
  readListing,
  send,
  withQuery,
  type Query,
} from '../requests';
import { group, many } from '../xml';

/** What differs between the services that speak S3's XML protocol. */
export interface S3Dialect {
  /** With no trailing slash. An empty bucket stands for the service itself. */
  addressOf(bucket: string): string;
  authorize(address: string, query: Query): Promise<HttpHeaders>;
  /** True when the reply taught it something that makes another try worthwhile. */
  learnFrom?(reply: HttpReply): boolean;
}

const bucketsShape = z.object({
  ListAllMyBucketsResult: group({
    Buckets: group({ Bucket: many(z.object({ Name: z.string() })) }).optional(),
  }),
});

const objectsShape = z.object({
  ListBucketResult: group({
    EncodingType: z.string().optional(),
    NextContinuationToken: z.string().optional(),
    CommonPrefixes: many(z.object({ Prefix: z.string() })),
    Contents: many(
      z.object({
        Key: z.string(),
        Size: z.coerce.number(),
        LastModified: z.string(),
      }),
    ),
  }),
});

export function createS3ProtocolStore(
  network: Network,
  dialect: S3Dialect,
  bucket: string,
): ObjectStore {
  async function signed(address: string, query: Query): Promise<HttpTarget> {
    return {
      url: withQuery(address, encodeQuery(query)),
      headers: await dialect.authorize(address, query),
    };
  }

  async function fetchListing(
    inBucket: string,
    query: Query,
    signal: AbortSignal,
  ): Promise<HttpReply> {
    const ask = async () =>
      send(
        network,
        {
          method: 'GET',
          ...(await signed(dialect.addressOf(inBucket), query)),
        },
        signal,
      );

    const reply = await ask();
    return dialect.learnFrom?.(reply) ? ask() : reply;
  }

  return {
    async listBuckets(signal) {
      const reply = await fetchListing('', {}, signal);
      const { Buckets } = readListing(
        reply,
        bucketsShape,
        'listBuckets',
      ).ListAllMyBucketsResult;

      return Buckets?.Bucket.map(({ Name }) => Name) ?? [];
    },

    async list(prefix, page, signal) {
      const query = {
        'list-type': '2',
        'encoding-type': 'url',
        delimiter: '/',
        prefix,
        ...(page !== null && { 'continuation-token': page }),
      };

      return objectPageOf(await fetchListing(bucket, query, signal));
    },

    get: key => signed(`${dialect.addressOf(bucket)}/${encodeKey(key)}`, {}),
  };
}

function objectPageOf(reply: HttpReply): ObjectPage {
  const listing = readListing(reply, objectsShape).ListBucketResult;

  // Some compatible stores ignore the request to encode names.
  const decode = (name: string) =>
    listing.EncodingType === 'url'
      ? decodeURIComponent(name.replaceAll('+', ' '))
      : name;

  return {
    prefixes: listing.CommonPrefixes.map(({ Prefix }) => decode(Prefix)),
    objects: listing.Contents.map(({ Key, Size, LastModified }) => ({
      key: decode(Key),
      size: Size,
      modifiedAt: Date.parse(LastModified),
    })),
    nextPage: listing.NextContinuationToken || null,
  };
}
