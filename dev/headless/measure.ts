export async function timed<T>(
  work: () => T | Promise<T>,
): Promise<{ ms: number; value: T }> {
  const start = performance.now();
  const value = await work();
  return { ms: performance.now() - start, value };
}

/** The most memory that this process has held, engine included. */
export function peakMB(): number {
  return Math.round((process.resourceUsage().maxRSS * 1024) / 1e6);
}
