import { type ComponentProps, Fragment, type ReactNode } from 'react';

import { GuestPrompt } from '@/components/common/GuestPrompt';
import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { useUserId } from '@/hooks/useUserId';

interface AccountGateProps extends Pick<ComponentProps<typeof Screen>, 'title' | 'navigation'> {
  prompt?: ComponentProps<typeof GuestPrompt>;
  /** The whole screen for a signed-in user. */
  children: ReactNode;
}

const DEFAULT_PROMPT = {
  icon: 'radio-outline',
  title: 'Sign in to see live riders',
  message:
    'With an account you see who is out right now, follow friends and find your way to them.',
} as const;

/** Shows a guest the sign-in prompt. The key drops one account's data when another signs in. */
export function AccountGate({ prompt = DEFAULT_PROMPT, children, ...header }: AccountGateProps) {
  const userId = useUserId();
  if (userId) return <Fragment key={userId}>{children}</Fragment>;
  return (
    <Screen {...header} actions={<RescueButton variant="plain" />}>
      <GuestPrompt {...prompt} />
    </Screen>
  );
}
