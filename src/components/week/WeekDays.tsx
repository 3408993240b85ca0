import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { findMoveRefusal } from '@/domain/planning/moves';
import type { DayPlan, PlannedSession, WeekPlan } from '@/domain/planning/types';
import type { EdgeScroll } from '@/hooks/planning/useEdgeScroll';
import { usePlanActions } from '@/hooks/planning/usePlanActions';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useSessionDrag } from '@/hooks/planning/useSessionDrag';
import { useToday } from '@/hooks/time/useToday';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';
import { playHaptic } from '@/services/haptics';

import { DayRow } from './DayRow';
import { DraggableSession } from './DraggableSession';
import { DropTarget } from './DropTarget';
import { getSessionHref } from './getSessionHref';
import { MoveRefusal } from './MoveRefusal';
import { MoveSheet } from './MoveSheet';
import { SessionCard } from './SessionCard';

interface WeekDaysProps {
  week: WeekPlan;
  edgeScroll: EdgeScroll;
}

/** The seven days of this week or a later one, with sessions that can be dragged between them. */
export function WeekDays({ week, edgeScroll }: WeekDaysProps): ReactElement {
  const router = useRouter();
  const today = useToday();
  const hasHeadInjury = useSafetyStatus().lock?.kind === 'headInjury';
  const { moveSession } = useUndoablePlanActions();
  const { overrideWeek } = usePlanActions();
  const [refusedDrop, setRefusedDrop] = useState<{ key: string; weekday: number } | null>(null);
  const [sheetKey, setSheetKey] = useState<string | null>(null);
  const sheetSession = week.sessions.find(({ key }) => key === sheetKey);

  const drag = useSessionDrag((session, weekday) => {
    const day = week.days[weekday];
    if (!day) return;
    const isRefused = findMoveRefusal(week, session, day) !== null;
    playHaptic(isRefused ? 'warning' : 'success');
    setRefusedDrop(isRefused ? { key: session.key, weekday } : null);
    if (!isRefused) moveSession(session, day.date);
  });
  const draggedSession = drag.current?.session;

  function renderSession(session: PlannedSession): ReactElement {
    const openSession = () => router.push(getSessionHref(session));
    const isDueToday = session.date === today && ['planned', 'inProgress'].includes(session.status);
    if (!session.isMovable) {
      return (
        <SessionCard
          key={session.key}
          session={session}
          isHighlighted={isDueToday}
          onPress={openSession}
        />
      );
    }
    return (
      <DraggableSession
        key={session.key}
        session={session}
        isHighlighted={draggedSession ? draggedSession.key === session.key : isDueToday}
        drag={drag}
        edgeScroll={edgeScroll}
        onOpen={openSession}
        onChooseDay={() => setSheetKey(session.key)}
      />
    );
  }

  /** The reason is derived afresh, so it goes away when a change of fixtures makes it untrue. */
  function renderRefusal(day: DayPlan): ReactElement | null {
    if (refusedDrop?.weekday !== day.weekday) return null;
    const session = week.sessions.find(
      ({ key, isMovable }) => isMovable && key === refusedDrop.key,
    );
    const reason = session && findMoveRefusal(week, session, day);
    if (!session || !reason) return null;
    return (
      <MoveRefusal
        session={session}
        reason={reason}
        onOverride={(overrideKey) => overrideWeek(week.weekStart, overrideKey)}
      />
    );
  }

  function renderDropTarget(day: DayPlan): ReactElement | null {
    if (!draggedSession || draggedSession.weekday === day.weekday) return null;
    return (
      <DropTarget
        refusal={findMoveRefusal(week, draggedSession, day)}
        isHovered={drag.current?.weekday === day.weekday}
      />
    );
  }

  return (
    <View className="z-10 -my-1">
      {week.days.map((day) => (
        <DayRow
          key={day.date}
          day={day}
          isToday={day.date === today}
          isNotCleared={hasHeadInjury && !day.isPast}
          isRaised={draggedSession?.weekday === day.weekday}
          onHeightChange={(height) => drag.setRowHeight(day.weekday, height)}
          footer={renderRefusal(day)}
          overlay={renderDropTarget(day)}
        >
          {day.sessions.map(renderSession)}
        </DayRow>
      ))}
      {sheetSession && (
        <MoveSheet week={week} session={sheetSession} onClose={() => setSheetKey(null)} />
      )}
    </View>
  );
}
