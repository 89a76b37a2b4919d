import {
  getCurrentPriceCents,
  listCommitmentItems,
  sortByPrice,
} from '@/components/commitments/commitmentItems';
import { buildCommitment } from '@/dev/fixtures/builders';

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

describe('sortByPrice', () => {
  it('puts the highest current price first', () => {
    const gym = buildCommitment({ name: 'Gym', amountCents: 20_000 });
    const rent = buildCommitment({ name: 'Rent', amountChanges });

    expect(sortByPrice([gym, rent], '2027-06')).toEqual([rent, gym]);
  });
});

describe('listCommitmentItems', () => {
  const course = buildCommitment({ name: 'Course', endMonth: '2027-01' });
  const rent = buildCommitment({ name: 'Rent' });

  it('lists finished commitments last, under their header', () => {
    expect(listCommitmentItems([course, rent], '2027-02')).toEqual([
      rent,
      'finishedHeader',
      course,
    ]);
  });

  it('keeps a commitment active in its last month', () => {
    expect(listCommitmentItems([course, rent], '2027-01')).toEqual([course, rent]);
  });
});
