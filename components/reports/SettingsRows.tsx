import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPremiumScreen } from '@/components/premium/premiumNavigation';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const openExport = useOpenPremiumScreen('export');
  return (
    <ListRow
      label={t('reports.export.row')}
      tile={{ icon: 'document-text', tone: tones.pink }}
      onPress={openExport}
    />
  );
}

export function ShareSummaryRow(): ReactElement {
  const { t } = useTranslation();
  const openSummary = useOpenPremiumScreen('share');
  return (
    <ListRow
      label={t('reports.summary.title')}
      tile={{ icon: 'share-social', tone: tones.pink }}
      onPress={openSummary}
    />
  );
}
