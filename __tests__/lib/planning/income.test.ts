import { buildProfile } from '@/dev/fixtures/builders';
import {
  getIncomeCents,
  getRegularIncomePeriod,
  listIncomeEntries,
  removeIncomeEntry,
  setIncomeEntry,
  setRegularIncome,
} from '@/lib/planning/income';

const PROFILE = buildProfile({
  monthlyIncomeCents: 650_000,
  incomeChanges: [
    { month: '2027-09', amountCents: 800_000 },
    { month: '2027-03', amountCents: 700_000 },
  ],
  incomeOverrides: [{ month: '2027-09', amountCents: 1_300_000 }],
});

describe('getIncomeCents', () => {
  it.each([
    ['the base income before any change', '2027-02', 650_000],
    ['a change from its own month', '2027-03', 700_000],
    ['an override over a change of the same month', '2027-09', 1_300_000],
    ['the latest change after an override', '2027-10', 800_000],
  ])('takes %s', (_, month, expectedCents) => {
    expect(getIncomeCents(PROFILE, month)).toBe(expectedCents);
  });

  it.each(['incomeChanges', 'incomeOverrides'])('counts zero in %s as no income', (field) => {
    const profile = { ...PROFILE, [field]: [{ month: '2027-01', amountCents: 0 }] };

    expect(getIncomeCents(profile, '2027-01')).toBeNull();
  });
});

describe('getRegularIncomePeriod', () => {
  it.each([
    ['2027-01', null, '2027-02'],
    ['2027-03', '2027-03', '2027-08'],
    ['2028-01', '2027-09', null],
  ])('puts %s in the period from %s to %s', (month, firstMonth, lastMonth) => {
    expect(getRegularIncomePeriod(PROFILE, month)).toEqual({ firstMonth, lastMonth });
  });
});

describe('setRegularIncome', () => {
  it('edits only the base income before any change', () => {
    expect(setRegularIncome(PROFILE, '2027-02', 660_000)).toEqual({
      ...PROFILE,
      monthlyIncomeCents: 660_000,
    });
  });

  it('edits only the change that is in force', () => {
    expect(setRegularIncome(PROFILE, '2027-05', 710_000)).toEqual({
      ...PROFILE,
      incomeChanges: [
        { month: '2027-03', amountCents: 710_000 },
        { month: '2027-09', amountCents: 800_000 },
      ],
    });
  });

  it('stores a base income of zero as null', () => {
    expect(setRegularIncome(PROFILE, '2027-01', 0).monthlyIncomeCents).toBeNull();
  });
});

describe('listIncomeEntries', () => {
  it('lists the entries in month order', () => {
    expect(listIncomeEntries(PROFILE)).toEqual([
      { kind: 'base', month: '2027-02', amountCents: 650_000 },
      { kind: 'change', month: '2027-03', amountCents: 700_000 },
      { kind: 'change', month: '2027-09', amountCents: 800_000 },
      { kind: 'override', month: '2027-09', amountCents: 1_300_000 },
    ]);
  });

  it('omits a base income that no change ends', () => {
    expect(listIncomeEntries(buildProfile({ monthlyIncomeCents: 650_000 }))).toEqual([]);
  });
});

describe('setIncomeEntry', () => {
  it('replaces the override of the same month', () => {
    const profile = setIncomeEntry(PROFILE, {
      kind: 'override',
      month: '2027-09',
      amountCents: 100,
    });

    expect(profile.incomeOverrides).toEqual([{ month: '2027-09', amountCents: 100 }]);
  });
});

describe('removeIncomeEntry', () => {
  it('keeps the change that shares a month with the removed override', () => {
    const profile = removeIncomeEntry(PROFILE, {
      kind: 'override',
      month: '2027-09',
      amountCents: 1_300_000,
    });

    expect(getIncomeCents(profile, '2027-09')).toBe(800_000);
  });

  it('extends the previous income over a removed change', () => {
    const profile = removeIncomeEntry(PROFILE, {
      kind: 'change',
      month: '2027-09',
      amountCents: 800_000,
    });

    expect(getIncomeCents(profile, '2027-10')).toBe(700_000);
  });
});
