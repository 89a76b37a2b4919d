import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { getRegularIncomeCents } from '@/lib/planning/income';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectActiveProfile, selectCurrentMonth } from '@/lib/store/selectors';

export function IncomeRow(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const incomeCents = useAppSelector((state) =>
    getRegularIncomeCents(selectActiveProfile(state), selectCurrentMonth(state)),
  );
  return (
    <ListRow
      label={t('settings.income')}
      value={incomeCents === null ? t('settings.noIncome') : formatMoney(incomeCents)}
      tile={{ icon: 'wallet', tone: tones.green }}
      onPress={() => router.navigate('/income')}
    />
  );
}
