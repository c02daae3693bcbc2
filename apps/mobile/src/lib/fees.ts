const BASIS_POINTS_PER_UNIT = 10_000

/** For previews only: the server computes each real fee, by the same formula. */
export function calculateFeeCents(amountCents: number, feeRateBasisPoints: number): number {
  return Math.floor((amountCents * feeRateBasisPoints + BASIS_POINTS_PER_UNIT / 2) / BASIS_POINTS_PER_UNIT)
}

export function formatFeeRate(feeRateBasisPoints: number, locale: string): string {
  const format = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 })
  return format.format(feeRateBasisPoints / BASIS_POINTS_PER_UNIT)
}
