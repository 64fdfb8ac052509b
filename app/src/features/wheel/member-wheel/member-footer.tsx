import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNotice } from '../../../components/offline-notice';
import type { MessageAccess } from '../../../components/use-message-access';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  messageButton: { flexGrow: 1 },
});

interface MemberFooterProps {
  memberId: string;
  messageAccess: MessageAccess;
  /** Controls beside the button. */
  children: ReactNode;
}

/** "Message", with the rule that disables it. */
export function MemberFooter({
  memberId,
  messageAccess: { canMessage, refusal },
  children,
}: MemberFooterProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <OfflineNotice />
      <View style={styles.actions}>
        {children}
        <Button
          label="Message"
          icon={MessageCircle}
          isCompact
          isDisabled={!canMessage}
          onPress={() => navigation.navigate('Conversation', { memberId })}
          style={styles.messageButton}
        />
      </View>
      {refusal !== null && (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {refusal}
        </Text>
      )}
    </View>
  );
}
