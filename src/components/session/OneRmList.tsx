import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import {
  findCurrentOneRm,
  ONE_RM_LIFT_IDS,
  resolveOneRmMode,
  type OneRmFigure,
  type OneRmLiftId,
} from '@/domain/progression/oneRm';
import type { OneRmContext } from '@/domain/progression/types';
import { getExerciseName } from '@/utils/exerciseText';
import { formatKg } from '@/utils/format';

import { OneRmSheet } from './OneRmSheet';

/** An estimate is not accurate to a fraction of a kilogram; an entered figure shows as entered. */
function getShownKg(figure: OneRmFigure | null): number | null {
  if (!figure) return null;
  return figure.source === 'logged' ? Math.round(figure.kg) : figure.kg;
}

export function OneRmList({ context }: { context: OneRmContext }): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'oneRm' });
  const [editedLiftId, setEditedLiftId] = useState<OneRmLiftId | null>(null);

  return (
    <>
      <ListGroup>
        {ONE_RM_LIFT_IDS.map((liftId) => {
          const figure = findCurrentOneRm(liftId, context);
          const kg = getShownKg(figure);
          return (
            <ListRow
              key={liftId}
              title={getExerciseName(liftId)}
              subtitle={figure ? t(`sources.${figure.source}`, { date: figure.date }) : t('none')}
              trailing={
                kg === null ? (
                  <Text variant="bodyStrong" tone="accent">
                    {t('add')}
                  </Text>
                ) : (
                  <Text variant="figureMedium" maxFontSizeMultiplier={1.3}>
                    {formatKg(kg)}
                  </Text>
                )
              }
              onPress={() => setEditedLiftId(liftId)}
            />
          );
        })}
      </ListGroup>
      {editedLiftId && (
        <OneRmSheet
          liftId={editedLiftId}
          source={resolveOneRmMode(context.oneRmMode, context.age)}
          currentKg={getShownKg(findCurrentOneRm(editedLiftId, context))}
          onClose={() => setEditedLiftId(null)}
        />
      )}
    </>
  );
}
