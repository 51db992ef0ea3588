import { useRouter } from 'expo-router';

import { IconButton, type IconButtonProps } from './IconButton';

/** The route parameters that make the Rescue sheet show another rider's position too. */
export type RescueParameters = Record<string, string>;

interface RescueButtonProps extends Pick<IconButtonProps, 'variant' | 'size' | 'hasCaption'> {
  parameters?: RescueParameters;
}

export function RescueButton({ parameters, variant = 'outlined', ...props }: RescueButtonProps) {
  const router = useRouter();
  return (
    <IconButton
      icon="help-buoy-outline"
      label="Rescue"
      color="danger"
      variant={variant}
      onPress={() => router.navigate({ pathname: '/rescue', params: parameters })}
      {...props}
    />
  );
}
