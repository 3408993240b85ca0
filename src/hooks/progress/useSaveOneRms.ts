import type { OneRmLiftId } from '@/domain/progression/oneRm';
import { useServices } from '@/services/ServicesContext';
import type { OneRm } from '@/types/records';
import { createId } from '@/utils/createId';
import { parseDecimal } from '@/utils/parseDecimal';

import { useRecordActions } from '@/hooks/store/useRecords';

/** The typed text of each lift's field. */
export type OneRmFormValues = Record<OneRmLiftId, string>;

export const EMPTY_ONE_RM_VALUES: OneRmFormValues = {
  backSquat: '',
  frontSquat: '',
  trapBarDeadlift: '',
  benchPress: '',
  overheadPress: '',
  barbellRow: '',
};

type SaveOneRms = (values: Partial<OneRmFormValues>, source: OneRm['source']) => void;

/** Returns the function that stores validated `values`. A blank field is left out. */
export function useSaveOneRms(): SaveOneRms {
  const { clock } = useServices();
  const { saveRecord } = useRecordActions();

  return (values, source) => {
    const recordedAt = clock.now().toISOString();
    for (const [exerciseId, text] of Object.entries(values)) {
      const kg = parseDecimal(text);
      if (kg !== null) saveRecord('oneRms', { id: createId(), exerciseId, kg, source, recordedAt });
    }
  };
}
