import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ImportPreviewLoader } from '@/hooks/fixtures/useImportPreview';
import { useTeamErrorMessage } from '@/hooks/teams/useTeamErrorMessage';
import { toApiError } from '@/services/api/errors';
import { MAX_FILE_MEGABYTES } from '@/services/fixtureFiles';

/** Says why the last preview failed, with the step that may fix it. Renders nothing otherwise. */
export function PreviewErrorNotice({
  loader: { error, lastRequest, loadPreview },
}: {
  loader: ImportPreviewLoader;
}): ReactElement | null {
  const { t } = useTranslation(['fixtureImport', 'common']);
  const getErrorMessage = useTeamErrorMessage();
  if (error === null || lastRequest === undefined) return null;

  const { status, code } = toApiError(error);
  if (status === 413) {
    return (
      <Notice tone="danger" message={t('source.tooLarge', { megabytes: MAX_FILE_MEGABYTES })} />
    );
  }
  if (code === 'dates_month_first' || code === 'dates_day_first') {
    const isMonthFirst = code === 'dates_month_first';
    const label = t(isMonthFirst ? 'source.readMonthFirst' : 'source.readDayFirst');
    const onPress = (): void => loadPreview({ ...lastRequest, isMonthFirst });
    return <Notice tone="warning" message={getErrorMessage(error)} action={{ label, onPress }} />;
  }
  const canRetry = status === null || status === 429 || status >= 500;
  const retry = { label: t('common:actions.retry'), onPress: () => loadPreview(lastRequest) };
  return (
    <Notice tone="danger" message={getErrorMessage(error)} action={canRetry ? retry : undefined} />
  );
}
