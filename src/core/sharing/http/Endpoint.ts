import pLimit from 'p-limit';
import type {
  Listener,
  ListenerEvents,
  OpenPort,
} from '../../../ports/Listener';
import { Watched } from '../../common/Watched';
import type { Server } from './Server';

/** Always tried first, so that an assistant's settings outlast a restart. */
export const USUAL_PORT = 8470;

interface EndpointState {
  /** Null while nothing listens. */
  port: number | null;
  /** Null while the device is on no local network. */
  address: string | null;
  hasFailed: boolean;
}

const CLOSED: EndpointState = { port: null, address: null, hasFailed: false };

/** The port that the server listens on. */
export class Endpoint {
  readonly state = new Watched(CLOSED);

  private readonly inTurn = pLimit(1);
  private openPort: OpenPort | null = null;
  private isWanted = false;

  constructor(
    private readonly listener: Listener,
    private readonly server: Server,
  ) {}

  open(): Promise<void> {
    this.isWanted = true;
    return this.refresh();
  }

  close(): Promise<void> {
    this.isWanted = false;
    this.server.hangUp();
    return this.refresh();
  }

  /** Lets go of the port, then takes it again if it is wanted. */
  readonly refresh = (): Promise<void> =>
    this.inTurn(async () => {
      await this.openPort?.close();
      this.openPort = null;
      this.state.set(CLOSED);

      if (this.isWanted) {
        await this.listen();
      }
    });

  private async listen(): Promise<void> {
    const events: ListenerEvents = {
      onPeer: socket =>
        this.isWanted ? this.server.accept(socket) : socket.close(),
      onAddress: address => this.state.patch({ address }),
      onLost: this.refresh,
    };

    try {
      this.openPort = await this.listener
        .listen(USUAL_PORT, events)
        .catch(() => this.listener.listen(0, events));
      this.state.patch({ port: this.openPort.port });
    } catch {
      this.state.patch({ hasFailed: true });
    }
  }
}
