import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodName } from '@/domain/progress/periods';

import { OptionChips } from './OptionChips';

interface PeriodPickerProps {
  names: PeriodName[];
  value: PeriodName;
  onChange: (name: PeriodName) => void;
}

export function PeriodPicker({ names, value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('progress');
  const options = names.map((name) => ({ value: name, label: t(`periods.${name}`) }));
  return (
    <OptionChips label={t('periods.label')} options={options} value={value} onChange={onChange} />
  );
}
