import fc from 'fast-check';

import { buildCommitment } from '@/dev/fixtures/builders';
import { MAX_AMOUNT_CENTS } from '@/lib/planning/money';
import { addMonths } from '@/lib/planning/month';
import { CATEGORIES, COMMITMENT_TYPES, INTERVALS_MONTHS } from '@/lib/planning/records';
import { isRepeating } from '@/lib/planning/schedule';

export const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });

/** October 2026 through March 2027. */
export const monthArbitrary = fc
  .integer({ min: -3, max: 2 })
  .map((offset) => addMonths('2027-01', offset));

export const commitmentArbitrary = fc
  .record({
    id: fc.noBias(fc.uuid()),
    type: fc.constantFrom(...COMMITMENT_TYPES),
    category: fc.constantFrom(...CATEGORIES),
    amountCents: amountArbitrary,
    amountChanges: fc.array(fc.record({ month: monthArbitrary, amountCents: amountArbitrary }), {
      maxLength: 1,
    }),
    dueDay: fc.integer({ min: 1, max: 31 }),
    startMonth: monthArbitrary,
    shiftOnHoliday: fc.boolean(),
    isAutoPay: fc.boolean(),
    intervalMonths: fc.constantFrom(...INTERVALS_MONTHS),
    monthCount: fc.integer({ min: 2, max: 30 }),
  })
  .map(({ monthCount, intervalMonths, ...fields }) =>
    buildCommitment({
      ...fields,
      ...(fields.type === 'installment' && { installmentCount: monthCount }),
      ...(isRepeating(fields) && {
        intervalMonths,
        endMonth: addMonths(fields.startMonth, monthCount),
      }),
    }),
  );
