import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { apiClient } from '@/services/api/client';
import { signIn, signOut } from '@/services/authentication';
import type { Services } from '@/services/ServicesContext';
import type { Account } from '@/types/records';

interface LoginSectionProps {
  services: Services;
  onSignIn: () => void;
}

export function LoginSection({ services, onSignIn }: LoginSectionProps): ReactElement {
  const { data: logins = [] } = useQuery({
    queryKey: ['logins'],
    queryFn: async () =>
      (await apiClient.get<{ email: string; description: string }[]>('/dev/logins')).data,
  });

  async function switchLogin(email: string): Promise<void> {
    await signOut(services);
    const { data } = await apiClient.post<{ token: string; account: Account }>('/dev/sign-in', {
      email,
    });
    await signIn(services, data.token, data.account);
    onSignIn();
  }

  return (
    <>
      <SectionLabel>Test logins</SectionLabel>
      <ListGroup>
        {logins.map(({ email, description }) => (
          <ListRow
            key={email}
            title={description}
            subtitle={email}
            onPress={() => void switchLogin(email)}
          />
        ))}
      </ListGroup>
    </>
  );
}
