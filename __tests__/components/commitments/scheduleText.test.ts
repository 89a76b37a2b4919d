import { describeSchedule } from '@/components/commitments/scheduleText';
import { buildCommitment, buildPlan } from '@/dev/fixtures/builders';
import { i18n } from '@/lib/i18n';
import { createFormatter } from '@/lib/i18n/formatter';
import type { Commitment } from '@/lib/planning/records';

const formatter = createFormatter('en', 'BRL', false);
const t = i18n.getFixedT('en');

describe('describeSchedule', () => {
  it.each<[string, Partial<Commitment>, string]>([
    ['an endless monthly commitment', {}, 'day 10'],
    ['an end month', { endMonth: '2027-06' }, 'day 10 · until June'],
    ['a future start', { startMonth: '2028-02' }, 'day 10 · from February 2028'],
    ['an installment without its last month', { type: 'installment' }, 'day 10'],
    ['a yearly interval', { intervalMonths: 12, startMonth: '2026-03' }, 'yearly · next Mar 10'],
    [
      'a quarterly interval',
      { intervalMonths: 3, startMonth: '2026-11' },
      'every 3 months · next Feb 10',
    ],
    ['a one-off payment by its shifted date', { type: 'oneoff', shiftOnHoliday: true }, 'Jan 11'],
    [
      'a one-off payment of another year',
      { type: 'oneoff', startMonth: '2028-05' },
      'May 10, 2028',
    ],
    [
      'a finished commitment',
      { startMonth: '2026-01', endMonth: '2026-12' },
      'ended December 2026',
    ],
  ])('describes %s', (_case, fields, expectedText) => {
    expect(describeSchedule(buildCommitment(fields), buildPlan(), formatter, t)).toBe(expectedText);
  });
});
