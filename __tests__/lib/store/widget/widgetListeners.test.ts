import { buildCommitment, getSampleId } from '@/dev/fixtures/builders';
import { logFailure } from '@/lib/logging';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { setPin } from '@/lib/store/lock/lockThunks';
import { deleteAllData } from '@/lib/store/privacy/privacyThunks';
import { updateSettings } from '@/lib/store/records/commitChanges';
import { switchProfile } from '@/lib/store/records/profileThunks';

import { createUpdatedStore, runDeferredUpdates } from '../../../support/deferredUpdates';

describe('the widget', () => {
  it('shows the current month after launch', async () => {
    const { widget } = await createUpdatedStore({ fixture: 'household' });

    expect(widget.content).toEqual({
      kind: 'summary',
      mood: 'worried',
      percent: 77,
      band: 'coral',
      headline: '77%',
      caption: 'January committed',
      detail: 'R$5,062.38',
      nextDue: { date: 'Jan 11', name: 'Health plan', amount: 'R$520.00' },
      accessibilityLabel:
        'January committed: 77%, R$5,062.38. Next due: Health plan, Jan 11, R$520.00',
    });
  });

  it('shows the total in a month without income', async () => {
    const { widget } = await createUpdatedStore({ fixture: 'noIncome' });

    expect(widget.content).toMatchObject({
      percent: null,
      headline: 'Add income',
      detail: 'R$5,062.38',
    });
  });

  it('names nothing beyond the months of the free tier', async () => {
    const { widget } = await createUpdatedStore({
      fixture: { commitments: [buildCommitment({ startMonth: '2027-04' })] },
    });

    expect(widget.content).toMatchObject({ nextDue: { name: 'Nothing due' } });
  });

  it('follows the active profile', async () => {
    const { store, widget } = await createUpdatedStore({ fixture: 'twoProfiles', isPremium: true });

    store.dispatch(switchProfile(getSampleId('profile:Family')));
    await runDeferredUpdates();

    expect(widget.content).toMatchObject({ caption: 'January · Family', detail: '€450.00' });
  });

  it.each(['household', 'noIncome'] as const)(
    'shows no amount of %s once the lock is on',
    async (fixture) => {
      const { store, widget } = await createUpdatedStore({ fixture });

      await store.dispatch(setPin('1234'));
      await runDeferredUpdates();

      expect(JSON.stringify(widget.content)).not.toMatch(/R\$\d/);
    },
  );

  it('names the band while the user hides amounts', async () => {
    const { store, widget } = await createUpdatedStore({ fixture: 'household' });

    store.dispatch(updateSettings({ areAmountsHidden: true }));
    await runDeferredUpdates();

    expect(widget.content).toMatchObject({ detail: 'Tight', nextDue: { amount: null } });
  });

  it('empties when all data is deleted', async () => {
    const { store, widget } = await createUpdatedStore({ fixture: 'household' });

    await store.dispatch(deleteAllData());
    await runDeferredUpdates();

    expect(widget.content).toMatchObject({ kind: 'message', title: 'Nothing planned yet' });
  });

  it('is not drawn from a store whose data failed to load', async () => {
    const { widget } = await createUpdatedStore({
      fixture: 'household',
      scenario: { database: 'unreadable' },
    });

    expect(widget.content).toBeNull();
  });

  it('logs a failed update', async () => {
    const { store, widget } = await createUpdatedStore({ fixture: 'household' });
    const error = new Error('getWidgetInfo failed');
    jest.spyOn(widget, 'update').mockRejectedValue(error);

    store.dispatch(resumeApp());
    await runDeferredUpdates();

    expect(logFailure).toHaveBeenCalledWith('Widget update', error);
  });
});
