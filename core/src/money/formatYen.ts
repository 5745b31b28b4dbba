const integerFormat = new Intl.NumberFormat('en-US');

/** Formats 12000 as `12,000`. */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats 12000 as `¥12,000` and -216 as `-¥216`. */
export function formatYen(amount: number): string {
  return `${amount < 0 ? '-' : ''}¥${formatInteger(Math.abs(amount))}`;
}
