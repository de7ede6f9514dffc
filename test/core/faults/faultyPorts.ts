import type { Ports } from '../../../src/ports';

const WATCHED = ['archives', 'bytes', 'engine', 'files', 'network', 'store'];

const WRITES = /^(appendFile|download|next|writeText|zipFolder)$/;
const OTHER_CHANGES = /^(makeFolder|move|remove|sync)$/;

function takesSpace(method, [first]) {
  return (
    WRITES.test(method) ||
    (method === 'commit' && first.length > 0) ||
    (method === 'query' && first.startsWith('COPY'))
  );
}

/** Passes every call through `around`, those of connections and streams too. */
function intercepted(ports, around): Ports {
  function wrap(port) {
    return new Proxy(port, {
      get: (_, method) =>
        typeof port[method] === 'function'
          ? (...args) => around(method, args, () => call(port, method, args))
          : port[method],
    });
  }

  async function call(port, method, args) {
    const result = await port[method](...args);
    return result?.close ? wrap(result) : result;
  }

  const wrapped = WATCHED.map(name => [name, wrap(ports[name])]);
  return { ...ports, ...Object.fromEntries(wrapped) };
}

/** Strikes at the chosen one of the moments that it counts once it is armed. */
class Fault {
  moments: string[] = [];
  hasStruck = false;
  private chosen = -1;

  strikeAt(moment: number) {
    this.moments = [];
    this.chosen = moment;
  }

  pass(method: string) {
    this.hasStruck ||= this.moments.length === this.chosen;
    this.moments.push(method);
  }
}

/** After the kill no call has any effect or succeeds, so nothing is cleaned up. */
export function withKill(healthy: Ports) {
  const fault = new Fault();
  const underWay = [];

  function checkAlive() {
    if (fault.hasStruck) {
      throw new Error('Killed');
    }
  }

  const ports = intercepted(healthy, async (method, args, call) => {
    if (method === 'close' || method === 'interrupt') {
      return call();
    }
    if (takesSpace(method, args) || OTHER_CHANGES.test(method)) {
      fault.pass(method);
    }

    checkAlive();
    underWay.push(call());
    return underWay.at(-1).finally(checkAlive);
  });

  return { ports, fault, atRest: () => Promise.allSettled(underWay) };
}

/** Once the disk is full, only deleting a sheet's folder makes room. */
export function withFullDisk(healthy: Ports) {
  const fault = new Fault();

  const ports = intercepted(healthy, async (method, args, call) => {
    if (method === 'remove' && /\/sheets\/\w+$/.test(args[0])) {
      fault.hasStruck = false;
    }
    if (takesSpace(method, args)) {
      fault.pass(method);

      if (fault.hasStruck) {
        throw new Error('ENOSPC: no space left on device');
      }
    }

    return fault.hasStruck && method === 'freeBytes' ? 0 : call();
  });

  return { ports, fault };
}

export function refusingNetwork({ seemsOnline = true } = {}) {
  const requests = [];

  async function refuse({ url }): Promise<never> {
    requests.push(url);
    throw new Error('Network request failed');
  }

  const isOnline = async () => seemsOnline;
  return { requests, network: { isOnline, request: refuse, download: refuse } };
}
