import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Field, fieldStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { categoryIcons } from '@/constants/icons';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { CATEGORIES } from '@/lib/planning/records';

import { Dropdown } from './Dropdown';
import { useEditorForm } from './EditorContext';

export function CategoryPicker(): ReactElement {
  const { t } = useTranslation();
  const { values, isReadOnly, updateValues } = useEditorForm();
  const label = t('editor.fields.category');
  return (
    <Field label={label}>
      <Dropdown
        label={label}
        options={CATEGORIES}
        value={values.category}
        onChange={(category) => updateValues({ category })}
        getOptionLabel={(category) => t(`category.${category}`)}
        renderOption={(category) => (
          <>
            <Icon
              name={categoryIcons[category].icon}
              size={18}
              color={categoryIcons[category].tone.text}
            />
            <AppText style={fieldStyles.pickerValue}>{t(`category.${category}`)}</AppText>
          </>
        )}
        optionHeight={MIN_TOUCH_SIZE}
        isDisabled={isReadOnly}
        style={fieldStyles.box}
      >
        <AppText style={fieldStyles.pickerValue}>{t(`category.${values.category}`)}</AppText>
      </Dropdown>
    </Field>
  );
}
