import fc from 'fast-check';

import { canEndNow } from '@/lib/planning/ending';
import { listActiveCommitments } from '@/lib/planning/freeTier';
import { listOccurrences, projectOccurrence } from '@/lib/planning/projection';
import type { AppStore } from '@/lib/store';
import {
  deleteCommitment,
  saveCommitment,
  setEndMonth,
} from '@/lib/store/records/commitmentThunks';
import { markPaid } from '@/lib/store/records/occurrenceThunks';
import { selectPlan } from '@/lib/store/selectors';

import { amountArbitrary, commitmentArbitrary, monthArbitrary } from '../../../support/arbitraries';
import { createTestStore } from '../../../support/testApp';

type EditKind = 'create' | 'replace' | 'override' | 'end' | 'pay' | 'delete';

function createEditsArbitrary(...kinds: EditKind[]) {
  const editArbitrary = fc.record({
    kind: fc.constantFrom(...kinds),
    targetIndex: fc.nat(),
    terms: commitmentArbitrary,
    month: monthArbitrary,
    amountCents: amountArbitrary,
  });
  return fc.array(editArbitrary, { minLength: 10, maxLength: 30 });
}

type Edit =
  ReturnType<typeof createEditsArbitrary> extends fc.Arbitrary<(infer Item)[]> ? Item : never;

function applyEdit(store: AppStore, { kind, targetIndex, terms, month, amountCents }: Edit) {
  const plan = selectPlan(store.getState());
  const target = plan.commitments[targetIndex % plan.commitments.length] ?? terms;
  const occurrence = projectOccurrence(plan, target, month);
  const ending =
    target.type === 'installment' ? { payoffCents: amountCents } : { isCurrentMonthOwed: false };

  if (kind === 'create') store.dispatch(saveCommitment({ commitment: terms }));
  if (kind === 'replace')
    store.dispatch(
      saveCommitment({ commitment: { ...terms, id: target.id, createdAt: target.createdAt } }),
    );
  if (kind === 'override')
    store.dispatch(
      saveCommitment({ commitment: target, monthOverrides: { [month]: amountCents } }),
    );
  if (kind === 'end' && canEndNow(plan, target)) store.dispatch(setEndMonth(target, ending));
  if (kind === 'pay' && occurrence) store.dispatch(markPaid(occurrence));
  if (kind === 'delete') store.dispatch(deleteCommitment(target));
}

function listJanuaryTerms(store: AppStore) {
  return listOccurrences(selectPlan(store.getState()), '2027-01').map(
    ({ status, amountCents, dueDate, installmentNo }) => ({
      status,
      amountCents,
      dueDate,
      installmentNo,
    }),
  );
}

describe('any sequence of edits', () => {
  it('leaves paid occurrences unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(createEditsArbitrary('replace', 'override', 'end', 'pay'), async (edits) => {
        const { store } = await createTestStore({ fixture: 'allPaid' });
        const expected = listJanuaryTerms(store);

        edits.forEach((edit) => applyEdit(store, edit));

        expect(listJanuaryTerms(store)).toEqual(expected);
      }),
      { numRuns: 40 },
    );
  });

  it('keeps a free user within 15 active commitments', async () => {
    await fc.assert(
      fc.asyncProperty(
        createEditsArbitrary('create', 'replace', 'end', 'delete'),
        async (edits) => {
          const { store } = await createTestStore({ fixture: 'atFreeLimit' });

          for (const edit of edits) {
            applyEdit(store, edit);
            const { commitments } = selectPlan(store.getState());
            expect(listActiveCommitments(commitments, '2027-01').length).toBeLessThanOrEqual(15);
          }
        },
      ),
      { numRuns: 40 },
    );
  });
});
