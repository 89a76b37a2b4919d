import { act, screen } from 'expo-router/testing-library';

import { settingsChanged } from '@/lib/store/settingsSlice';

import { pressControl, renderApp } from '../support/renderApp';
import type { DeviceOptions } from '../support/testApp';

function renderSummary(options?: DeviceOptions) {
  return renderApp('/share-summary', { fixture: 'household', isPremium: true, ...options });
}

describe('Share summary', () => {
  it('sends a free user from Settings to the Paywall with a path back', async () => {
    await renderApp('/settings', { fixture: 'household' });

    await pressControl('button', /Share summary/);

    expect(screen).toHavePathnameWithParams('/paywall?reason=share&nextPath=%2Fshare-summary');
  });

  it('redirects a deep link of a free user to the Paywall', async () => {
    await renderSummary({ isPremium: false });

    expect(screen).toHavePathname('/paywall');
  });

  it('shows one total for each chosen month', async () => {
    await renderSummary();

    await pressControl('radio', '3');

    expect(screen.getAllByText(/R\$/).map((text) => text.props.children)).toEqual([
      'R$5,062.38',
      'R$4,382.38',
      'R$4,065.80',
    ]);
  });

  it('removes every amount from the card with "Percents only"', async () => {
    await renderSummary();

    await pressControl('switch', /Percents only/);

    expect(screen.getByText('77%')).toBeOnTheScreen();
    expect(screen.queryByText(/R\$/)).toBeNull();
  });

  it('opens with "Percents only" on while the app hides amounts', async () => {
    const { store } = await renderApp('/settings', { fixture: 'household', isPremium: true });
    await act(async () => store.dispatch(settingsChanged({ areAmountsHidden: true })));

    await pressControl('button', /Share summary/);

    expect(screen.getByRole('switch', { name: /Percents only/ })).toBeChecked();
  });

  it('disables sharing when "Percents only" is on without an income', async () => {
    const { store } = await renderApp('/settings', { fixture: 'noIncome', isPremium: true });
    await act(async () => store.dispatch(settingsChanged({ areAmountsHidden: true })));

    await pressControl('button', /Share summary/);

    expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  });

  it('shares the card as an image', async () => {
    const { services } = await renderSummary();

    await pressControl('button', 'Share image');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'folga-me-2027-01-to-2027-04.png', fileType: 'png' },
    ]);
  });

  it('ignores a second share while the first is pending', async () => {
    const { services, scenario } = await renderSummary({ scenario: { sharing: 'hang' } });
    await pressControl('button', 'Share image');
    scenario.sharing = 'succeed';

    await pressControl('button', 'Share text');

    expect(services.fileSharing.sharedTexts).toEqual([]);
  });

  it('shows a toast when sharing fails', async () => {
    await renderSummary({ scenario: { sharing: 'fail' } });

    await pressControl('button', 'Share image');

    expect(screen.getByText(/Couldn’t share/)).toBeOnTheScreen();
  });

  it('replaces the switch with "Add income" when there is no income', async () => {
    await renderSummary({ fixture: 'noIncome' });

    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.getByRole('button', { name: /Add income/ })).toBeOnTheScreen();
  });

  it('shows an empty state without commitments', async () => {
    await renderSummary({ fixture: 'empty' });

    expect(screen.getByRole('heading', { name: 'Nothing to share yet' })).toBeOnTheScreen();
  });
});
