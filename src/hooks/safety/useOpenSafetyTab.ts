import { useRouter } from 'expo-router';

/** Returns a function that shows the Safety tab and closes any screens stacked above the tabs. */
export function useOpenSafetyTab(): () => void {
  const router = useRouter();
  return () => (router.canDismiss() ? router.dismissTo('/safety') : router.navigate('/safety'));
}
