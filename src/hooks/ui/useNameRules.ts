import { useTranslation } from 'react-i18next';

export const MAX_NAME_LENGTH = 120;
/** The server refuses these. A paste from a spreadsheet can bring a tab or a line break. */
const CONTROL_CHARACTER = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]/;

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
      if (CONTROL_CHARACTER.test(name)) return t('errors.nameHasHiddenCharacter');
      return name.length <= MAX_NAME_LENGTH || t('errors.nameTooLong', { limit: MAX_NAME_LENGTH });
    },
  };
}
