import { screen } from 'expo-router/testing-library';

import { launchApp, pressControl, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testApp';

describe('Root layout', () => {
  it('shows an error when the database cannot be opened', async () => {
    await renderApp('/', { fixture: 'household', scenario: { database: 'unreadable' } });

    expect(screen.getByRole('heading', { name: 'Couldn’t open your data' })).toBeOnTheScreen();
  });

  it('shows the stored data once a retry opens the database', async () => {
    const { scenario } = await renderApp('/', {
      fixture: 'household',
      scenario: { database: 'unreadable' },
    });
    scenario.database = 'working';

    await pressControl('button', 'Try again');

    expect(screen.getByLabelText('Committed: R$5,062.38')).toBeOnTheScreen();
  });

  it('shows the error boundary when a component throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { services } = await createTestDevice({ fixture: 'household' });
    const FailingAdSlot = () => {
      throw new Error('AdSlot failed to render');
    };

    await launchApp({ ...services, AdSlot: FailingAdSlot });

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
