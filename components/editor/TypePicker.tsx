import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { cardStyles } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { colors } from '@/constants/colors';
import { typeIcons } from '@/constants/icons';
import { LIST_PADDING, spacing } from '@/constants/layout';
import { changeType } from '@/lib/planning/commitmentFormEdits';
import { COMMITMENT_TYPES, type CommitmentType } from '@/lib/planning/records';

import { Dropdown } from './Dropdown';
import { useEditorForm } from './EditorContext';

const OPTION_HEIGHT = 62;

export function TypePicker(): ReactElement {
  const { t } = useTranslation();
  const form = useEditorForm();
  return (
    <Dropdown
      label={t('editor.fields.type')}
      options={COMMITMENT_TYPES}
      value={form.values.type}
      onChange={(type) => form.updateValues(changeType(form, type))}
      getOptionLabel={(type) => t(`commitmentType.${type}`)}
      renderOption={(type) => <TypeOption type={type} />}
      optionHeight={OPTION_HEIGHT}
      isDisabled={form.isReadOnly || form.isScheduleLocked}
      style={[cardStyles.card, styles.button]}
    >
      <TypeOption type={form.values.type} />
    </Dropdown>
  );
}

function TypeOption({ type }: { type: CommitmentType }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconTile {...typeIcons[type]} />
      <View style={styles.texts}>
        <AppText isBold>{t(`commitmentType.${type}`)}</AppText>
        <AppText variant="secondary" color={colors.textSecondary}>
          {t(`editor.typeDescription.${type}`)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: LIST_PADDING, paddingVertical: 10 },
  texts: { flex: 1, marginLeft: spacing.xs },
});
