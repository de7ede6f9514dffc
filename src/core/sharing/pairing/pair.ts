import { z } from 'zod';
import type { HttpReply } from '../../../ports/Network';
import { userMessage } from '../../common/errors';
import { readJson } from '../../common/readJson';
import type { Pairing } from '../copies/wire';
import { jsonReply, Refusal } from '../http/replies';
import type { Exchange } from '../http/Server';
import type { ServingDeps } from '../SharingDeps';
import { formPage, pairedPage } from './pages';
import { pairingSchema } from './rules';

/** From the pairing page, in a browser. */
export async function pairByForm(
  deps: ServingDeps,
  exchange: Exchange,
): Promise<HttpReply> {
  const form = new URLSearchParams(exchange.body);
  const fields = { code: form.get('code'), name: form.get('name') ?? '' };

  try {
    return pairedPage(exchange.origin, await pair(deps, exchange, fields));
  } catch (error) {
    return { ...formPage(fields.name, userMessage(error)), status: 403 };
  }
}

/** From another Longsheet, or a script. */
export async function pairByJson(
  deps: ServingDeps,
  exchange: Exchange,
): Promise<HttpReply> {
  const fields = readJson(exchange.body, z.unknown());

  return jsonReply({
    token: await pair(deps, exchange, fields),
    deviceName: deps.ports.device.name,
  } satisfies Pairing);
}

async function pair(
  { session }: ServingDeps,
  { connection }: Exchange,
  fields: unknown,
): Promise<string> {
  const { data, error } = pairingSchema.safeParse(fields);
  if (error) {
    throw new Refusal(400, error.issues[0].message);
  }

  return session.pair(data.code, data.name, connection.address);
}
