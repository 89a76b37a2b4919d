import { listCommitmentItems, sortByPrice } from '@/components/commitments/commitmentItems';
import { buildCommitment } from '@/dev/fixtures/builders';

const amountChanges = [{ month: '2027-06', amountCents: 30_000 }];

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
