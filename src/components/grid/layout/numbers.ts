export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(value, most));
}

/** The whole numbers from `start` up to, but without, `end`. */
export function sequence(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, step) => start + step);
}
