import { useRouter } from 'expo-router';

import { routes } from '@/core/routes';

/** Returns a function that pops the screen, or opens Home when the screen is the only one. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(routes.home));
}
