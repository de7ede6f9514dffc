import { mapChildren } from '../bridge/mapChildren';

interface Closable {
  close(): Promise<void>;
}

/**
 * Everything that a page has opened through its ports. Closing the page is the
 * browser's kill, after which the host must let go as a phone's system would.
 */
export class Lease {
  private readonly open = new Set<Closable>();
  private readonly calls = new Set<Promise<unknown>>();

  /** The same value, with whatever its functions open kept on record. */
  readonly watch = <T>(value: T): T => {
    if (Array.isArray(value)) {
      return value;
    }
    if (isClosable(value)) {
      this.open.add(value);
    }

    return mapChildren(value, child => {
      if (typeof child !== 'function') {
        return this.watch(child);
      }

      return (...args: unknown[]) => {
        if (isClosable(value) && child === value.close) {
          this.open.delete(value);
        }
        return this.follow(Promise.resolve(child.apply(value, args)));
      };
    }) as T;
  };

  async end(): Promise<void> {
    // A call still under way may open something more.
    do {
      for (const resource of [...this.open].reverse()) {
        this.open.delete(resource);
        await Promise.allSettled([resource.close()]);
      }
      await Promise.allSettled(this.calls);
    } while (this.open.size > 0);
  }

  private follow(call: Promise<unknown>): Promise<unknown> {
    const result = call.then(this.watch);
    this.calls.add(result);
    return result.finally(() => this.calls.delete(result));
  }
}

function isClosable(value: unknown): value is Closable {
  return typeof (value as Partial<Closable> | null)?.close === 'function';
}
