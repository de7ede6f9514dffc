import axios, { type AxiosResponse } from 'axios';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { HttpHead, Network } from '../../src/ports/Network';

const client = axios.create({
  maxRedirects: 0,
  validateStatus: null,
  transformRequest: body => body,
});

export const nodeNetwork: Network = {
  // A computer finds out by trying.
  isOnline: async () => true,

  async request({ body, ...request }, signal) {
    const reply = await client.request<string>({
      ...request,
      data: body,
      responseType: 'text',
      signal,
    });

    return { ...headOf(reply), body: reply.data };
  },

  async download({ url, headers, path, onHead }, signal) {
    const reply = await client.get<Readable>(url, {
      headers,
      responseType: 'stream',
      decompress: false,
      signal,
    });
    onHead(headOf(reply));

    const file = createWriteStream(path, { highWaterMark: 4 * 1024 * 1024 });
    await pipeline(reply.data, file);

    return headOf(reply);
  },
};

function headOf({ status, headers }: AxiosResponse): HttpHead {
  const pairs = Object.entries(headers).map(([name, value]) => [
    name,
    String(value),
  ]);
  return { status, headers: Object.fromEntries(pairs) };
}
