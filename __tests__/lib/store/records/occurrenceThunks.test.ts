import { buildCommitment } from '@/dev/fixtures/builders';
import { listOccurrences } from '@/lib/planning/projection';
import type { Commitment } from '@/lib/planning/records';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { saveCommitment } from '@/lib/store/records/commitmentThunks';
import {
  markPaid,
  markUnpaid,
  overrideAmount,
  skipOccurrence,
  unskipOccurrence,
} from '@/lib/store/records/occurrenceThunks';
import { selectPlan } from '@/lib/store/selectors';

import { createTestStore } from '../../../support/testApp';

async function createStoreWithBill(fields?: Partial<Commitment>) {
  const commitment = buildCommitment(fields);
  const { store } = await createTestStore({ fixture: { commitments: [commitment] } });
  const getJanuary = () => listOccurrences(selectPlan(store.getState()), '2027-01')[0];
  return { dispatch: store.dispatch, commitment, getJanuary };
}

describe('markPaid', () => {
  it('replaces the estimate with the amount that was paid', async () => {
    const { dispatch, getJanuary } = await createStoreWithBill({ type: 'variable' });

    dispatch(markPaid(getJanuary(), 12_345));

    expect(getJanuary()).toMatchObject({ status: 'paid', amountCents: 12_345, isEstimate: false });
  });

  it('refuses a read-only commitment', async () => {
    const { store } = await createTestStore({ fixture: 'overFreeLimit' });
    const readOnlyOccurrence = listOccurrences(selectPlan(store.getState()), '2027-01')[15];

    expect(store.dispatch(markPaid(readOnlyOccurrence))).toBe(false);
  });
});

describe('markUnpaid', () => {
  it('returns the occurrence to the current terms', async () => {
    const { dispatch, commitment, getJanuary } = await createStoreWithBill();
    dispatch(markPaid(getJanuary()));
    dispatch(saveCommitment({ commitment: { ...commitment, amountCents: 11_000, dueDay: 20 } }));

    dispatch(markUnpaid(getJanuary()));

    expect(getJanuary()).toMatchObject({
      status: 'pending',
      amountCents: 11_000,
      dueDate: '2027-01-20',
    });
  });

  it('keeps an explicit override', async () => {
    const { dispatch, getJanuary } = await createStoreWithBill();
    dispatch(overrideAmount(getJanuary(), 9_000));
    dispatch(markPaid(getJanuary()));

    dispatch(markUnpaid(getJanuary()));

    expect(getJanuary().amountCents).toBe(9_000);
  });

  it('lets an automatic payment that is not yet due turn paid later', async () => {
    const { dispatch, getJanuary } = await createStoreWithBill({ isAutoPay: true });
    dispatch(markPaid(getJanuary()));
    dispatch(markUnpaid(getJanuary()));

    jest.setSystemTime(new Date(2027, 0, 11));
    dispatch(resumeApp());

    expect(getJanuary().status).toBe('paid');
  });
});

describe('overrideAmount', () => {
  it('corrects the amount of a payment', async () => {
    const { dispatch, getJanuary } = await createStoreWithBill();
    dispatch(markPaid(getJanuary()));

    dispatch(overrideAmount(getJanuary(), 10_250));

    expect(getJanuary()).toMatchObject({ status: 'paid', amountCents: 10_250 });
  });

  it('returns to the regular amount for null', async () => {
    const { dispatch, getJanuary } = await createStoreWithBill();
    dispatch(overrideAmount(getJanuary(), 9_000));

    dispatch(overrideAmount(getJanuary(), null));

    expect(getJanuary().amountCents).toBe(10_000);
  });
});

describe('unskipOccurrence', () => {
  it('makes a skipped occurrence pending again', async () => {
    const { dispatch, getJanuary } = await createStoreWithBill();
    dispatch(skipOccurrence(getJanuary()));

    dispatch(unskipOccurrence(getJanuary()));

    expect(getJanuary().status).toBe('pending');
  });
});
