const AMOUNT_PATTERN = /^£?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

/** "55.00", for an input. */
export function formatAmount(amountPence: number): string {
  return (amountPence / 100).toFixed(2);
}

/** £1,055.00 */
export function formatExactMoney(amountPence: number): string {
  const amount = formatAmount(Math.abs(amountPence)).replace(
    /\B(?=(\d{3})+\.)/g,
    ',',
  );
  return `${amountPence < 0 ? '−' : ''}£${amount}`;
}

/** "£55" or "£64.35" */
export function formatMoney(amountPence: number): string {
  return formatExactMoney(amountPence).replace(/\.00$/, '');
}

/** Parses pounds as typed into pence, without floating point. Returns null if it is no amount. */
export function parseAmount(text: string): number | null {
  const [, pounds = '', pence = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (!pounds && !pence) {
    return null;
  }
  return (
    Number(pounds.replaceAll(',', '')) * 100 + Number(pence.padEnd(2, '0'))
  );
}
