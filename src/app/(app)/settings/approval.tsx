import type { ReactElement } from 'react';

import { AwaitingApproval } from '@/components/account/AwaitingApproval';

export default function ApprovalScreen(): ReactElement {
  return <AwaitingApproval navigation="back" />;
}
