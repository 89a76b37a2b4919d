import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { applyFormValues } from '@/lib/planning/commitmentFormDraft';
import { removePriceChange } from '@/lib/planning/commitmentFormEdits';
import { addMonths } from '@/lib/planning/month';
import { getRegularAmountCents } from '@/lib/planning/schedule';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';

const INITIAL_TILE: TonedIcon = { icon: 'pricetag', tone: tones.slate };
const INCREASE_TILE: TonedIcon = { icon: 'trending-up', tone: tones.coral };
const DECREASE_TILE: TonedIcon = { icon: 'trending-down', tone: tones.green };

export function PriceChangeList(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useEditorForm();
  const commitment = applyFormValues(form, null);
  if (commitment.amountChanges.length === 0) return null;

  return (
    <ListGroup title={t('editor.priceChange.listTitle')}>
      <ListRow
        tile={INITIAL_TILE}
        label={formatter.formatUnmaskedMoney(commitment.amountCents)}
        description={t('editor.priceChange.initial')}
      />
      {commitment.amountChanges.map(({ month, amountCents }) => {
        const previousCents = getRegularAmountCents(commitment, addMonths(month, -1));
        const monthText = formatter.formatMonth(month);
        return (
          <ListRow
            key={month}
            tile={amountCents > previousCents ? INCREASE_TILE : DECREASE_TILE}
            label={formatter.formatUnmaskedMoney(amountCents)}
            description={t('editor.priceChange.from', { month: monthText })}
            accessory={
              <IconButton
                icon="close"
                label={t('editor.priceChange.remove', { month: monthText })}
                onPress={() => form.updateValues(removePriceChange(form, month, formatter))}
                isDisabled={form.isReadOnly}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
