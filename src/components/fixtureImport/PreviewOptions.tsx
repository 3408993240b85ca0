import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useCurrentSeason } from '@/hooks/seasons/useCurrentSeason';
import type { ImportRequest, LoadedPreview } from '@/hooks/fixtures/useImportPreview';
import { useShiftText } from '@/hooks/fixtures/useShiftText';

import { ShiftSheet } from './ShiftSheet';

interface PreviewOptionsProps {
  loaded: LoadedPreview;
  onChange: (changes: Partial<ImportRequest>) => void;
  onChangeFileTeam: () => void;
}

/** The ways to read the same file differently: another team, shifted kick-offs, date order, every date. */
export function PreviewOptions({
  loaded: { request, preview },
  onChange,
  onChangeFileTeam,
}: PreviewOptionsProps): ReactElement {
  const { t } = useTranslation('fixtureImport');
  const getShiftText = useShiftText();
  const season = useCurrentSeason();
  const [isShifting, setIsShifting] = useState(false);
  const { teamName, suggestedShiftMinutes, outsideSeasonCount, assumedDateOrder } = preview;
  const isDayFirst = assumedDateOrder === 'day_first';
  const shiftMinutes = request.shiftMinutes ?? 0;
  const timedFixture = preview.changes.find(
    ({ kind, fixture }) => kind !== 'removed' && fixture.kickoffTime !== null,
  )?.fixture;

  function applyShift(minutes: number): void {
    setIsShifting(false);
    onChange({ shiftMinutes: minutes });
  }

  return (
    <>
      {(teamName !== null || timedFixture) && (
        <View className="-my-2 flex-row flex-wrap gap-x-2">
          {teamName !== null && (
            <View className="max-w-full">
              <Chip
                icon="people"
                tone="default"
                label={teamName}
                aria-label={t('preview.changeTeam', { name: teamName })}
                onPress={onChangeFileTeam}
              />
            </View>
          )}
          {timedFixture && (
            <Chip
              icon="time"
              tone={shiftMinutes === 0 ? 'default' : 'accent'}
              label={
                shiftMinutes === 0
                  ? t('shift.title')
                  : t('shift.chip', { shift: getShiftText(shiftMinutes) })
              }
              onPress={() => setIsShifting(true)}
            />
          )}
        </View>
      )}
      {assumedDateOrder !== null && (
        <Notice
          tone="warning"
          icon="calendar"
          message={t(`preview.dateOrder.${assumedDateOrder}`)}
          action={{
            label: t(isDayFirst ? 'source.readMonthFirst' : 'source.readDayFirst'),
            onPress: () => onChange({ isMonthFirst: isDayFirst }),
          }}
        />
      )}
      {suggestedShiftMinutes !== null && shiftMinutes === 0 && (
        <Notice
          tone="warning"
          icon="time"
          message={t('shift.suggestion', { shift: getShiftText(suggestedShiftMinutes) })}
          action={{ label: t('shift.accept'), onPress: () => applyShift(suggestedShiftMinutes) }}
        />
      )}
      {season && outsideSeasonCount > 0 && (
        <Notice
          icon="calendar"
          message={t('preview.outsideSeason', {
            count: outsideSeasonCount,
            start: season.preseasonStart,
            end: season.seasonEnd,
          })}
          action={{
            label: t('preview.includeAll'),
            onPress: () => onChange({ includesAllDates: true }),
          }}
        />
      )}
      {request.includesAllDates && (
        <Notice
          icon="calendar"
          message={t('preview.allDates')}
          action={{
            label: t('preview.seasonOnly'),
            onPress: () => onChange({ includesAllDates: false }),
          }}
        />
      )}
      {isShifting && timedFixture && (
        <ShiftSheet
          example={timedFixture}
          appliedMinutes={shiftMinutes}
          onApply={applyShift}
          onClose={() => setIsShifting(false)}
        />
      )}
    </>
  );
}
