import {
  WsFrameDecoder,
  WsFrameEncoder,
  WsFrameOpcode,
  WsPingFrame,
  WsPongFrame,
} from '@jsonjoy.com/json-pack/lib/ws';
import { sha1 } from '@noble/hashes/legacy.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import { t } from '../../../i18n';
import type { HttpHead, HttpHeaders } from '../../../ports/Network';
import { onAbort } from '../../common/cancellation';
import { MAX_REQUEST_BYTES } from './readRequest';
import { Refusal } from './replies';
import type { Exchange } from './Server';

/** From RFC 6455. */
const HANDSHAKE_SUFFIX = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';

const PING_EVERY_MS = 30_000;
const NOTHING = Buffer.alloc(0);

interface Frame {
  opcode: WsFrameOpcode;
  isLast: boolean;
  payload: Uint8Array;
  /** With its header. */
  size: number;
}

/** Upgrades a request, then carries text both ways until either end hangs up. */
export class WebSocketLink {
  private readonly encoder = new WsFrameEncoder();
  private unread = NOTHING;
  private message = NOTHING;
  private isResponsive = true;

  constructor(
    private readonly exchange: Exchange,
    private readonly onMessage: (text: string) => void,
  ) {}

  async serve(protocol: string): Promise<void> {
    const { connection, headers } = this.exchange;
    const head = handshake(headers, protocol);

    connection.onData = bytes => this.receive(bytes);
    await connection.writeHead(head);

    const pinging = setInterval(() => this.ping(), PING_EVERY_MS);
    await new Promise<void>(closed => onAbort(connection.signal, closed));
    clearInterval(pinging);
  }

  send(text: string): Promise<void> {
    return this.sendFrame(WsFrameOpcode.TEXT, Buffer.from(text));
  }

  private sendFrame(opcode: WsFrameOpcode, payload: Uint8Array): Promise<void> {
    const { connection } = this.exchange;
    const header = this.encoder.encodeHdr(1, opcode, payload.length, 0);

    return connection
      .write(Buffer.concat([header, payload]))
      .catch(connection.close);
  }

  private ping(): void {
    if (!this.isResponsive) {
      return this.exchange.connection.close();
    }

    this.isResponsive = false;
    void this.sendFrame(WsFrameOpcode.PING, NOTHING);
  }

  private receive(bytes: Buffer): void {
    this.unread = Buffer.concat([this.unread, bytes]);

    try {
      for (let frame; (frame = firstFrame(this.unread));) {
        this.unread = this.unread.slice(frame.size);
        this.handle(frame);
      }
    } catch {
      this.exchange.connection.close();
    }
  }

  private handle({ opcode, isLast, payload }: Frame): void {
    const { connection, admitMessage } = this.exchange;
    if (!admitMessage()) {
      throw new Error('Too many frames');
    }

    if (opcode === WsFrameOpcode.CLOSE) {
      void this.sendFrame(opcode, payload.slice(0, 2)).then(connection.close);
    } else if (opcode === WsFrameOpcode.PING) {
      void this.sendFrame(WsFrameOpcode.PONG, payload);
    } else if (opcode === WsFrameOpcode.PONG) {
      this.isResponsive = true;
    } else {
      checkLength(this.message.length + payload.length);
      this.message = Buffer.concat([this.message, payload]);

      if (isLast) {
        this.onMessage(this.message.toString());
        this.message = NOTHING;
      }
    }
  }
}

function handshake(headers: HttpHeaders, protocol: string): HttpHead {
  const key = headers['sec-websocket-key'];
  if (!key || headers['sec-websocket-version'] !== '13') {
    throw new Refusal(400, t('sharing.refusal.malformed'), {
      'sec-websocket-version': '13',
    });
  }

  const digest = sha1(utf8ToBytes(key + HANDSHAKE_SUFFIX));
  const offered = headers['sec-websocket-protocol']?.split(',') ?? [];

  return {
    status: 101,
    headers: {
      connection: 'Upgrade',
      upgrade: 'websocket',
      'sec-websocket-accept': Buffer.from(digest).toString('base64'),
      ...(offered.some(name => name.trim() === protocol) && {
        'sec-websocket-protocol': protocol,
      }),
    },
  };
}

/** Null until all of it has arrived. Throws at one that breaks the rules. */
function firstFrame(bytes: Uint8Array): Frame | null {
  // A decoder loses its place in a frame that comes in pieces, so each try has its own.
  const decoder = new WsFrameDecoder();
  decoder.push(bytes);

  const header = decoder.readFrameHeader();
  if (!header) {
    return null;
  }
  if (!header.mask) {
    throw new Error('A client must mask its frames');
  }
  checkLength(header.length);

  let payload: Uint8Array;
  if (header instanceof WsPingFrame || header instanceof WsPongFrame) {
    payload = header.data;
  } else if (decoder.reader.size() >= header.length) {
    payload = new Uint8Array(header.length);
    decoder.copyFrameData(header, payload, 0);
  } else {
    return null;
  }

  const size = bytes.length - decoder.reader.size();
  return { opcode: header.opcode, isLast: header.fin === 1, payload, size };
}

/** The decoder reads a length of 2 GB or more as negative. */
function checkLength(length: number): void {
  if (length < 0 || length > MAX_REQUEST_BYTES) {
    throw new Error('The message is too large');
  }
}
