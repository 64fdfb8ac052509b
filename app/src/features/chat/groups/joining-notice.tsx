import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Text } from '../../../ui/controls/text';
import { Notice } from '../../../ui/layout/notice';

export const PRIVATE_BOOK_WARNING =
  'This book is private. Everyone invited will see that you have it, and the group will see your progress and your stars. Nobody else will.';

/** Says what starting or joining a group does to the member's `entry` for its book. */
export function JoiningNotice({
  entry,
}: {
  entry: WheelEntry | undefined;
}): ReactNode {
  if (entry?.isPrivate) {
    return <Notice icon={Lock} message={PRIVATE_BOOK_WARNING} />;
  }
  return (
    <Text variant="caption" color="textMuted" align="center">
      {entry ? '' : 'The book goes on your pile. '}
      The group will see your progress.
    </Text>
  );
}
