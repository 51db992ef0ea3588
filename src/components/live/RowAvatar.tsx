import { useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/common/Avatar';

const MIN_WIDTH_PT = 350;

/** A list row's avatar. On a narrow screen, or with large text, it leaves its room to the name. */
export function RowAvatar({ name }: { name: string }) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_PT ? <Avatar name={name} /> : null;
}
