import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { getInitials } from '@/utils/text';

import { AppText } from './AppText';

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
      <AppText
        variant={size > 40 ? 'heading' : 'captionStrong'}
        color="secondaryText"
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
}));
