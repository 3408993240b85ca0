import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleRow } from '@/components/coaching/RuleRow';
import { ExerciseAlternatives } from '@/components/exercise/ExerciseAlternatives';
import { ExerciseAreas } from '@/components/exercise/ExerciseAreas';
import { ExerciseClip } from '@/components/exercise/ExerciseClip';
import { ExerciseCues } from '@/components/exercise/ExerciseCues';
import { ExerciseHistory } from '@/components/exercise/ExerciseHistory';
import { ExercisePainNotice } from '@/components/exercise/ExercisePainNotice';
import { ExerciseTags } from '@/components/exercise/ExerciseTags';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { UnavailableScreen } from '@/components/ui/UnavailableScreen';
import { findExercise } from '@/domain/programme/catalogue';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { getExerciseName } from '@/utils/exerciseText';

export default function ExerciseRoute(): ReactElement {
  const { t } = useTranslation('exerciseDetail');
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const exercise = findExercise(id);

  if (!exercise) {
    return (
      <UnavailableScreen
        navigation="back"
        headerTitle={t('unknownName')}
        icon="barbell"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: goBack }}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        label={t(`categories.${exercise.category}`)}
        title={getExerciseName(id)}
      />
      <ExerciseTags exercise={exercise} />
      <ExercisePainNotice exercise={exercise} />
      <ExerciseClip exerciseId={id} />
      <ExerciseCues exerciseId={id} />
      <ExerciseAreas exercise={exercise} />
      <ExerciseHistory exercise={exercise} />
      <ExerciseAlternatives exerciseId={id} />
      <SectionLabel>{t('rules')}</SectionLabel>
      <ListGroup>
        {exercise.ruleIds.map((ruleId) => (
          <RuleRow key={ruleId} ruleId={ruleId} />
        ))}
      </ListGroup>
    </Screen>
  );
}
