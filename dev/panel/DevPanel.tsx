import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import { themes } from '@/constants/theme';

import type { DevServices } from '../createDevServices';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { LoginSection } from './LoginSection';
import { OutboxSection } from './OutboxSection';

const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

/** A tab on the screen's edge that opens the test logins, the mail outbox and the stand-ins' controls. */
export function DevPanel({ services }: { services: DevServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Development tools"
        hitSlop={14}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabText}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <QueryClientProvider client={queryClient}>
        <Sheet visible label="Development only" title="Dev tools" onClose={closePanel}>
          <OutboxSection />
          <LoginSection services={services} onSignIn={closePanel} />
          <ClockSection clock={services.clock} />
          <BillingSection billing={services.billing} />
        </Sheet>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '32%',
    width: 15,
    paddingVertical: 6,
    alignItems: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: themes.dark.club,
  },
  tabText: {
    fontSize: 10,
    lineHeight: 12,
    fontWeight: '700',
    textAlign: 'center',
    color: themes.dark.background,
  },
});
