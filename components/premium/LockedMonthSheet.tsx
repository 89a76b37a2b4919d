import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import type { Month } from '@/lib/planning/month';
import { useFormatter } from '@/lib/store/hooks';

import { replaceWithPaywall } from './premiumNavigation';

/** Stands in for a sheet that a link opened on a month beyond the free tier. */
export function LockedMonthSheet({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatMonthName } = useFormatter();
  return (
    <SheetScreen
      title={capitalizeText(formatMonth(month))}
      footer={
        <Button
          label={t('occurrence.detail.unlock')}
          onPress={() => replaceWithPaywall('months')}
        />
      }
    >
      <MascotMessage
        mood="celebrating"
        title={t('occurrence.detail.lockedHeading', {
          month: capitalizeText(formatMonthName(month)),
        })}
        message={t('occurrence.detail.lockedMessage')}
      />
    </SheetScreen>
  );
}
