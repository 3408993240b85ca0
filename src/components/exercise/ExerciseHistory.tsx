import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureTiles } from '@/components/ui/FigureTiles';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { isGymLift } from '@/domain/programme/catalogue';
import type { Exercise } from '@/domain/programme/types';
import { findCurrentOneRm } from '@/domain/progression/oneRm';
import { useOneRmContext } from '@/hooks/progress/useOneRmContext';
import { formatKg } from '@/utils/format';

import { ExerciseResultRow } from './ExerciseResultRow';

const INITIAL_RESULT_COUNT = 3;
const PAGE_SIZE = 10;

function HistoryContent({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation('exerciseDetail', { keyPrefix: 'history' });
  const { context, isLoading } = useOneRmContext();
  const [shownCount, setShownCount] = useState(INITIAL_RESULT_COUNT);
  if (isLoading) return <Skeleton count={2} />;

  const results = context.history.results.get(exercise.id) ?? [];
  const oneRm = isGymLift(exercise) ? findCurrentOneRm(exercise.id, context) : null;
  return (
    <>
      {oneRm && (
        <FigureTiles
          tiles={[
            {
              figure: formatKg(Math.round(oneRm.kg)),
              label: t(oneRm.source === 'tested' ? 'testedOneRm' : 'oneRm'),
            },
            { figure: String(results.length), label: t('sessionCount', { count: results.length }) },
          ]}
        />
      )}
      {results.length === 0 ? (
        <Notice icon="time-outline" message={t('empty')} />
      ) : (
        <ListGroup>
          {results
            .slice(-shownCount)
            .reverse()
            .map((result) => (
              <ExerciseResultRow key={`${result.sessionId}:${result.slot.id}`} result={result} />
            ))}
          {results.length > shownCount && (
            <TextButton
              label={t('showMore')}
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}

export function ExerciseHistory({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation('exerciseDetail');
  return (
    <>
      <SectionLabel>{t('history.title')}</SectionLabel>
      <HistoryContent exercise={exercise} />
    </>
  );
}
