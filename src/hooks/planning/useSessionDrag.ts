import { useRef, useState } from 'react';

import type { PlannedSession } from '@/domain/planning/types';
import { playHaptic } from '@/services/haptics';

interface Drag {
  session: PlannedSession;
  /** The weekday under the card; null outside the week. */
  weekday: number | null;
}

export interface SessionDrag {
  current: Drag | null;
  setRowHeight(weekday: number, height: number): void;
  /** `cardY` is the centre of the card, measured from the top of its own day's row. */
  move(session: PlannedSession, cardY: number): void;
  drop(session: PlannedSession, cardY: number): void;
  cancel(): void;
}

/** Tracks a session that is dragged over seven stacked rows, and calls `onDrop` for another day's row. */
export function useSessionDrag(
  onDrop: (session: PlannedSession, weekday: number) => void,
): SessionDrag {
  const [current, setCurrent] = useState<Drag | null>(null);
  const rowHeights = useRef<number[]>([]);

  function findWeekday(session: PlannedSession, cardY: number): number | null {
    const rowsAbove = rowHeights.current.slice(0, session.weekday);
    let remainingY = rowsAbove.reduce((sum, height) => sum + height, cardY);
    if (remainingY < 0) return null;
    for (const [weekday, height] of rowHeights.current.entries()) {
      remainingY -= height;
      if (remainingY < 0) return weekday;
    }
    return null;
  }

  return {
    current,
    setRowHeight(weekday, height) {
      rowHeights.current[weekday] = height;
    },
    move(session, cardY) {
      const weekday = findWeekday(session, cardY);
      if (current && weekday === current.weekday) return;
      playHaptic('selection');
      setCurrent({ session, weekday });
    },
    drop(session, cardY) {
      const weekday = findWeekday(session, cardY);
      setCurrent(null);
      if (weekday !== null && weekday !== session.weekday) onDrop(session, weekday);
    },
    cancel: () => setCurrent(null),
  };
}
