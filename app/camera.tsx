import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { SessionCamera } from '@/components/photos/SessionCamera';

export default function CameraRoute() {
  return (
    <Screen title="Camera" actions={<RescueButton variant="plain" />}>
      <SessionCamera />
    </Screen>
  );
}
