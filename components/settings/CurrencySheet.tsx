import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalProps } from '@/components/ui/AppModal';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { CURRENCIES } from '@/lib/planning/money';

interface Props extends ModalProps {
  value: string;
  onChange: (currency: string) => void;
  subtitle?: string;
}

export function CurrencySheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const options = CURRENCIES.map((code) => ({
    value: code,
    label: `${t(`currency.${code}`)} (${code})`,
  }));
  return <OptionSheet<string> label={t('settings.currency')} options={options} {...props} />;
}
