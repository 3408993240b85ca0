import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { PlannedSession } from '@/domain/planning/types';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useReasonText } from '@/hooks/ui/useReasonText';
import type { Reason } from '@/types/records';
import { getSessionTitle } from '@/utils/sessionText';

interface MoveRefusalProps {
  session: PlannedSession;
  reason: Reason;
  onOverride: (overrideKey: string) => void;
}

/** Says why a day refused `session`. The sentence opens the rule behind it. */
export function MoveRefusal({ session, reason, onOverride }: MoveRefusalProps): ReactElement {
  const { t } = useTranslation(['week', 'ui']);
  const router = useRouter();
  const getReasonText = useReasonText();
  const { overrideKey, ruleId } = reason;
  const outcome = t('move.stays', { name: getSessionTitle(session.template), date: session.date });
  const message = `${getReasonText(reason)} ${outcome}`;

  useAnnouncement(message);

  return (
    <View className="flex-row items-center gap-2 rounded-lg border-2 border-dashed border-danger px-3">
      <Pressable
        role="link"
        accessibilityHint={t('ui:reason.hint')}
        onPress={() => router.push({ pathname: '/rules/[id]', params: { id: ruleId } })}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 py-2 active:opacity-60"
      >
        <Icon name="close-circle" size={18} tone="danger" />
        <Text variant="caption" tone="danger" className="flex-1">
          {message}
        </Text>
      </Pressable>
      {overrideKey !== null && (
        <TextButton
          label={t('ui:reason.override')}
          size="small"
          onPress={() => onOverride(overrideKey)}
        />
      )}
    </View>
  );
}
