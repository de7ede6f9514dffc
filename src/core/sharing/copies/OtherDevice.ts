import { z } from 'zod';
import { t } from '../../../i18n';
import type {
  HttpReply,
  HttpRequest,
  HttpTarget,
} from '../../../ports/Network';
import { UserError } from '../../common/errors';
import { readJson } from '../../common/readJson';
import { Watched } from '../../common/Watched';
import { runWithTimeout } from '../../common/runWithTimeout';
import { inputForText } from '../../editing/typedInput';
import type { ImportOutcome } from '../../importing/Importer';
import type { StartedImport } from '../../remote/Remote';
import type { SharingDeps } from '../SharingDeps';
import type { ConnectForm } from './connectForm';
import { markFileColumn } from './markFileColumn';
import {
  listingShape,
  offerShape,
  pairingShape,
  refusalShape,
  type Offer,
  type SharedSheet,
} from './wire';

const KEYCHAIN_KEY = 'sharing.otherDevice';

const REPLY_MS = 10_000;

// The owner has to approve, and then the whole sheet is written out.
const OFFER_MS = 15 * 60 * 1000;

const linkShape = pairingShape.extend({ address: z.string() });

export type DeviceLink = z.infer<typeof linkShape>;

/** The other device no longer knows this one. */
export class Unpaired extends UserError {
  constructor() {
    super(t('sharing.connect.unpaired'));
  }
}

/** The other device answered, and said no. */
export class Refused extends UserError {}

/** This device as the peer of another Longsheet. */
export class OtherDevice {
  readonly link = new Watched<DeviceLink | null>(null);

  constructor(private readonly deps: SharingDeps) {}

  /** Takes up the pairing that an earlier run of the app made. */
  readonly recall = async (): Promise<void> => {
    const stored = await this.deps.ports.keychain.getItem(KEYCHAIN_KEY);
    this.link.set(readJson(stored ?? '', linkShape) ?? null);
  };

  async connect({ address, code }: ConnectForm): Promise<void> {
    const { device, keychain } = this.deps.ports;

    const pairing = await this.call(pairingShape, {
      method: 'POST',
      url: `${address}/pair`,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ code, name: device.name }),
    });

    const link = { ...pairing, address };
    await keychain.setItem(KEYCHAIN_KEY, JSON.stringify(link));
    this.link.set(link);
  }

  async disconnect(): Promise<void> {
    this.letGo(this.target('/pair'));

    await this.deps.ports.keychain.removeItem(KEYCHAIN_KEY);
    this.link.set(null);
  }

  readonly list = async (signal?: AbortSignal): Promise<SharedSheet[]> => {
    const request = { ...this.target('/sheets'), method: 'GET' } as const;
    return (await this.call(listingShape, request, signal)).sheets;
  };

  /** Resolves once the sheet's owner has approved. */
  async askFor({ id }: SharedSheet, signal?: AbortSignal): Promise<Offer> {
    const target = this.target(`/sheets/${id}/copy`);
    return this.call(
      offerShape,
      { ...target, method: 'POST' },
      signal,
      OFFER_MS,
    );
  }

  /** Gives the import once the copy is downloaded, or null when given up. */
  async import(offer: Offer): Promise<StartedImport | null> {
    const target = this.target(`/copies/${offer.id}`);

    const started = await this.deps.remote.import(
      {
        id: target.url,
        name: `${offer.name.replaceAll('/', '-')}.parquet`,
        size: offer.size,
        origin: { type: 'url', uri: new URL(target.url).origin },
        target: async () => target,
        explain,
      },
      async () => null,
    );
    this.letGo(target);

    return (
      started && {
        ...started,
        finished: started.finished.then(outcome =>
          this.completeCopy(outcome, offer),
        ),
      }
    );
  }

  /** Adds the parts of the offer that its Parquet file does not hold. */
  private async completeCopy(
    outcome: ImportOutcome,
    { margin, fileColumn }: Offer,
  ) {
    if (outcome.status !== 'done') {
      return outcome;
    }

    const [sheetId] = outcome.sheetIds;
    if (fileColumn !== undefined) {
      await markFileColumn(this.deps, sheetId, fileColumn);
    }

    const cells = margin.map(({ text, ...cell }) => ({
      ...cell,
      input: inputForText(text),
    }));
    if (cells.length > 0) {
      await this.deps.editor.setCells(sheetId, cells);
    }
    return outcome;
  }

  /** A courtesy: nothing here depends on the other device hearing it. */
  private letGo(target: HttpTarget): void {
    this.send({ ...target, method: 'DELETE' }).catch(() => {});
  }

  private target(path: string): HttpTarget {
    const link = this.link.get();
    if (!link) {
      throw new Unpaired();
    }

    const headers = { authorization: `Bearer ${link.token}` };
    return { url: link.address + path, headers };
  }

  private async call<T>(
    shape: z.ZodType<T>,
    request: HttpRequest,
    signal?: AbortSignal,
    ms?: number,
  ): Promise<T> {
    const reply = await this.send(request, signal, ms);

    const value = reply.status === 200 && readJson(reply.body, shape);
    if (!value) {
      throw explain(reply);
    }
    return value;
  }

  private send(request: HttpRequest, signal?: AbortSignal, ms = REPLY_MS) {
    const message = t('sharing.connect.unreachable');

    return runWithTimeout({ ms, message, signal }, inTime =>
      this.deps.ports.network.request(request, inTime).catch(() => {
        throw new UserError(message);
      }),
    );
  }
}

function explain({ status, body }: HttpReply): UserError {
  const refusal = readJson(body, refusalShape);
  if (!refusal) {
    return new UserError(t('sharing.connect.notLongsheet'));
  }

  return status === 401 ? new Unpaired() : new Refused(refusal.error);
}
