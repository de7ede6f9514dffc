import { Buffer } from 'buffer';
import { t } from '../../../i18n';
import type { PeerSocket } from '../../../ports/Listener';
import type { HttpHead, HttpReply } from '../../../ports/Network';
import { runWithTimeout } from '../../common/runWithTimeout';

const STALLED_MS = 30_000;

const STANDARD_HEADERS = {
  connection: 'close',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

/** A peer's socket, which carries one request and its reply. */
export class Connection {
  private readonly closing = new AbortController();

  /** Aborts when either end hangs up. */
  readonly signal = this.closing.signal;
  readonly address: string;

  /** Whoever is reading at the moment. */
  onData: (bytes: Buffer) => void = () => {};

  hasWritten = false;

  constructor(private readonly socket: PeerSocket) {
    this.address = socket.remoteAddress;
    socket.read(this.receive, this.close).catch(this.close);
  }

  write(bytes: Uint8Array | string): Promise<void> {
    this.hasWritten = true;

    return runWithTimeout(
      { ms: STALLED_MS, message: t('errors.offline'), signal: this.signal },
      () =>
        this.socket.write(
          typeof bytes === 'string' ? Buffer.from(bytes) : bytes,
        ),
    );
  }

  /** For a reply whose body follows in pieces. */
  writeHead(head: HttpHead): Promise<void> {
    return this.write(headText(head));
  }

  reply({ status, headers, body }: HttpReply): Promise<void> {
    const length = { 'content-length': String(Buffer.byteLength(body)) };
    return this.write(
      headText({ status, headers: { ...headers, ...length } }) + body,
    );
  }

  readonly close = (): void => {
    if (!this.signal.aborted) {
      this.closing.abort();
      void this.socket.close();
    }
  };

  private readonly receive = (bytes: Uint8Array): void => {
    if (!this.signal.aborted) {
      this.onData(Buffer.from(bytes));
    }
  };
}

function headText({ status, headers }: HttpHead): string {
  const lines = Object.entries({ ...STANDARD_HEADERS, ...headers }).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );

  // The reason phrase is optional, but the space before it is not.
  return `HTTP/1.1 ${status} \r\n${lines.join('')}\r\n`;
}
