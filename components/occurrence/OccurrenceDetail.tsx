import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceWithPaywall } from '@/components/premium/premiumNavigation';
import { ReadOnlyBanner } from '@/components/premium/ReadOnlyBanner';
import { AmountSheet } from '@/components/ui/AmountSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { closeScreen } from '@/components/ui/navigation';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { tones } from '@/constants/colors';
import { typeIcons } from '@/constants/icons';
import { getScheduledAmountCents } from '@/lib/planning/commitmentPrice';
import { getPayoffMonth } from '@/lib/planning/ending';
import type { ProjectedOccurrence } from '@/lib/planning/projection';
import { isRepeating } from '@/lib/planning/schedule';
import { useAppDispatch, useFormatter } from '@/lib/store/hooks';
import {
  overrideAmount,
  skipOccurrence,
  unskipOccurrence,
} from '@/lib/store/records/occurrenceThunks';

import { OccurrenceSummary } from './OccurrenceSummary';
import { usePaidToggle } from './usePaidToggle';

interface Props {
  occurrence: ProjectedOccurrence;
  /** Set when a reminder's "Mark as paid" needs the real amount of a variable commitment. */
  asksForPaidAmount: boolean;
}

export function OccurrenceDetail({ occurrence, asksForPaidAmount }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMonthName, formatMoney } = useFormatter();
  const { togglePaid, paidAmountSheet } = usePaidToggle(closeScreen);
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const { commitment, month, status, installmentNo, isReadOnly } = occurrence;
  const isPayoff = month === getPayoffMonth(commitment);
  const changeAmountLabel = t('occurrence.detail.changeAmount', { month: formatMonthName(month) });

  const askForPaidAmount = useEffectEvent(() => {
    if (commitment.type === 'variable' && status === 'pending' && !isReadOnly)
      togglePaid(occurrence);
  });
  useEffect(() => {
    if (asksForPaidAmount) askForPaidAmount();
  }, [asksForPaidAmount]);

  const typeLabel =
    installmentNo === null
      ? t(`commitmentType.${commitment.type}`)
      : t('occurrence.detail.installment', {
          number: installmentNo,
          total: commitment.installmentCount,
        });

  const mainButtons = {
    pending: (
      <Button
        label={t('occurrence.markPaid')}
        icon="checkmark-circle"
        onPress={() => togglePaid(occurrence)}
      />
    ),
    paid: (
      <Button
        label={t('occurrence.markUnpaid')}
        variant="secondary"
        onPress={() => togglePaid(occurrence)}
      />
    ),
    skipped: (
      <Button
        label={t('occurrence.detail.unskip')}
        variant="secondary"
        onPress={() => dispatch(unskipOccurrence(occurrence))}
      />
    ),
  };

  function skipMonth(): void {
    if (dispatch(skipOccurrence(occurrence))) closeScreen();
  }

  return (
    <SheetScreen
      title={commitment.name}
      subtitle={`${typeLabel} · ${t(`category.${commitment.category}`)}`}
      tile={typeIcons[commitment.type]}
      footer={!isReadOnly && mainButtons[status]}
    >
      <OccurrenceSummary occurrence={occurrence} />
      {commitment.note !== null && (
        <Banner icon="document-text" tone={tones.slate} message={commitment.note} />
      )}
      {isReadOnly ? (
        <ReadOnlyBanner onUnlock={() => replaceWithPaywall('readOnly')} />
      ) : (
        <ListGroup>
          {status !== 'skipped' && (
            <ListRow
              label={changeAmountLabel}
              tile={{ icon: 'create', tone: tones.blue }}
              onPress={() => setIsEditingAmount(true)}
            />
          )}
          {status === 'pending' && occurrence.isOverridden && !isPayoff && (
            <ListRow
              label={t('occurrence.detail.resetAmount', {
                amount: formatMoney(getScheduledAmountCents(occurrence)),
              })}
              tile={{ icon: 'arrow-undo', tone: tones.cyan }}
              onPress={() => dispatch(overrideAmount(occurrence, null))}
            />
          )}
          {status === 'pending' && isRepeating(commitment) && (
            <ListRow
              label={t('occurrence.detail.skip', { month: formatMonthName(month) })}
              tile={{ icon: 'play-skip-forward', tone: tones.yellow }}
              onPress={skipMonth}
            />
          )}
          <ListRow
            label={t('occurrence.detail.edit')}
            tile={{ icon: 'options', tone: tones.slate }}
            onPress={() =>
              router.replace({ pathname: '/commitment/[id]', params: { id: commitment.id } })
            }
          />
        </ListGroup>
      )}
      <AmountSheet
        isVisible={isEditingAmount}
        onClose={() => setIsEditingAmount(false)}
        title={changeAmountLabel}
        subtitle={commitment.name}
        hint={t('occurrence.detail.changeAmountHint')}
        initialCents={occurrence.amountCents}
        onSubmit={(amountCents) => dispatch(overrideAmount(occurrence, amountCents))}
      />
      {paidAmountSheet}
    </SheetScreen>
  );
}
