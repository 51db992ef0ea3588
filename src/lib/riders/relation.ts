import type { UserSummary } from '@/api/generated';

export function describeRelation({ isFollowing, isFollower }: Partial<UserSummary> = {}): string {
  if (isFollowing) return isFollower ? 'Friends' : 'You follow them';
  return isFollower ? 'Follows you' : 'Rider';
}
