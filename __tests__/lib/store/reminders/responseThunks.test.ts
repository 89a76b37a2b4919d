import { getSampleId } from '@/dev/fixtures/builders';
import type { ReminderResponse } from '@/lib/services/reminderScheduler';
import type { AppStore } from '@/lib/store';
import { restoreOccurrence } from '@/lib/store/records/occurrenceThunks';
import { deleteProfile } from '@/lib/store/records/profileThunks';
import { handleReminderResponse } from '@/lib/store/reminders/responseThunks';
import { selectActiveProfile, selectProfiles } from '@/lib/store/selectors';

import { createTestStore } from '../../../support/testApp';

function sendResponse(store: AppStore, name: string, action: ReminderResponse['action']) {
  const triggerAt = new Date(2027, 0, 9, 9).getTime();
  return store.dispatch(
    handleReminderResponse({
      commitmentId: getSampleId(name),
      month: '2027-01',
      triggerAt,
      action,
    }),
  );
}

function getRecord(store: AppStore, name: string) {
  return store.getState().records.occurrenceIndex['2027-01']?.[getSampleId(name)];
}

describe('"Mark as paid"', () => {
  it('pays the occurrence', async () => {
    const { store } = await createTestStore({ fixture: 'household' });

    sendResponse(store, 'Health plan', 'markPaid');

    expect(getRecord(store, 'Health plan')).toMatchObject({
      status: 'paid',
      paidAmountCents: 52_000,
    });
  });

  it('writes nothing when it is received again', async () => {
    const { store } = await createTestStore({ fixture: 'household' });
    sendResponse(store, 'Health plan', 'markPaid');
    const payment = getRecord(store, 'Health plan');

    sendResponse(store, 'Health plan', 'markPaid');

    expect(getRecord(store, 'Health plan')).toBe(payment);
  });

  it('only opens the occurrence when it is received again after an undo', async () => {
    const { store } = await createTestStore({ fixture: 'household' });
    sendResponse(store, 'Health plan', 'markPaid');
    store.dispatch(restoreOccurrence(store.getState().toast!.undoRecord!));

    expect(sendResponse(store, 'Health plan', 'markPaid')).toBe('openOccurrence');
  });

  it('opens a variable occurrence', async () => {
    const { store } = await createTestStore({ fixture: 'household' });

    expect(sendResponse(store, 'Electricity', 'markPaid')).toBe('openOccurrence');
  });

  it('pays an occurrence of a profile that is not active', async () => {
    const { store } = await createTestStore({ fixture: 'twoProfiles', isPremium: true });

    expect(sendResponse(store, 'Daycare', 'markPaid')).toBe('paid');
  });

  it('reports no payment when the write fails', async () => {
    const { store, scenario } = await createTestStore({ fixture: 'household' });
    scenario.database = 'readOnly';

    expect(sendResponse(store, 'Health plan', 'markPaid')).toBe('none');
  });
});

describe('a tap', () => {
  it('switches to the profile of the occurrence', async () => {
    const { store } = await createTestStore({ fixture: 'twoProfiles', isPremium: true });

    sendResponse(store, 'Daycare', 'open');

    expect(selectActiveProfile(store.getState()).name).toBe('Family');
  });

  it('explains that switching profiles needs premium', async () => {
    const { store } = await createTestStore({ fixture: 'twoProfiles' });

    sendResponse(store, 'Daycare', 'open');

    expect(store.getState().toast?.message).toBe(
      'Daycare is in the profile Family. Switching profiles needs Premium.',
    );
  });

  it('explains that the commitment is gone', async () => {
    const { store } = await createTestStore({ fixture: 'empty' });

    sendResponse(store, 'Rent', 'open');

    expect(store.getState().toast?.message).toBe('That payment is no longer in your plan.');
  });

  it('opens nothing of a deleted profile', async () => {
    const { store } = await createTestStore({ fixture: 'twoProfiles', isPremium: true });
    store.dispatch(deleteProfile(selectProfiles(store.getState())[1]));

    expect(sendResponse(store, 'Daycare', 'open')).toBe('none');
  });
});
