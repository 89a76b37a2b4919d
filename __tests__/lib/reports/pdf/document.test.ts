import { buildCommitment, buildOccurrence, buildPlan, buildProfile } from '@/dev/fixtures/builders';
import type { Plan } from '@/lib/planning/plan';
import { createRange } from '@/lib/reports/monthRange';
import { buildPdfDocument } from '@/lib/reports/pdf/document';

import { buildHouseholdPlan } from '../../../support/householdPlan';
import { EN_LOCALE, findTextsByClass, projectMonths, PT_BR_LOCALE } from '../../../support/reports';

function buildHtml(plan: Plan, monthCount: number, locale = EN_LOCALE) {
  const range = createRange('2027-01', monthCount);
  const projections = projectMonths(plan, monthCount);
  const fonts = { regularBase64: 'AAAA', boldBase64: 'BBBB' };
  return buildPdfDocument({ plan, range, projections, monthTablesHtml: '', fonts }, locale);
}

describe('buildPdfDocument', () => {
  it('loads only the embedded fonts', () => {
    expect(buildHtml(buildHouseholdPlan(), 3).match(/url\(.*\)/g)).toEqual([
      'url(data:font/ttf;base64,AAAA)',
      'url(data:font/ttf;base64,BBBB)',
    ]);
  });

  it('states the total of the period', () => {
    expect(buildHtml(buildHouseholdPlan(), 3)).toContain('Total committed</p><b>R$13,510.56');
  });

  it('excludes a skipped occurrence from the payment count', () => {
    const commitments = [buildCommitment()];
    const occurrences = [buildOccurrence(commitments[0], '2027-02', { status: 'skipped' })];

    expect(buildHtml(buildPlan({ commitments, occurrences }), 3)).toContain('2 payments');
  });

  it('sums a category over the period', () => {
    expect(buildHtml(buildHouseholdPlan(), 3)).toContain('Utilities</span><b>R$1,079.70');
  });

  it('lists only the commitments that end within the period', () => {
    expect(buildHtml(buildHouseholdPlan(), 3).match(/(?<=Last payment in )\w+/g)).toEqual([
      'February',
      'March',
    ]);
  });

  it('lists a commitment that ended in a past month of the period', () => {
    const commitments = [buildCommitment({ endMonth: '2027-02' })];

    expect(buildHtml(buildPlan({ commitments, today: '2027-06-01' }), 3)).toContain(
      'Last payment in February 2027',
    );
  });

  it('counts the endings beyond the first five', () => {
    const commitments = Array(7).fill(buildCommitment({ endMonth: '2027-02' }));

    expect(buildHtml(buildPlan({ commitments }), 3)).toContain('and 2 more');
  });

  it('omits the average of a single month', () => {
    expect(buildHtml(buildHouseholdPlan(), 1)).not.toContain('Monthly average');
  });

  it('dates the report in Portuguese', () => {
    expect(buildHtml(buildHouseholdPlan(), 3, PT_BR_LOCALE)).toContain(
      'Emitido em 9 de janeiro de 2027',
    );
  });

  it('escapes markup in the name of the profile', () => {
    const plan = buildPlan({ profile: buildProfile({ name: '<b>x</b>' }) });

    expect(findTextsByClass(buildHtml(plan, 1), 'subject')).toEqual([
      '&lt;b&gt;x&lt;/b&gt; · January 2027',
    ]);
  });

  it('escapes markup in the name of an ending commitment', () => {
    const commitments = [buildCommitment({ name: '<b>x</b>', endMonth: '2027-02' })];

    expect(buildHtml(buildPlan({ commitments }), 3)).toContain('<span>&lt;b&gt;x&lt;/b&gt;</span>');
  });
});
