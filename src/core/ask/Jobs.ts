interface Job {
  controller: AbortController;
  result: Promise<unknown>;
}

/** Stoppable work by key. A second tap joins the job that the first started. */
export class Jobs {
  private readonly active = new Map<string, Job>();

  run<T>(key: string, work: (signal: AbortSignal) => Promise<T>): Promise<T> {
    const started = this.active.get(key);
    if (started) {
      return started.result as Promise<T>;
    }

    const controller = new AbortController();
    const result = work(controller.signal).finally(() =>
      this.active.delete(key),
    );

    this.active.set(key, { controller, result });
    return result;
  }

  /** Resolves once the work has let go. */
  async stop(key: string): Promise<void> {
    const job = this.active.get(key);

    job?.controller.abort();
    await Promise.allSettled([job?.result]);
  }
}
