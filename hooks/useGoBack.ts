import { useRouter } from 'expo-router';

/** Leaves the screen. One that a link opened has nothing beneath it, and leads to Jobs. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
