import { useRouter } from 'expo-router';

import { Button } from './Button';
import type { IconName } from './Icon';
import { StateView } from './StateView';

/** The guest state of a screen that needs an account. */
export function GuestPrompt(props: { icon: IconName; title: string; message: string }) {
  const router = useRouter();
  return (
    <StateView {...props}>
      <Button label="Sign in" onPress={() => router.push('/sign-in')} />
      <Button label="Create account" variant="secondary" onPress={() => router.push('/sign-up')} />
    </StateView>
  );
}
