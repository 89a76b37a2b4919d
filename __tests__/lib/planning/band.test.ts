import { getBand, getCommittedPercent } from '@/lib/planning/band';

describe('getCommittedPercent', () => {
  it.each([
    [57_000, 57],
    [49_999, 49],
    [100_400, 100],
    [110_000, 110],
  ])('rounds %d of 100000 cents down to %d', (committedCents, expected) => {
    expect(getCommittedPercent(committedCents, 100_000)).toBe(expected);
  });
});

describe('getBand', () => {
  it.each([
    [49, 'green'],
    [50, 'yellow'],
    [74, 'yellow'],
    [75, 'coral'],
    [100, 'coral'],
    [101, 'red'],
  ])('puts %d percent in the %s band', (percent, expected) => {
    expect(getBand(percent)).toBe(expected);
  });
});
