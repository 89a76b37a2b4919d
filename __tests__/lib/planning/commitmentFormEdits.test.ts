import { buildCommitment } from '@/dev/fixtures/builders';
import { changePriceMode, changeType, removePriceChange } from '@/lib/planning/commitmentFormEdits';

import { buildEditState, buildNewState, ENGLISH_FORMATTER } from '../../support/commitmentForm';

describe('changeType', () => {
  const course = buildCommitment({ endMonth: '2027-06' });

  it('leaves the end month alone between repeating types', () => {
    expect(changeType(buildEditState(course), 'variable')).toEqual({ type: 'variable' });
  });

  it('does not turn an end month into a payoff', () => {
    expect(changeType(buildEditState(course), 'installment').endMonth).toBeNull();
  });

  it.each(['recurring', 'variable'] as const)('restores the stored end month for %s', (type) => {
    const state = buildEditState(course, { type: 'oneoff', endMonth: null });

    expect(changeType(state, type).endMonth).toBe('2027-06');
  });
});

describe('changePriceMode', () => {
  const purchase = buildCommitment({
    type: 'installment',
    installmentCount: 3,
    amountCents: 3_333,
    remainderCents: 1,
  });

  it('keeps the text of a typed amount', () => {
    const state = buildNewState({ type: 'installment', installmentCount: '3' });

    expect(changePriceMode(state, 'total', ENGLISH_FORMATTER)).toEqual({ priceMode: 'total' });
  });

  it('converts the stored installment to its total price', () => {
    expect(changePriceMode(buildEditState(purchase), 'total', ENGLISH_FORMATTER).amount).toBe(
      '100.00',
    );
  });

  it('converts the stored total price back to one installment', () => {
    const state = buildEditState(purchase, { priceMode: 'total', amount: '100.00' });

    expect(changePriceMode(state, 'each', ENGLISH_FORMATTER).amount).toBe('33.33');
  });
});

describe('removePriceChange', () => {
  const repriced = buildCommitment({
    startMonth: '2026-06',
    amountChanges: [{ month: '2026-12', amountCents: 12_000 }],
  });

  it('shows the earlier price when the one in force is removed', () => {
    expect(removePriceChange(buildEditState(repriced), '2026-12', ENGLISH_FORMATTER).amount).toBe(
      '100.00',
    );
  });

  it('leaves a typed amount alone', () => {
    const state = buildEditState(repriced, { amount: '130' });

    expect(removePriceChange(state, '2026-12', ENGLISH_FORMATTER)).toEqual({
      removedChangeMonths: ['2026-12'],
    });
  });
});
