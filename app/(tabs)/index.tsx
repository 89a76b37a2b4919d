import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoCommitments } from '@/components/commitments/NoCommitments';
import { HeroCard } from '@/components/dashboard/HeroCard';
import { NextDueSection } from '@/components/dashboard/NextDueSection';
import { OutlookCard } from '@/components/dashboard/OutlookCard';
import { openPaywall } from '@/components/premium/premiumNavigation';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { useServices } from '@/components/shell/AppProviders';
import { useTabPlan } from '@/components/shell/useTabPlan';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen, TabScrollView } from '@/components/ui/TabScreen';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { projectMonth } from '@/lib/planning/monthSummary';
import { useAppDispatch, useAppSelector, useFormatter } from '@/lib/store/hooks';
import { updateSettings } from '@/lib/store/records/commitChanges';

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { AdSlot } = useServices();
  const { formatMonthName, formatWeekdayDate } = useFormatter();
  const areAmountsHidden = useAppSelector((state) => state.settings.areAmountsHidden);
  const plan = useTabPlan();
  const projection = useMemo(() => projectMonth(plan, plan.currentMonth), [plan]);

  return (
    <TabScreen
      overline={capitalizeText(formatWeekdayDate(plan.today))}
      title={t('dashboard.title', { month: formatMonthName(plan.currentMonth) })}
      accessory={
        <>
          <IconButton
            icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(areAmountsHidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
            onPress={() => dispatch(updateSettings({ areAmountsHidden: !areAmountsHidden }))}
          />
          <ProfileSwitcher />
        </>
      }
    >
      <TabScrollView>
        {plan.commitments.length === 0 ? (
          <NoCommitments tab="dashboard" />
        ) : (
          <>
            <HeroCard projection={projection} />
            <ReminderBanner />
            <OutlookCard plan={plan} />
            <NextDueSection plan={plan} />
          </>
        )}
        {!plan.isPremium && (
          <>
            <AdSlot />
            <Button
              label={t('dashboard.removeAds')}
              variant="link"
              onPress={() => openPaywall('ads')}
            />
          </>
        )}
      </TabScrollView>
    </TabScreen>
  );
}
