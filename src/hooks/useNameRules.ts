import { useTranslation } from 'react-i18next';

const MAXIMUM_NAME_LENGTH = 120;

interface NameRules {
  validate: (text: unknown) => string | true;
}

/** Returns react-hook-form rules for a club, town, team or opponent. Without `requiredMessage` it is optional. */
export function useNameRules(requiredMessage?: string): NameRules {
  const { t } = useTranslation('teams');
  return {
    validate: (text) => {
      const name = String(text).trim();
      if (name === '') return requiredMessage ?? true;
      return (
        name.length <= MAXIMUM_NAME_LENGTH ||
        t('errors.nameTooLong', { limit: MAXIMUM_NAME_LENGTH })
      );
    },
  };
}
