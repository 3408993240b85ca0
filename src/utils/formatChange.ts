/** Returns `amount` to `decimalCount` decimals with its sign: `+1.5`, `−2` or `0`. */
export function formatChange(amount: number, decimalCount = 0): string {
  const magnitude = Number(Math.abs(amount).toFixed(decimalCount));
  if (magnitude === 0) return '0';
  return `${amount > 0 ? '+' : '−'}${magnitude}`;
}
