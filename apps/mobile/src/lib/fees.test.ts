import { calculateFeeCents, formatFeeRate } from './fees'

test.each([
  [5000, 185],
  [25_000, 923],
])('the fee on %i cents at 369 basis points is %i', (amountCents, expectedFeeCents) => {
  expect(calculateFeeCents(amountCents, 369)).toBe(expectedFeeCents)
})

test('a rate reads as a percentage in the locale', () => {
  expect(formatFeeRate(369, 'pt-BR')).toBe('3,69%')
})
