import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from '@/constants/colors';
import { LANGUAGES } from '@/lib/i18n/language';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { updateSettings } from '@/lib/store/records/commitChanges';

import { OptionRow } from './OptionRow';

const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector((state) => state.settings.language);
  return (
    <OptionRow
      label={t('settings.language')}
      tile={{ icon: 'language', tone: tones.blue }}
      options={LANGUAGE_SETTINGS.map((value) => ({
        value,
        label: t(`settings.languages.${value}`),
      }))}
      value={selectedLanguage}
      onChange={(language) => dispatch(updateSettings({ language }))}
    />
  );
}
