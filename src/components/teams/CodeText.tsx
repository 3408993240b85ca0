import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { formatJoinCode } from '@/domain/clubs/joinCodes';

const INVITE_CODE_LENGTH = 6;

/** A code, large enough to read across a changing room. A long press copies it. */
export function CodeText({ code }: { code: string }): ReactElement {
  return (
    <Text
      selectable
      variant={code.length > INVITE_CODE_LENGTH ? 'figureLarge' : 'figureHero'}
      tone="accent"
      aria-label={[...code].join(' ')}
      className="text-center"
    >
      {formatJoinCode(code)}
    </Text>
  );
}
