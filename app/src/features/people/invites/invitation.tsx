import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../../../ui/cover/cover';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { InviteCard } from './invite-card';

const COVERS = [
  { width: 62, title: 'Kokoro', author: 'Natsume Sōseki' },
  { width: 84, title: 'A Room with a View', author: 'E. M. Forster' },
  { width: 62, title: 'Orlando', author: 'Virginia Woolf' },
];

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  covers: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    marginVertical: SPACING.sm,
  },
});

interface InvitationProps {
  inviteCode: string;
  message: string;
}

/** Shows nothing about the inviter, because visitors are signed out. */
export function Invitation({
  inviteCode,
  message,
}: InvitationProps): ReactNode {
  return (
    <View style={styles.container}>
      <InviteCard inviteCode={inviteCode}>
        <View style={styles.covers}>
          {COVERS.map(({ width, title, author }) => (
            <Cover
              key={title}
              book={{ title, authors: [author], coverUrl: null }}
              width={width}
            />
          ))}
        </View>
        <Text role="heading" variant="title" align="center">
          You're invited
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </InviteCard>
    </View>
  );
}
