import type { ReactElement } from 'react';

import { AwaitingApproval } from '@/components/account/AwaitingApproval';

export default function ApprovalRoute(): ReactElement {
  return <AwaitingApproval navigation="back" />;
}
