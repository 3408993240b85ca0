import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRedFlags } from '@/domain/safety/redFlags';
import type { BodyArea } from '@/types/records';

import { Checklist } from '../Checklist';

const TIERS = ['emergency', 'sameDay'] as const;

interface RedFlagChecklistProps {
  area: BodyArea;
  value: string[];
  onChange: (redFlags: string[]) => void;
}

export function RedFlagChecklist({ area, value, onChange }: RedFlagChecklistProps): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <>
      {TIERS.map((tier) => (
        <Checklist
          key={tier}
          label={t(`checklist.${tier}`)}
          tone="danger"
          ids={getRedFlags(area, tier)}
          getLabel={(id) => t(`redFlags.${id}`)}
          value={value}
          onChange={onChange}
        />
      ))}
    </>
  );
}
