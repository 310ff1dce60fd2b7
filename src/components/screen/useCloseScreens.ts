import { useNavigation, useRoute, useRouter } from 'expo-router';
import { useState } from 'react';

/**
 * Returns a function that closes the last `screenCount` screens up to this one, and any opened since. It finds them by
 * key, so it is safe to call after a slow write: it does nothing when the user has already left them.
 */
export function useCloseScreens(screenCount = 1): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  const route = useRoute();

  function getStackKeys(): string[] {
    return navigation.getState()?.routes.map(({ key }) => key) ?? [];
  }

  const [firstKey] = useState(() => {
    const keys = getStackKeys();
    // Home, at index 0, is never closed.
    return keys[Math.max(1, keys.indexOf(route.key) - screenCount + 1)];
  });

  return () => {
    const keys = getStackKeys();
    if (firstKey && keys.includes(firstKey)) router.dismiss(keys.length - keys.indexOf(firstKey));
  };
}
