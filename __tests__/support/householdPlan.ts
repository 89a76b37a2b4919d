import { buildPlan } from '@/dev/fixtures/builders';
import { buildHousehold } from '@/dev/fixtures/household';

export function buildHouseholdPlan() {
  const { profiles, commitments, occurrences } = buildHousehold('2027-01');
  return buildPlan({ profile: profiles[0], commitments, occurrences });
}
