import type { Spec } from '../../../modules/engine/spec/NativeEngine';

/** What host/main.cpp gives the script that it runs. */
interface Host {
  engine: Spec;
  now(): number;
  after(delayMs: number, callback: () => void): void;
  send(message: ArrayBufferLike): void;
  onMessage(message: ArrayBuffer): void;
}

export const { host } = globalThis as unknown as { host: Host };
