import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useDataExport } from '@/hooks/account/useDataExport';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

const EXPORT_ROWS = [
  { kind: 'everything', icon: 'archive' },
  { kind: 'sets', icon: 'barbell' },
  { kind: 'checkIns', icon: 'pulse' },
] as const;

export default function ExportRoute(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const colors = useThemeColors();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, variables: exportedKind, error } = useDataExport();

  return (
    <Screen>
      <SettingsHeader title={t('title')} description={t('description')} />
      <ListGroup>
        {EXPORT_ROWS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            tone="accent"
            title={t(kind)}
            subtitle={t(`${kind}Detail`)}
            trailing={
              isPending && exportedKind === kind ? (
                <ActivityIndicator aria-label={t('preparing')} color={colors.accentText} />
              ) : (
                <Icon name="share-outline" tone="muted" />
              )
            }
            onPress={isPending ? undefined : () => mutate(kind)}
          />
        ))}
      </ListGroup>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Notice icon="lock-closed" message={t('privacy')} />
    </Screen>
  );
}
