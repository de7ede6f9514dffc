/** A value that others can read and follow. */
export interface Watchable<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

/** The owner's side of a Watchable. Values are replaced, never mutated. */
export class Watched<T> implements Watchable<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  readonly get = (): T => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: T): void {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach(listener => listener());
    }
  }

  patch(changes: Partial<T>): void {
    this.set({ ...this.value, ...changes });
  }
}
