import { act, fireEvent, screen } from 'expo-router/testing-library';

import { openTimeline } from '@/components/occurrence/navigation';
import { buildCommitment, getSampleId } from '@/dev/fixtures/builders';
import { switchProfile } from '@/lib/store/records/profileThunks';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';

/** The first header in the tree is that of the month which the list starts at. */
function getFirstMonthHeader() {
  return screen.getAllByRole('button', { name: /Where it goes/ })[0];
}

async function scrollTimeline(offset: number) {
  fireEvent.scroll(screen.getByTestId('timeline-list'), {
    nativeEvent: { contentOffset: { y: offset } },
  });
  await advanceTime();
}

async function requestMonth(month: string) {
  act(() => openTimeline(month));
  await advanceTime();
}

describe('Timeline month header', () => {
  it('shows the total beside the percent', async () => {
    await renderApp('/timeline', { fixture: 'household' });

    expect(getFirstMonthHeader()).toHaveTextContent(/^January 2027R\$5,062\.3877%/);
  });

  it('shows no percent without an income', async () => {
    await renderApp('/timeline', { fixture: 'noIncome' });

    expect(screen.queryAllByText(/%/)).toEqual([]);
  });

  it('lowers what is still to pay when a row is marked paid', async () => {
    await renderApp('/timeline', { fixture: 'household' });

    await pressControl('checkbox', 'Streaming, Jan 8: paid');

    expect(screen.getByText('R$3,036.58 still to pay')).toBeOnTheScreen();
  });

  it('says when the month is fully paid', async () => {
    await renderApp('/timeline', { fixture: 'allPaid' });

    expect(getFirstMonthHeader()).toHaveTextContent(/All paid/);
  });
});

describe('Timeline list', () => {
  it('offers the first commitment when there is none', async () => {
    await renderApp('/timeline', { fixture: 'empty' });

    expect(screen.getByRole('button', { name: 'Add your first commitment' })).toBeOnTheScreen();
  });

  it('says when a month is empty', async () => {
    await renderApp('/timeline?month=2026-12', { fixture: 'household' });

    expect(screen.getByText('Nothing is committed in December.')).toBeOnTheScreen();
  });

  it('says how far a month goes over income', async () => {
    await renderApp('/timeline', { fixture: 'red' });

    expect(screen.getByText('Over your income by R$862.38.')).toBeOnTheScreen();
  });

  it('sums what several commitments free in the same month', async () => {
    const commitments = [
      buildCommitment({ name: 'Gym', amountCents: 9_000, endMonth: '2027-01' }),
      buildCommitment({ name: 'Course', amountCents: 30_000, endMonth: '2027-01' }),
    ];
    await renderApp('/timeline', { fixture: { commitments } });

    expect(screen.getByText('R$390.00 a month frees up')).toBeOnTheScreen();
    expect(screen.getByText('Course and 1 more end in January.')).toBeOnTheScreen();
  });

  it('shows a payment made while the tab was hidden', async () => {
    await renderApp('/timeline', { fixture: 'household' });
    await pressControl('tab', 'Dashboard');
    await pressControl('checkbox', 'Streaming, Jan 8: paid');

    await pressControl('tab', 'Timeline');

    expect(screen.getByRole('checkbox', { name: 'Streaming, Jan 8: paid' })).toBeChecked();
  });

  it('shows no amount while amounts are hidden', async () => {
    await renderApp('/', { fixture: 'red' });
    await pressControl('button', 'Hide amounts');

    await pressControl('tab', 'Timeline');

    expect(screen.queryAllByText(/R\$\d/)).toEqual([]);
  });
});

describe('Timeline overdue card', () => {
  it('lists a few overdue occurrences at once', async () => {
    const bill = buildCommitment({ startMonth: '2026-12', trackingStartDate: '2026-12-01' });
    await renderApp('/timeline', { fixture: { commitments: [bill] } });

    expect(screen.getByRole('checkbox', { name: 'Bill, Dec 10: paid' })).toBeOnTheScreen();
  });

  it('collapses many into the total of earlier months', async () => {
    await renderApp('/timeline', { fixture: 'overdue' });

    expect(screen.getByRole('button', { name: /7 overdue/, expanded: false })).toHaveTextContent(
      /R\$3,092\.48/,
    );
  });

  it('drops an occurrence once it is paid', async () => {
    await renderApp('/timeline', { fixture: 'overdue' });
    await pressControl('button', /7 overdue/);

    await pressControl('checkbox', 'Streaming, Dec 8: paid');

    expect(screen.getByRole('button', { name: /6 overdue/ })).toBeOnTheScreen();
  });

  it('ignores a double tap that lands on the next row', async () => {
    await renderApp('/timeline', { fixture: 'overdue' });
    await pressControl('button', /7 overdue/);

    await pressControl('checkbox', 'Streaming, Dec 8: paid');
    await pressControl('checkbox', 'Health plan, Dec 10: paid');

    expect(screen.getByRole('button', { name: /6 overdue/ })).toBeOnTheScreen();
  });

  it('pays the next row after the double-tap timeout', async () => {
    await renderApp('/timeline', { fixture: 'overdue' });
    await pressControl('button', /7 overdue/);

    await pressControl('checkbox', 'Streaming, Dec 8: paid');
    await advanceTime(300);
    await pressControl('checkbox', 'Health plan, Dec 10: paid');

    expect(screen.getByRole('button', { name: /5 overdue/ })).toBeOnTheScreen();
  });

  it('adds nothing to the total of the current month', async () => {
    await renderApp('/timeline', { fixture: 'overdue' });

    expect(getFirstMonthHeader()).toHaveTextContent(/^January 2027R\$4,382\.38/);
  });
});

describe('Timeline position', () => {
  it('jumps to a month of the strip', async () => {
    await renderApp('/timeline', { fixture: 'household', isPremium: true });

    await pressControl('radio', 'July 2027: 42%');

    expect(getFirstMonthHeader()).toHaveTextContent(/^July 2027/);
  });

  it('selects the month that the list is scrolled to', async () => {
    await renderApp('/timeline', { fixture: 'household' });

    await scrollTimeline(700);

    expect(screen.getByRole('radio', { name: 'February 2027: 67%' })).toBeChecked();
  });

  it('opens the previous month', async () => {
    await renderApp('/timeline', { fixture: 'overdue' });

    await pressControl('button', 'Show December 2026');

    expect(getFirstMonthHeader()).toHaveTextContent(/^December 2026/);
  });

  it('returns to the current month on "Today"', async () => {
    await renderApp('/timeline?month=2040-05', { fixture: 'household', isPremium: true });

    await pressControl('button', 'Today');

    expect(getFirstMonthHeader()).toHaveTextContent(/^January 2027/);
  });

  it('jumps again when the same month is requested twice', async () => {
    await renderApp('/timeline?month=2027-03', { fixture: 'household' });
    await pressControl('button', 'Today');

    await requestMonth('2027-03');

    expect(getFirstMonthHeader()).toHaveTextContent(/^March 2027/);
  });

  it.each(['2027-13', 'march', '0001-01', '9999-12'])(
    'ignores the month parameter %s',
    async (month) => {
      await renderApp(`/timeline?month=${month}`, { fixture: 'household' });

      expect(getFirstMonthHeader()).toHaveTextContent(/^January 2027/);
    },
  );

  it('starts at the new month after midnight', async () => {
    jest.setSystemTime(new Date(2027, 2, 31, 23, 59));
    await renderApp('/timeline?month=2027-03', { fixture: 'household' });

    await advanceTime(60_000);

    expect(getFirstMonthHeader()).toHaveTextContent(/^April 2027/);
  });

  it('starts at the current month of a newly chosen profile', async () => {
    const { store } = await renderApp('/timeline?month=2030-01', {
      fixture: 'twoProfiles',
      isPremium: true,
    });

    act(() => {
      store.dispatch(switchProfile(getSampleId('profile:Family')));
    });
    await advanceTime();

    expect(getFirstMonthHeader()).toHaveTextContent(/^January 2027€450\.00/);
  });
});

describe('Timeline of a free user', () => {
  it('shows no figure of the fourth month on the strip', async () => {
    await renderApp('/timeline', { fixture: 'household' });

    expect(screen.getByRole('radio', { name: 'April 2027: Premium' })).not.toHaveTextContent(/\d/);
  });

  it('shows only the locked card for a locked month', async () => {
    await renderApp('/timeline?month=2027-09', { fixture: 'household' });

    expect(screen.getByRole('heading', { name: 'April and beyond' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/R\$/)).toEqual([]);
  });

  it('leads from a locked month back to the last free one', async () => {
    await renderApp('/timeline?month=2027-09', { fixture: 'household' });

    await pressControl('button', 'Show March');

    expect(getFirstMonthHeader()).toHaveTextContent(/^March 2027/);
  });

  it('opens the Paywall from the locked card', async () => {
    await renderApp('/timeline?month=2027-03', { fixture: 'household' });

    await pressControl('button', 'Unlock with Premium');

    expect(screen).toHavePathname('/paywall');
  });
});
