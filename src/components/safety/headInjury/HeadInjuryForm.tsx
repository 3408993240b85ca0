import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmergencyLink } from '@/components/safety/EmergencyLink';
import { Button } from '@/components/ui/Button';
import { FormChoiceField } from '@/components/ui/form/FormChoiceField';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { needsParentApproval } from '@/domain/account/planAccess';
import { addDays } from '@/domain/calendar';
import { useAccount } from '@/hooks/account/useAccount';
import { useToday } from '@/hooks/time/useToday';
import type { CalendarDate } from '@/types/records';

import { AdviceCard } from '../AdviceCard';
import { BulletList } from '../BulletList';
import { SafetyScreen } from '../SafetyScreen';

const DAY_CHOICES = ['today', 'yesterday', 'earlier'] as const;
const EFFECTS = ['guidance', 'timeline', 'doctor'] as const;

interface FormValues {
  day: (typeof DAY_CHOICES)[number];
  earlierDate: CalendarDate | null;
}

function getInjuryDate({ day, earlierDate }: FormValues, today: CalendarDate): CalendarDate {
  if (day === 'yesterday') return addDays(today, -1);
  return day === 'earlier' && earlierDate !== null ? earlierDate : today;
}

export function HeadInjuryForm({
  onSubmit,
}: {
  onSubmit: (injuryDate: CalendarDate) => void;
}): ReactElement {
  const { t } = useTranslation('safety');
  const today = useToday();
  const account = useAccount();
  const notifiesParent = needsParentApproval(account, today) && account.approval === 'approved';
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: { day: 'today', earlierDate: null },
  });
  const day = useWatch({ control, name: 'day' });
  const effects = [
    ...EFFECTS.map((id) => t(`headInjury.report.effects.${id}`)),
    ...(notifiesParent ? [t('headInjury.report.parent')] : []),
  ];

  function validateDate(date: string | null, values: FormValues): string | true {
    if (values.day !== 'earlier') return true;
    if (!date) return t('headInjury.report.dateRequired');
    return date <= today || t('headInjury.report.dateInFuture');
  }

  return (
    <SafetyScreen
      footer={
        <Button
          label={t('headInjury.report.confirm')}
          variant="danger"
          icon="lock-closed"
          disabled={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={handleSubmit((values) => onSubmit(getInjuryDate(values, today)))}
        />
      }
    >
      <ScreenHeader
        navigation="close"
        fallbackHref="/safety"
        label={t('headInjury.report.label')}
        title={t('headInjury.report.title')}
        description={t('headInjury.report.description')}
      />
      <EmergencyLink />
      <FormChoiceField
        control={control}
        name="day"
        variant="segments"
        label={t('headInjury.report.when')}
        options={DAY_CHOICES.map((value) => ({ value, label: t(`headInjury.report.${value}`) }))}
      />
      {day === 'earlier' && (
        <FormDateField
          control={control}
          name="earlierDate"
          label={t('headInjury.report.date')}
          maximumDate={today}
          rules={{ validate: validateDate }}
        />
      )}
      <AdviceCard
        label={t('headInjury.report.effectsLabel')}
        title={t('headInjury.report.effectsTitle')}
      >
        <BulletList items={effects} />
      </AdviceCard>
    </SafetyScreen>
  );
}
