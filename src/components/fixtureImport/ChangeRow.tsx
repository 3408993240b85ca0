import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DateBadge } from '@/components/ui/DateBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/services/haptics';
import type { ImportChange } from '@/types/fixtureImport';
import type { Fixture } from '@/types/records';
import { formatDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/joinDetails';

type Translate = TFunction<['fixtureImport', 'fixtures']>;

interface ChangeRowProps {
  change: ImportChange;
  isTicked: boolean;
  onToggle: () => void;
}

function describeDifferences(t: Translate, previous: Fixture, fixture: Fixture): string {
  const kickoffNote = previous.kickoffTime
    ? t('row.kickoffChanged', { time: previous.kickoffTime })
    : t('row.kickoffAdded');
  return joinDetails([
    previous.date !== fixture.date && t('row.moved', { date: previous.date }),
    previous.home !== fixture.home && t(fixture.home ? 'row.nowHome' : 'row.nowAway'),
    previous.kickoffTime !== fixture.kickoffTime && kickoffNote,
    previous.opponent !== fixture.opponent && t('row.renamed', { opponent: previous.opponent }),
    previous.status !== fixture.status && t(`row.status.${fixture.status}`),
  ]);
}

/** Returns what the organiser should notice about `change`, if anything. */
function describeChange(t: Translate, change: ImportChange, isTicked: boolean): string | null {
  const { kind, fixture, previous, doubt } = change;
  if (previous) return describeDifferences(t, previous, fixture);
  if (kind === 'removed') return t(isTicked ? 'row.willRemove' : 'row.willKeep');
  if (doubt) return t(`row.doubts.${doubt}`);
  if (fixture.status !== 'scheduled') return t(`row.status.${fixture.status}`);
  return change.isVenueGuessed ? t('row.venueGuessed') : null;
}

export function ChangeRow({ change, isTicked, onToggle }: ChangeRowProps): ReactElement {
  const { t } = useTranslation(['fixtureImport', 'fixtures']);
  const { kind, fixture, doubt } = change;
  const isRemoving = kind === 'removed' && isTicked;
  const isInList = kind === 'added' ? isTicked : !isRemoving;
  const note = describeChange(t, change, isTicked);
  const noteTone = doubt === null && (isTicked || kind === 'added') ? 'warning' : 'muted';
  const tickTone = kind === 'removed' ? 'danger' : 'accent';
  // A bye has no venue or kick-off worth showing until it is ticked.
  const details =
    doubt === null || isTicked
      ? `${t(fixture.home ? 'fixtures:home' : 'fixtures:away')} · ${fixture.kickoffTime ?? t('fixtures:kickoffUnknown')}`
      : null;
  const label = t(kind === 'removed' ? 'row.removeLabel' : 'row.label', {
    ...fixture,
    details: [details, note].filter(Boolean).join(', '),
  });

  const content = (
    <View className="min-h-16 flex-row items-center gap-3 py-2.5">
      <DateBadge
        date={fixture.date}
        labelStyle="shortMonth"
        dayTone={isInList ? 'default' : 'muted'}
      />
      <View className="flex-1">
        <Text
          variant="bodyStrong"
          tone={isInList ? 'default' : 'muted'}
          className={isRemoving ? 'line-through' : undefined}
        >
          {fixture.opponent}
        </Text>
        {details !== null && (
          <Text variant="caption" tone="muted">
            {formatDate(fixture.date, 'shortWeekday')} · {details}
          </Text>
        )}
        {note !== null && (
          <Text variant="caption" tone={isRemoving ? 'danger' : noteTone}>
            {note}
          </Text>
        )}
      </View>
      {kind === 'unchanged' ? (
        <Icon name="checkmark" size={20} tone="muted" />
      ) : (
        <Icon
          name={isTicked ? 'checkbox' : 'square-outline'}
          size={24}
          tone={isTicked ? tickTone : 'muted'}
        />
      )}
    </View>
  );

  function handlePress(): void {
    playHaptic('selection');
    onToggle();
  }

  if (kind === 'unchanged') {
    return (
      <View accessible aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={label}
      onPress={handlePress}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
