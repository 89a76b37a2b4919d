import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from '@/constants/colors';
import { HOLIDAY_COUNTRIES } from '@/lib/planning/holidays';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { updateSettings } from '@/lib/store/records/commitChanges';

import { OptionRow } from './OptionRow';

export function HolidaysRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedCountry = useAppSelector((state) => state.settings.holidayCountry);
  return (
    <OptionRow
      label={t('settings.holidays')}
      subtitle={t('settings.holidaysNote')}
      tile={{ icon: 'earth', tone: tones.cyan }}
      options={HOLIDAY_COUNTRIES.map((country) => ({
        value: country,
        label: t(`settings.countries.${country}`),
      }))}
      value={selectedCountry}
      onChange={(holidayCountry) => dispatch(updateSettings({ holidayCountry }))}
    />
  );
}
