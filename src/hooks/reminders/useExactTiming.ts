import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

interface ExactTiming {
  /** True until the phone has answered. */
  isTimingExact: boolean;
  requestExactTiming: () => void;
}

/** Returns whether notifications arrive at their scheduled time, and the way to ask for that. */
export function useExactTiming(): ExactTiming {
  const { notifications } = useServices();
  const { data: isTimingExact = true, refetch } = useQuery({
    queryKey: ['exactTiming'],
    queryFn: () => notifications.isTimingExact(),
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestExactTiming(),
    onSettled: () => refetch(),
  });
  return { isTimingExact, requestExactTiming: () => mutate() };
}
