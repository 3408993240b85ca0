import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useTeamErrorMessage } from '@/hooks/teams/useTeamErrorMessage';

/** Shows why a team or fixture call failed. Renders nothing while `error` is null. */
export function TeamErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const getErrorMessage = useTeamErrorMessage();
  return error && <Notice tone="danger" message={getErrorMessage(error)} />;
}
