import { router } from 'expo-router';

/** Goes back, or to the Library if a link or a reload opened this screen without a history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
