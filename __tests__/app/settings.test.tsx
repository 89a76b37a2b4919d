import { screen } from 'expo-router/testing-library';

import { buildCommitment } from '@/dev/fixtures/builders';

import { pressControl, renderApp } from '../support/renderApp';

describe('Settings', () => {
  it('relabels amounts without converting them when the currency changes', async () => {
    await renderApp('/settings', { fixture: 'household' });

    await pressControl('button', /^Currency/);
    await pressControl('radio', 'Euro (EUR)');

    expect(screen.getByText('€6,500.00')).toBeOnTheScreen();
  });

  it('switches the language', async () => {
    await renderApp('/settings', { fixture: 'household' });

    await pressControl('button', /^Language/);
    await pressControl('radio', 'Português (Brasil)');

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('shifts due dates by the holidays of the chosen country', async () => {
    await renderApp('/settings', {
      fixture: { commitments: [buildCommitment({ dueDay: 18, shiftOnHoliday: true })] },
    });

    await pressControl('button', /^Holidays/);
    await pressControl('radio', 'United States');
    await pressControl('tab', 'Dashboard');

    expect(screen.getByText('Jan 19')).toBeOnTheScreen();
  });
});
