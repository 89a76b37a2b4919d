import { buildCommitment } from '@/dev/fixtures/builders';
import { createFormValues, mergeFormValues, type FormValues } from '@/lib/planning/commitmentForm';

describe('mergeFormValues', () => {
  const initialValues = createFormValues(buildCommitment({ type: 'installment' }), '100.00');

  function mergeChanges(
    local: Partial<FormValues>,
    remote: Partial<FormValues>,
    isScheduleLocked = false,
  ) {
    return mergeFormValues({
      initialValues,
      editedValues: { ...initialValues, ...local },
      latestValues: { ...initialValues, ...remote },
      isScheduleLocked,
    });
  }

  it('takes the latest value of a field that was not edited', () => {
    expect(mergeChanges({ name: 'Sofa' }, { dueDay: 20 }).dueDay).toBe(20);
  });

  it('keeps the edit of a field that changed on both sides', () => {
    expect(mergeChanges({ name: 'Sofa' }, { name: 'Couch' }).name).toBe('Sofa');
  });

  it('does not read the latest installment amount as a total price', () => {
    expect(mergeChanges({ priceMode: 'total' }, { amount: '90.00' }).amount).toBe('100.00');
  });

  it('drops the edit of a field that became locked', () => {
    expect(mergeChanges({ startMonth: '2027-05' }, {}, true).startMonth).toBe('2027-01');
  });
});
