import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildProfile } from '@/dev/fixtures/builders';
import type { Profile } from '@/lib/planning/records';
import { saveProfile } from '@/lib/store/records/profileThunks';
import { selectActiveProfile } from '@/lib/store/selectors';

import { pressControl, renderApp } from '../support/renderApp';

const PAST_RAISE = { incomeChanges: [{ month: '2026-10', amountCents: 700_000 }] };

async function openIncome(fields: Partial<Profile> = {}) {
  const profiles = [buildProfile({ monthlyIncomeCents: 650_000, ...fields })];
  const { store, scenario } = await renderApp('/income', { fixture: { profiles } });
  return { scenario, getProfile: () => selectActiveProfile(store.getState()) };
}

function typeIncome(text: string) {
  fireEvent.changeText(screen.getByLabelText('Monthly income'), text);
}

describe('the monthly income', () => {
  it('is focused at once when there is none', async () => {
    await openIncome({ monthlyIncomeCents: null });

    expect(screen.getByLabelText('Monthly income')).toHaveProp('autoFocus', true);
  });

  it('previews the percent while it is typed', async () => {
    await renderApp('/income', { fixture: 'noIncome' });

    typeIncome('6500');

    expect(screen.getByText('77%')).toBeOnTheScreen();
  });

  it('closes without a question once saved', async () => {
    await openIncome();

    typeIncome('7000');
    await pressControl('button', 'Save');

    expect(screen).toHavePathname('/');
  });

  it('cannot be saved to the profile that replaces a deleted one', async () => {
    const { store } = await renderApp('/income', { fixture: 'twoProfiles' });
    typeIncome('7000');

    const deletedProfile = { ...selectActiveProfile(store.getState()), deletedAt: Date.now() };
    act(() => void store.dispatch(saveProfile(deletedProfile)));

    expect(await screen.findByText('You’re in another profile now')).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    const { getProfile } = await openIncome();

    await pressControl('button', 'Clear');
    await pressControl('button', 'Save');

    expect(getProfile().monthlyIncomeCents).toBeNull();
  });

  it('refuses an ambiguous amount', async () => {
    await openIncome();

    typeIncome('7.000');
    await pressControl('button', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most two decimals, like 2,000.50.');
  });

  it('asks before typed text is discarded', async () => {
    await openIncome();

    typeIncome('7000');
    await pressControl('button', 'Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('keeps typed text when the write fails', async () => {
    const { scenario } = await openIncome();
    scenario.database = 'readOnly';

    typeIncome('7000');
    await pressControl('button', 'Save');

    expect(screen.getByLabelText('Monthly income')).toHaveDisplayValue('7000');
  });

  it('shows the raise that is in force', async () => {
    await openIncome(PAST_RAISE);

    expect(screen.getByLabelText('Monthly income')).toHaveDisplayValue('7,000.00');
  });

  it('names the months that it applies to', async () => {
    await openIncome(PAST_RAISE);

    expect(screen.getByText('Applies from October 2026 on.')).toBeOnTheScreen();
  });

  it('says when this month has an income of its own', async () => {
    await openIncome({ incomeOverrides: [{ month: '2027-01', amountCents: 900_000 }] });

    expect(
      screen.getByText('January doesn’t use the amount above. It has its own: R$9,000.00.'),
    ).toBeOnTheScreen();
  });
});

describe('income by month', () => {
  it('keeps an unsaved monthly income for the months before a new change', async () => {
    const { getProfile } = await openIncome();
    typeIncome('6000');

    await pressControl('button', /From a month on/);
    await pressControl('radio', 'January 2027');
    fireEvent.changeText(await screen.findByLabelText('Amount'), '7000');
    await pressControl('button', 'Save income');
    await pressControl('button', 'Save');

    expect(getProfile()).toMatchObject({
      monthlyIncomeCents: 600_000,
      incomeChanges: [{ month: '2027-01', amountCents: 700_000 }],
    });
  });

  it('edits the income from before a raise', async () => {
    const { getProfile } = await openIncome(PAST_RAISE);

    await pressControl('button', /^Until September 2026/);
    fireEvent.changeText(await screen.findByLabelText('Amount'), '6000');
    await pressControl('button', 'Save income');

    expect(getProfile()).toMatchObject({ monthlyIncomeCents: 600_000, ...PAST_RAISE });
  });

  it('states the income that a removal leaves', async () => {
    await openIncome(PAST_RAISE);

    await pressControl('button', 'Remove: From October 2026');

    expect(
      screen.getByText('From October 2026, your income will be R$6,500.00 instead.'),
    ).toBeOnTheScreen();
  });

  it('offers a free user no fourth month', async () => {
    await openIncome();

    await pressControl('button', /One month is different/);

    expect(screen.getByRole('radio', { name: 'April 2027' })).toBeDisabled();
  });

  it('hides from a free user the amount of an entry in the fourth month', async () => {
    await openIncome({ incomeOverrides: [{ month: '2027-04', amountCents: 900_000 }] });

    expect(screen.getByRole('button', { name: /^In April 2027/ })).not.toHaveTextContent(/9,000/);
  });
});
