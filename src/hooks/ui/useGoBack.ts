import { useRouter, type Href } from 'expo-router';

/** Returns a function that goes back, or to `fallbackHref` when a cold deep link left no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
