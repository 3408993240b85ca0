import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup, type ChoiceProps } from './ChoiceGroup';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** A single choice from a list too long for the screen, made in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        placeholder={t('field.choose')}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        onOpen={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <ChoiceGroup
          label={fieldProps.label}
          isLabelHidden
          options={options}
          value={value}
          onChange={handleChange}
        />
      </Sheet>
    </>
  );
}
