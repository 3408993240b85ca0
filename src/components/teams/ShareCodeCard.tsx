import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useShareCode } from '@/hooks/teams/useShareCode';
import type { Team } from '@/types/records';

import { CodeText } from './CodeText';

interface ShareCodeCardProps {
  team: Team;
  /** Shown in place of the team's invite code. */
  organiserCode?: string;
}

export function ShareCodeCard({ team, organiserCode }: ShareCodeCardProps): ReactElement {
  const { t } = useTranslation('teams');
  const kind = organiserCode === undefined ? 'invite' : 'organiser';
  const code = organiserCode ?? team.inviteCode;
  const { shareCode, hasFailed } = useShareCode(team, kind, code);

  return (
    <Card className="gap-3">
      <View className="items-center gap-1">
        <Text variant="label">{t(`share.${kind}.label`)}</Text>
        <CodeText code={code} />
        <Text variant="caption" tone="muted" className="text-center">
          {t(`share.${kind}.hint`)}
        </Text>
      </View>
      {hasFailed && <Notice tone="warning" message={t('share.failed')} />}
      <Button label={t(`share.${kind}.action`)} icon="share-outline" onPress={shareCode} />
    </Card>
  );
}
