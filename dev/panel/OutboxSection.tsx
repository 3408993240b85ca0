import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { apiClient } from '@/services/api/client';

interface Message {
  to: string;
  subject: string;
  text: string;
}

const SHOWN_MESSAGE_COUNT = 2;

/** Returns the first link in `text`, on the server's address as this device reaches it. */
function findLink(text: string): string | undefined {
  return /https?:\/\/\S+/
    .exec(text)?.[0]
    .replace(/^https?:\/\/[^/]+/, apiClient.defaults.baseURL ?? '');
}

export function OutboxSection(): ReactElement {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['outbox'],
    queryFn: async () => (await apiClient.get<Message[]>('/dev/outbox')).data,
    refetchInterval: 2000,
  });

  return (
    <>
      <SectionLabel>Mail outbox</SectionLabel>
      {messages.length === 0 && (
        <Text tone="muted">
          {isError
            ? `No server at ${apiClient.defaults.baseURL}.`
            : 'Passcodes and parent links appear here.'}
        </Text>
      )}
      {messages.slice(0, SHOWN_MESSAGE_COUNT).map(({ to, subject, text }, index) => {
        const link = findLink(text);
        return (
          <Card key={index} padding="compact" className="gap-1">
            <Text variant="caption" tone="muted">
              {to}
            </Text>
            <Text variant="bodyStrong" selectable>
              {subject}
            </Text>
            <Text variant="caption" selectable numberOfLines={4}>
              {text}
            </Text>
            {link && (
              <TextButton
                icon="open"
                label="Open the link"
                onPress={() => void Linking.openURL(link)}
              />
            )}
          </Card>
        );
      })}
    </>
  );
}
