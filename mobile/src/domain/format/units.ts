export const UNKNOWN_VALUE = 'Unknown';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000 * BYTES_PER_KILOBYTE;

/** Null prints as unknown, and a value that rounds to zero has no minus sign. */
export function formatNumber(value: number | null, fractionDigits = 1, unit = ''): string {
  if (value === null) {
    return UNKNOWN_VALUE;
  }
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(magnitude) !== 0 ? '−' : '';
  return `${sign}${magnitude}${unit}`;
}

export function formatDegrees(value: number | null, fractionDigits = 1): string {
  return formatNumber(value, fractionDigits, '°');
}

export function formatDecibels(value: number | null): string {
  return formatNumber(value, 1, ' dB');
}

export function formatCelsius(value: number | null): string {
  return formatNumber(value, 1, ' °C');
}

export function formatPercent(value: number | null): string {
  return formatNumber(value, 1, '%');
}

export function formatByteSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
    : formatNumber(sizeBytes / BYTES_PER_MEGABYTE, 1, ' MB');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
