import { buildCommitment } from '@/dev/fixtures/builders';
import { getCurrentPriceCents } from '@/lib/planning/commitmentPrice';

const amountChanges = [{ month: '2027-06', amountCents: 30_000 }];

describe('getCurrentPriceCents', () => {
  it('ignores a price change that has not taken effect', () => {
    expect(getCurrentPriceCents(buildCommitment({ amountChanges }), '2027-05')).toBe(10_000);
  });

  it('applies a price change from its month', () => {
    expect(getCurrentPriceCents(buildCommitment({ amountChanges }), '2027-06')).toBe(30_000);
  });

  it('returns the price of the next occurrence between two yearly ones', () => {
    const commitment = buildCommitment({ amountChanges, intervalMonths: 12 });

    expect(getCurrentPriceCents(commitment, '2027-02')).toBe(30_000);
  });

  it('returns the last price of a finished commitment', () => {
    const commitment = buildCommitment({ amountChanges, endMonth: '2027-03' });

    expect(getCurrentPriceCents(commitment, '2027-08')).toBe(10_000);
  });
});
