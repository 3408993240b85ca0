import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { SymptomCheckForm } from '@/components/safety/headInjury/SymptomCheckForm';
import { MissingRecordScreen } from '@/components/safety/MissingRecordScreen';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';

export default function SymptomCheckRoute(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack('/safety');
  const { currentCase, recordCheck } = useHeadInjury();
  if (!currentCase) return <MissingRecordScreen subject="headInjury.noCase" />;

  function handleSubmit(symptoms: string[], isEmergency: boolean): void {
    recordCheck(symptoms);
    if (isEmergency) router.replace('/guidance');
    else goBack();
  }

  return <SymptomCheckForm onSubmit={handleSubmit} />;
}
