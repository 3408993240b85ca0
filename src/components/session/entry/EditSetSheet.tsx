import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { getExercise } from '@/domain/programme/catalogue';
import {
  listEntryFields,
  parseSetEntry,
  suggestSetValues,
  toSetEntry,
  type SetEntry,
} from '@/domain/session/setEntry';
import type { SetPosition } from '@/domain/session/setOrder';
import { useSetLogs } from '@/hooks/session/useSetLogs';
import type { Session } from '@/types/records';
import { getExerciseName } from '@/utils/exerciseText';

import { EffortScale } from './EffortScale';
import { SetFields } from './SetFields';

interface EditSetSheetProps {
  session: Session;
  position: SetPosition;
  onClose: () => void;
}

/** Corrects or deletes a logged set, or fills in one that was skipped or never logged. */
export function EditSetSheet({ session, position, onClose }: EditSetSheetProps): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const { saveSet, deleteSet } = useSetLogs(session);
  const { slot, setNumber, log } = position;
  const fields = listEntryFields(slot, session.template);
  const values = log && !log.skipped ? log : suggestSetValues(slot, session.template, null);
  const { control, handleSubmit, formState } = useForm<SetEntry>({
    defaultValues: toSetEntry(values),
  });
  const [rpe, setRpe] = useState(log?.rpe ?? null);

  const saveEntry = handleSubmit((entry) => {
    if (rpe === null) return;
    saveSet(position, { ...parseSetEntry(entry, fields), rpe });
    onClose();
  });

  return (
    <Sheet
      visible
      label={getExerciseName(slot.exerciseId)}
      title={t('set.title', { number: setNumber })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:actions.save')} onPress={saveEntry} />
          {log && (
            <TextButton
              label={t('set.delete')}
              icon="trash-outline"
              tone="danger"
              onPress={() => {
                deleteSet(log);
                onClose();
              }}
            />
          )}
        </>
      }
    >
      <Card padding="none" className="gap-3 p-3">
        <SetFields control={control} fields={fields} exercise={getExercise(slot.exerciseId)} />
        <EffortScale
          value={rpe}
          onChange={setRpe}
          error={formState.isSubmitted && rpe === null ? t('effort.required') : undefined}
        />
      </Card>
    </Sheet>
  );
}
