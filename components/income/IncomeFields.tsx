import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountInput } from '@/components/ui/AmountInput';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { createFormatter } from '@/lib/i18n/formatter';
import { useFormatter } from '@/lib/store/hooks';

import type { IncomeField } from './useIncomeField';

interface Props {
  title?: string;
  hint: string;
  inputProps: IncomeField['inputProps'];
  currency: string;
  onPressCurrency: () => void;
  onSubmit: () => void;
}

/** The income and currency of a profile that need not be the active one, or exist yet. */
export function IncomeFields({
  title,
  hint,
  inputProps,
  currency,
  onPressCurrency,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  return (
    <ListGroup title={title}>
      <View style={styles.amount}>
        <AmountInput
          label={t('income.title')}
          hint={hint}
          currencySymbol={createFormatter(language, currency, false).currencySymbol}
          onSubmitEditing={onSubmit}
          {...inputProps}
        />
      </View>
      <ListRow
        label={t('settings.currency')}
        value={currency}
        tile={{ icon: 'cash', tone: tones.green }}
        onPress={onPressCurrency}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  amount: { paddingVertical: spacing.md },
});
