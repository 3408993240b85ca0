import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { AdjustableView } from '@/components/ui/AdjustableView';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/services/haptics';

import { findNearestIndex } from './chartScales';

// A sideways drag scrubs. A vertical one fails the gesture, which leaves it to the scroll view.
const SCRUB_OFFSET = 6;
const SCROLL_OFFSET = 12;

export interface ChartReadout {
  label: string;
  value: string;
}

interface ChartScrubberProps {
  /** Describes the whole chart to a screen reader. */
  summary: string;
  /** The x coordinate of each point, ascending. There is at least one. */
  positions: number[];
  describePoint: (index: number) => ChartReadout | undefined;
  renderCursor: (index: number) => ReactNode;
  onWidthChange: (width: number) => void;
  children: ReactNode;
}

/**
 * Lets the player select a chart's point by tap, drag or screen reader, starting at the last one.
 * The selection is held here, so scrubbing redraws the cursor and not the chart.
 */
export function ChartScrubber({
  summary,
  positions,
  describePoint,
  renderCursor,
  onWidthChange,
  children,
}: ChartScrubberProps): ReactElement {
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const selectedIndex = Math.max(0, Math.min(requestedIndex, positions.length - 1));
  const readout = describePoint(selectedIndex);

  function selectNearestPoint({ x }: { x: number }): void {
    const index = findNearestIndex(positions, x);
    if (index === selectedIndex) return;
    playHaptic('selection');
    setRequestedIndex(index);
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SCRUB_OFFSET, SCRUB_OFFSET],
    failOffsetY: [-SCROLL_OFFSET, SCROLL_OFFSET],
    onUpdate: selectNearestPoint,
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: selectNearestPoint,
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <AdjustableView
      aria-label={summary}
      aria-valuetext={readout && `${readout.label}, ${readout.value}`}
      onStep={(direction) => setRequestedIndex(selectedIndex + direction)}
      onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
      className="gap-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-sm bg-surface-raised px-3 py-1.5">
        <Text variant="caption" tone="muted">
          {readout?.label}
        </Text>
        <Text variant="figure">{readout?.value}</Text>
      </View>
      {/* A class, because the detector's touchAction prop is lost when the gesture re-renders. */}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="web:!touch-pan-y">
          {children}
          <View className="pointer-events-none absolute inset-0">
            {renderCursor(selectedIndex)}
          </View>
        </View>
      </GestureDetector>
    </AdjustableView>
  );
}
