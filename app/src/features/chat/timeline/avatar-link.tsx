import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** An avatar that opens its member's wheel. A former member's does nothing. */
export function AvatarLink({
  member,
  onNavigate,
}: {
  member: MemberSummary | null;
  /** Runs before the screen changes, to close a sheet. */
  onNavigate?: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const avatar = <Avatar member={member} size={34} />;
  if (!member) {
    return <View style={styles.target}>{avatar}</View>;
  }
  return (
    <Touchable
      aria-label={`Open the wheel of ${member.displayName}`}
      onPress={() => {
        onNavigate?.();
        navigation.navigate('MemberWheel', { memberId: member.id });
      }}
      style={styles.target}
    >
      {avatar}
    </Touchable>
  );
}
