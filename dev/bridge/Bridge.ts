import { decode, encode } from '@msgpack/msgpack';
import { onAbort } from '../../src/core/common/cancellation';
import { rawMessage, UserError } from '../../src/core/common/errors';
import { mapChildren } from './mapChildren';

type Callable = (...args: unknown[]) => unknown;

type Message =
  | { call: number; id: number; args: unknown }
  | { reply: number; value: unknown }
  | { reply: number; error: string; forUser: boolean }
  | { release: number };

interface Pending {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

const ROOT_FUNCTION = 0;

/**
 * One end of a link that carries ports between the page and the host. Plain
 * data and bytes are copied; functions and abort signals work from afar. So a
 * Node adapter serves the browser too, with no second adapter to keep in step.
 */
export class Bridge {
  private readonly functions = new Map<number, Callable>();
  private readonly pending = new Map<number, Pending>();
  private readonly unused = new FinalizationRegistry<number>(release =>
    this.post({ release }),
  );
  private readonly link = new AbortController();
  private nextId = ROOT_FUNCTION + 1;

  constructor(
    private readonly send: (bytes: Uint8Array) => void,
    root?: Callable,
  ) {
    if (root) {
      this.functions.set(ROOT_FUNCTION, root);
    }
  }

  /** What the other end's root function gives. */
  remoteRoot<T>(): Promise<T> {
    return this.call(ROOT_FUNCTION, []) as Promise<T>;
  }

  async receive(bytes: Uint8Array): Promise<void> {
    const message = decode(bytes) as Message;

    if ('release' in message) {
      this.functions.delete(message.release);
    } else if ('call' in message) {
      await this.answer(message.id, message.call, message.args);
    } else {
      const pending = this.pending.get(message.reply);
      this.pending.delete(message.reply);

      if ('error' in message) {
        const Failure = message.forUser ? UserError : Error;
        pending?.reject(new Failure(message.error));
      } else {
        pending?.resolve(this.unpack(message.value));
      }
    }
  }

  /** Fails the calls that await the other end, and aborts the work it began. */
  disconnect(): void {
    this.link.abort();
    this.pending.forEach(({ reject }) => reject(new Error('Disconnected')));
  }

  private async answer(
    reply: number,
    call: number,
    args: unknown,
  ): Promise<void> {
    try {
      const value = await this.functions.get(call)?.(
        ...(this.unpack(args) as unknown[]),
      );
      this.post({ reply, value: this.pack(value) });
    } catch (error) {
      this.post({
        reply,
        error: rawMessage(error),
        forUser: error instanceof UserError,
      });
    }
  }

  private call(call: number, args: unknown[]): Promise<unknown> {
    const reply = new Promise((resolve, reject) => {
      this.link.signal.throwIfAborted();

      const id = this.nextId++;
      this.pending.set(id, { resolve, reject });
      this.post({ call, id, args: this.pack(args) });
    });

    // Listeners are called without being awaited.
    reply.catch(() => {});
    return reply;
  }

  private post(message: Message): void {
    this.send(encode(message));
  }

  private readonly pack = (value: unknown): unknown => {
    if (value === undefined) {
      return { $undefined: true };
    }
    if (typeof value === 'function') {
      this.functions.set(this.nextId, value as Callable);
      return { $function: this.nextId++ };
    }
    if (value instanceof AbortSignal) {
      const follow = (abort: () => void) => {
        onAbort(value, () => abort());
      };
      return { $signal: this.pack(follow) };
    }
    return mapChildren(value, this.pack);
  };

  private readonly unpack = (value: unknown): unknown => {
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    if ('$undefined' in value) {
      return undefined;
    }
    if ('$function' in value) {
      const id = Number(value.$function);
      const remote = (...args: unknown[]) => this.call(id, args);
      this.unused.register(remote, id);
      return remote;
    }
    if ('$signal' in value) {
      const controller = new AbortController();
      (this.unpack(value.$signal) as Callable)(() => controller.abort());
      return AbortSignal.any([controller.signal, this.link.signal]);
    }
    return mapChildren(value, this.unpack);
  };
}
