const grouped = new Intl.NumberFormat('en-US');

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** `12,408,113` */
export function formatCount(count: number): string {
  return grouped.format(count);
}

/** `1.4 GB`, where a megabyte is 1,000,000 bytes. */
export function formatSize(bytes: number): string {
  let size = bytes;
  let unit = 0;

  while (size >= 999.5 && unit < SIZE_UNITS.length - 1) {
    size /= 1000;
    unit++;
  }

  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${SIZE_UNITS[unit]}`;
}
