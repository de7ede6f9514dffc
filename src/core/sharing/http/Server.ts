import { LRUCache } from 'lru-cache';
import { t } from '../../../i18n';
import type { PeerSocket } from '../../../ports/Listener';
import type { HttpReply } from '../../../ports/Network';
import { onAbort } from '../../common/cancellation';
import { Connection } from './Connection';
import { isLocalAddress, ownOrigin } from './localNetwork';
import { readRequest, type Request } from './readRequest';
import { failureReply, Refusal } from './replies';

const MAX_CONNECTIONS = 48;
const MAX_CONNECTIONS_PER_ADDRESS = 16;
const MAX_REQUESTS_PER_SPELL = 200;
const SPELL_SECONDS = 10;

export interface Exchange extends Request {
  /** How the peer reached this device, such as `http://192.168.1.20:8470`. */
  origin: string;
  connection: Connection;
  /** Counts one more message on this connection. False when there are too many. */
  admitMessage(): boolean;
}

/** Gives nothing when it has written the reply itself. May throw a Refusal. */
export type Handler<E = Exchange> = (exchange: E) => Promise<HttpReply | void>;

/** Speaks HTTP to local peers, within limits of number, size and time. */
export class Server {
  private readonly connections = new Set<Connection>();

  private readonly recentRequests = new LRUCache<string, number>({
    max: 256,
    ttl: SPELL_SECONDS * 1000,
    noUpdateTTL: true,
  });

  constructor(private readonly handle: Handler) {}

  readonly accept = (socket: PeerSocket): void => {
    const { remoteAddress } = socket;
    if (!isLocalAddress(remoteAddress) || !this.hasRoomFor(remoteAddress)) {
      void socket.close();
      return;
    }

    const connection = new Connection(socket);
    this.connections.add(connection);
    onAbort(connection.signal, () => this.connections.delete(connection));

    this.serve(connection).then(connection.close, connection.close);
  };

  hangUp(): void {
    this.connections.forEach(connection => connection.close());
  }

  private async serve(connection: Connection): Promise<void> {
    // A failure in the middle of a reply can only be told by hanging up.
    const reply = await this.answer(connection).catch(error =>
      connection.hasWritten ? undefined : failureReply(error),
    );

    if (reply) {
      await connection.reply(reply);
    }
  }

  private async answer(connection: Connection): Promise<HttpReply | void> {
    const admitMessage = () => this.admit(connection.address);
    if (!admitMessage()) {
      throw new Refusal(429, t('sharing.refusal.tooMany'), {
        'retry-after': String(SPELL_SECONDS),
      });
    }

    const request = await readRequest(connection);
    const origin = ownOrigin(request.headers);
    if (!origin) {
      throw new Refusal(403, t('sharing.refusal.foreign'));
    }

    return this.handle({ ...request, origin, connection, admitMessage });
  }

  private hasRoomFor(address: string): boolean {
    const own = [...this.connections].filter(open => open.address === address);

    return (
      this.connections.size < MAX_CONNECTIONS &&
      own.length < MAX_CONNECTIONS_PER_ADDRESS
    );
  }

  private admit(address: string): boolean {
    const count = (this.recentRequests.get(address) ?? 0) + 1;
    this.recentRequests.set(address, count);

    return count <= MAX_REQUESTS_PER_SPELL;
  }
}
