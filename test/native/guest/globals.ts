// JavaScriptCore has only the language. These are what React Native adds.
import {
  AbortController,
  AbortSignal,
} from 'abort-controller/dist/abort-controller';
import { Buffer } from 'buffer';
import { host } from './host';

const timers = new Set<number>();
let lastTimer = 0;

function startTimer(callback: () => void, delayMs = 0, repeats = false) {
  const id = ++lastTimer;

  function fire() {
    if (timers.delete(id)) {
      if (repeats) {
        schedule();
      }
      callback();
    }
  }

  function schedule() {
    timers.add(id);
    host.after(delayMs, fire);
  }

  schedule();
  return id;
}

function getRandomValues(bytes: Uint8Array) {
  bytes.set(bytes.map(() => Math.random() * 256));
  return bytes;
}

class TextEncoder {
  encode = (text: string) => Buffer.from(text);

  encodeInto = (text: string, into: Uint8Array) => into.set(this.encode(text));
}

Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  TextEncoder,
  clearInterval: (id: number) => timers.delete(id),
  clearTimeout: (id: number) => timers.delete(id),
  crypto: { getRandomValues },
  global: globalThis,
  performance: { now: host.now },
  queueMicrotask: (callback: () => void) => Promise.resolve().then(callback),
  self: globalThis,
  setInterval: (callback: () => void, ms: number) =>
    startTimer(callback, ms, true),
  setTimeout: (callback: () => void, ms: number) => startTimer(callback, ms),
  window: globalThis,
});

// A phone lacks these two. They are here for the bridge to Node alone.
class TextDecoder {
  decode = (bytes: Uint8Array) => Buffer.from(bytes).toString();
}
Object.assign(globalThis, { TextDecoder });
Object.assign(AbortSignal.prototype, { throwIfAborted() {} });
