import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getSampleId } from '@/dev/fixtures/builders';
import { deleteCommitment } from '@/lib/store/records/commitmentThunks';
import { signIn } from '@/lib/store/sync/sessionThunks';

import { launchApp, pressControl } from '../support/renderApp';
import {
  createSyncDevice,
  editCommitment,
  finishSyncs,
  getCommitment,
  launchSignedInDevice,
  runThunk,
} from '../support/syncDevice';

const RENT_ID = getSampleId('Rent');

/** Leaves February's rent typed but unsaved, and returns another device of the same account. */
async function typeUnsavedAmount() {
  const { services, server } = await createSyncDevice();
  const store = await launchApp(services, `/occurrence/${RENT_ID}/2027-02`);
  await act(() => runThunk({ store }, signIn()));
  await pressControl('button', 'Change February’s amount');
  fireEvent.changeText(screen.getByLabelText('Amount'), '1900');
  return act(() => launchSignedInDevice({ fixture: 'empty' }, server));
}

describe('an occurrence sheet with an unsaved amount', () => {
  it('keeps the text when another device changes the commitment', async () => {
    const otherDevice = await typeUnsavedAmount();

    editCommitment(otherDevice, 'Rent', { name: 'Apartment', amountCents: 200_000 });
    await act(finishSyncs);
    await screen.findAllByText('Apartment');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1900');
  });

  it('saves without undoing the change of another device', async () => {
    const otherDevice = await typeUnsavedAmount();
    editCommitment(otherDevice, 'Rent', { amountCents: 200_000 });
    await act(finishSyncs);

    await pressControl('button', 'Save');
    await act(finishSyncs);

    const { occurrenceIndex } = otherDevice.store.getState().records;
    expect(occurrenceIndex['2027-02']?.[RENT_ID]?.overrideAmountCents).toBe(190_000);
    expect(getCommitment(otherDevice, 'Rent').amountCents).toBe(200_000);
  });

  it('says that the payment is gone when another device deletes the commitment', async () => {
    const otherDevice = await typeUnsavedAmount();

    await act(() => runThunk(otherDevice, deleteCommitment(getCommitment(otherDevice, 'Rent'))));

    expect(screen.getByText('This payment is gone')).toBeOnTheScreen();
  });
});
