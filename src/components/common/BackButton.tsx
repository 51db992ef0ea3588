import { useRouter } from 'expo-router';

import { IconButton } from './IconButton';

export function BackButton() {
  const router = useRouter();
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      variant="plain"
      onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
    />
  );
}
