import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { findAlternatives } from '@/domain/programme/alternatives';
import { usePlayerAge } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/account/useProfile';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { formatLocations, getExerciseName, getImplementName } from '@/utils/exerciseText';

const INITIAL_ROW_COUNT = 4;

/** Lists only what the player could do today, given their equipment, age and pain reports. */
export function ExerciseAlternatives({ exerciseId }: { exerciseId: string }): ReactElement | null {
  const { t } = useTranslation('exerciseDetail');
  const router = useRouter();
  const [isExpanded, setIsExpanded] = useState(false);
  const equipment = useProfile()?.equipment ?? 'gym';
  const age = usePlayerAge();
  const avoidedAreas = useSafetyStatus().painRestrictions.map(({ area }) => area);

  const alternatives = findAlternatives(exerciseId, { equipment, age, avoidedAreas });
  if (alternatives.length === 0) return null;
  const shownAlternatives = isExpanded ? alternatives : alternatives.slice(0, INITIAL_ROW_COUNT);

  return (
    <>
      <SectionLabel>{t('alternatives.title')}</SectionLabel>
      <ListGroup>
        {shownAlternatives.map(({ id, implement, locations }) => (
          <ListRow
            key={id}
            title={getExerciseName(id)}
            subtitle={`${getImplementName(implement)} · ${formatLocations(locations)}`}
            onPress={() => router.push({ pathname: '/exercise/[id]', params: { id } })}
          />
        ))}
        {shownAlternatives.length < alternatives.length && (
          <TextButton
            label={t('alternatives.showAll', { count: alternatives.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}
