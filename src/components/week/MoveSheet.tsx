import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedSession, WeekPlan } from '@/domain/planning/types';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';
import { getSessionTitle } from '@/utils/sessionText';

import { DayPickerSheet } from './DayPickerSheet';

interface MoveSheetProps {
  week: WeekPlan;
  session: PlannedSession;
  onClose: () => void;
}

/** "Move to…": the way to move a session without dragging. */
export function MoveSheet({ week, session, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation('week');
  const { moveSession } = useUndoablePlanActions();
  return (
    <DayPickerSheet
      week={week}
      subject={session}
      title={t('move.title')}
      label={getSessionTitle(session.template)}
      onSelect={(date) => moveSession(session, date)}
      onClose={onClose}
    />
  );
}
