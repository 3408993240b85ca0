import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { findExercise } from '@/domain/programme/catalogue';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { listSlotPositions, type SetPosition } from '@/domain/session/setOrder';
import { getExerciseName } from '@/utils/exerciseText';

import { EditSetSheet } from '../entry/EditSetSheet';
import { SetLine } from '../entry/SetLine';

/** Every set of a past session. A tap corrects one, or fills in one that was never logged. */
export function LoggedSetList({ session, sets }: SessionWithSets): ReactElement {
  const { t } = useTranslation('session');
  const [editedPosition, setEditedPosition] = useState<SetPosition | null>(null);

  return (
    <>
      <SectionLabel>{t('summary.loggedSets')}</SectionLabel>
      <Text variant="caption" tone="muted" className="-mt-1 px-1">
        {t('summary.correctHint')}
      </Text>
      {session.slots.map((slot) => (
        <Card key={slot.id} padding="none" className="px-3.5 pb-1 pt-3">
          <Text variant="subheading" role="heading">
            {getExerciseName(slot.exerciseId)}
          </Text>
          <View>
            {listSlotPositions(slot, sets).map((position) => (
              <Pressable
                key={position.log?.id ?? position.setNumber}
                role="button"
                accessibilityHint={t('set.editHint')}
                disabled={!findExercise(slot.exerciseId)}
                onPress={() => setEditedPosition(position)}
                className="active:opacity-60"
              >
                <SetLine position={position} openText={t('set.notLogged')} />
              </Pressable>
            ))}
          </View>
        </Card>
      ))}
      {editedPosition && (
        <EditSetSheet
          session={session}
          position={editedPosition}
          onClose={() => setEditedPosition(null)}
        />
      )}
    </>
  );
}
