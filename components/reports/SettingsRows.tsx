import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPaywall, type PaywallReason } from '@/components/premium/premiumNavigation';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsPremium } from '@/lib/store/selectors';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ReportRow
      label={t('reports.export.row')}
      icon="document-text"
      path="/export"
      reason="export"
    />
  );
}

export function ShareSummaryRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ReportRow
      label={t('reports.summary.title')}
      icon="share-social"
      path="/share-summary"
      reason="share"
    />
  );
}

interface Props {
  label: string;
  icon: IconName;
  path: '/export' | '/share-summary';
  reason: PaywallReason;
}

function ReportRow({ label, icon, path, reason }: Props): ReactElement {
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <ListRow
      label={label}
      tile={{ icon, tone: tones.pink }}
      onPress={() => (isPremium ? router.navigate(path) : openPaywall(reason, path))}
    />
  );
}
