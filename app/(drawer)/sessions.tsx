import { Screen } from '@/components/common/Screen';
import { MySessions } from '@/components/sessions/MySessions';

export default function SessionsRoute() {
  return (
    <Screen title="My Sessions" navigation="menu">
      <MySessions />
    </Screen>
  );
}
