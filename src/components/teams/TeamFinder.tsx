import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import type { ClubSummary, PartnerOffer } from '@/services/api/clubs';
import { playHaptic } from '@/services/haptics';
import { setPendingCode, usePendingCodeStore } from '@/store/pendingCodeStore';
import { showToast } from '@/store/toastStore';
import type { Team } from '@/types/records';

import { ClubSearch } from './ClubSearch';
import { ClubTeamsSheet } from './ClubTeamsSheet';
import { JoinCodeForm } from './JoinCodeForm';
import { NewTeamSheet } from './NewTeamSheet';

type OpenSheet =
  | { kind: 'teams'; club: ClubSummary }
  | { kind: 'newTeam'; club: ClubSummary | null; clubName: string };

interface TeamFinderProps {
  /** A link's code. Defaults to that of a link opened before sign-up. */
  code?: string;
  isSkippable?: boolean;
  /** Receives the team that was joined or created, or null after a skip. */
  onDone: (team: Team | null) => void;
}

/** Every way into a team: search, a code, a link, or a new club and team. */
export function TeamFinder({ code, isSkippable = false, onDone }: TeamFinderProps): ReactElement {
  const { t } = useTranslation('teams');
  const pendingCode = usePendingCodeStore((state) => state.code);
  const linkCode = code ?? pendingCode ?? '';
  const [chosenMode, setChosenMode] = useState<'search' | 'code' | null>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [partner, setPartner] = useState<(PartnerOffer & { code: string }) | null>(null);
  const mode = chosenMode ?? (linkCode === '' ? 'search' : 'code');
  const activePartner = partner?.club.id === sheet?.club?.id ? partner : null;

  function openClub(club: ClubSummary): void {
    setSheet({ kind: 'teams', club });
  }

  function openPartnerClub(offer: PartnerOffer, partnerCode: string): void {
    setPartner({ ...offer, code: partnerCode });
    openClub(offer.club);
  }

  function completeSelection(team: Team | null): void {
    if (team) {
      const key = activePartner?.includesFreeMonth ? 'finder.joinedWithMonth' : 'finder.joined';
      playHaptic('success');
      showToast({ message: t(key, { club: team.clubName, team: team.name }) });
    }
    setSheet(null);
    setPendingCode(null);
    onDone(team);
  }

  return (
    <>
      <SegmentedControl
        label={t('finder.mode')}
        isLabelHidden
        options={[
          { value: 'search', label: t('finder.search'), icon: 'search' },
          { value: 'code', label: t('finder.code'), icon: 'key' },
        ]}
        value={mode}
        onChange={setChosenMode}
      />
      {mode === 'search' ? (
        <ClubSearch
          onSelect={openClub}
          onAddClub={(clubName) => setSheet({ kind: 'newTeam', club: null, clubName })}
        />
      ) : (
        <JoinCodeForm
          key={linkCode}
          initialCode={linkCode}
          onJoined={completeSelection}
          onPartnerOffer={openPartnerClub}
        />
      )}
      {isSkippable && (
        <TextButton label={t('finder.skip')} tone="muted" onPress={() => completeSelection(null)} />
      )}
      {sheet?.kind === 'teams' && (
        <ClubTeamsSheet
          club={sheet.club}
          partnerCode={activePartner?.code ?? null}
          includesFreeMonth={activePartner?.includesFreeMonth ?? false}
          onJoined={completeSelection}
          onAddTeam={() => setSheet({ kind: 'newTeam', club: sheet.club, clubName: '' })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'newTeam' && (
        <NewTeamSheet
          club={sheet.club}
          initialClubName={sheet.clubName}
          partnerCode={activePartner?.code ?? null}
          onCreated={completeSelection}
          onSelectExisting={openClub}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
