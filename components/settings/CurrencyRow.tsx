import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { saveProfile } from '@/lib/store/records/profileThunks';
import { selectActiveProfile } from '@/lib/store/selectors';

import { CurrencySheet } from './CurrencySheet';

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        label={t('settings.currency')}
        value={profile.currency}
        tile={{ icon: 'cash', tone: tones.green }}
        onPress={() => setIsOpen(true)}
      />
      <CurrencySheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        subtitle={t('settings.currencyNote')}
        value={profile.currency}
        onChange={(currency) => dispatch(saveProfile({ ...profile, currency }))}
      />
    </>
  );
}
