import fc from 'fast-check';

import { buildCommitment, buildOccurrence, buildPlan } from '@/dev/fixtures/builders';
import { splitTotalPrice, sumAmountCents } from '@/lib/planning/money';
import { listMonths } from '@/lib/planning/month';
import { getCategoryTotals, getMonthSummary, projectMonth } from '@/lib/planning/monthSummary';
import { listOccurrences } from '@/lib/planning/projection';
import type { Commitment } from '@/lib/planning/records';
import { getLastMonth } from '@/lib/planning/schedule';

import { commitmentArbitrary, monthArbitrary } from '../../support/arbitraries';

const ALL_MONTHS = listMonths('2026-01', '2063-01');
const installmentCountArbitrary = fc.integer({ min: 2, max: 420 });

function listAllOccurrences(commitment: Commitment) {
  const plan = buildPlan({ commitments: [commitment] });
  return ALL_MONTHS.flatMap((month) => listOccurrences(plan, month));
}

describe('projection', () => {
  it('totals a month to the sum of its rows that are not skipped', () => {
    fc.assert(
      fc.property(
        fc.array(commitmentArbitrary, { minLength: 1 }),
        monthArbitrary,
        (commitments, month) => {
          const plan = buildPlan({
            commitments,
            occurrences: [buildOccurrence(commitments[0], month, { status: 'skipped' })],
          });
          const countedRows = projectMonth(plan, month).occurrences.filter(
            ({ status }) => status !== 'skipped',
          );

          expect(getMonthSummary(plan, month).committedCents).toBe(sumAmountCents(countedRows));
        },
      ),
    );
  });

  it('splits the whole total of a month among its categories', () => {
    fc.assert(
      fc.property(fc.array(commitmentArbitrary), monthArbitrary, (commitments, month) => {
        const plan = buildPlan({ commitments });

        expect(sumAmountCents(getCategoryTotals(plan, month))).toBe(
          getMonthSummary(plan, month).committedCents,
        );
      }),
    );
  });

  it('numbers installments exactly firstInstallmentNo..installmentCount', () => {
    fc.assert(
      fc.property(
        installmentCountArbitrary,
        fc.nat(),
        monthArbitrary,
        (installmentCount, offset, startMonth) => {
          const firstInstallmentNo = 1 + (offset % installmentCount);
          const commitment = buildCommitment({
            type: 'installment',
            installmentCount,
            firstInstallmentNo,
            startMonth,
          });
          const expected = Array.from({ length: installmentCount }, (_, index) => index + 1).slice(
            firstInstallmentNo - 1,
          );

          expect(listAllOccurrences(commitment).map(({ installmentNo }) => installmentNo)).toEqual(
            expected,
          );
        },
      ),
    );
  });

  it('adds the installments of a total price back up to it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 420, max: 999_999_999 }),
        installmentCountArbitrary,
        (totalCents, installmentCount) => {
          const commitment = buildCommitment({
            type: 'installment',
            installmentCount,
            ...splitTotalPrice(totalCents, installmentCount),
          });

          expect(sumAmountCents(listAllOccurrences(commitment))).toBe(totalCents);
        },
      ),
    );
  });

  it('ends in the month that getLastMonth returns', () => {
    fc.assert(
      fc.property(commitmentArbitrary, (commitment) => {
        expect(listAllOccurrences(commitment).at(-1)?.month).toBe(getLastMonth(commitment));
      }),
    );
  });
});
