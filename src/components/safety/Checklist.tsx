import type { ReactElement } from 'react';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';

interface ChecklistProps<Id extends string> {
  label?: string;
  ids: readonly Id[];
  getLabel: (id: Id) => string;
  /** May hold ids of other checklists, which a change preserves. */
  value: string[];
  onChange: (value: string[]) => void;
  tone?: 'accent' | 'danger';
}

export function Checklist<Id extends string>({
  label,
  ids,
  getLabel,
  value,
  onChange,
  tone,
}: ChecklistProps<Id>): ReactElement {
  return (
    <>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <ListGroup>
        {ids.map((id) => (
          <CheckboxRow
            key={id}
            label={getLabel(id)}
            tone={tone}
            value={value.includes(id)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...value, id] : value.filter((other) => other !== id))
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
