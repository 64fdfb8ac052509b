import { MAX_MESSAGE_LENGTH } from '@book-lovers/core/limits';
import { countCodePoints } from '@book-lovers/core/text/text-schema';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, type ReactNode } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { canSendDraft, type Outbox } from '../../../data/chat/outbox';
import { IconButton } from '../../../ui/controls/icon-button';
import { LengthCounter } from '../../../ui/forms/length-counter';
import { Notice } from '../../../ui/layout/notice';
import {
  createStylesHook,
  MAX_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
  useColors,
} from '../../../ui/theme';
import { useIsOnline } from '../../../state/connection/connection-provider';
import { ChatFooter } from './chat-footer';
import { MultilineInput } from './multiline-input';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH * 0.9;

const useStyles = createStylesHook((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    // A multiline input on iOS ignores `paddingVertical`.
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
    lineHeight: 20,
  },
}));

interface ComposerProps {
  outbox: Outbox;
  /** A button before the input. */
  leading?: ReactNode;
  /** Notices above the input. */
  children?: ReactNode;
}

export function Composer({
  outbox,
  leading,
  children,
}: ComposerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const isOnline = useIsOnline();
  const { draft, hasStorageError } = useStore(outbox.state);
  const canSend = isOnline && canSendDraft(draft);
  const length = countCodePoints(draft.body.trim());

  function sendDraft(): void {
    if (canSend) {
      void outbox.sendDraft();
    }
    // A browser moves the focus to the pressed button, which closes the keyboard.
    if (Platform.OS === 'web') {
      inputRef.current?.focus();
    }
  }

  return (
    <ChatFooter offlineDetail="Your draft is kept.">
      {hasStorageError && (
        <Notice
          tone="error"
          message="Your draft can't be saved on this device."
        />
      )}
      {children}
      {length >= MIN_COUNTED_LENGTH && (
        <LengthCounter length={length} maxLength={MAX_MESSAGE_LENGTH} />
      )}
      <View style={styles.controls}>
        {leading}
        <MultilineInput
          inputProps={{
            ref: inputRef,
            'aria-label': 'Message',
            placeholder: 'Write a message',
            placeholderTextColor: colors.textMuted,
            maxFontSizeMultiplier: MAX_TEXT_SCALE,
            value: draft.body,
            onChangeText: (body) => outbox.updateDraft({ body }),
            style: styles.input,
          }}
          onSubmitKey={sendDraft}
        />
        <IconButton
          label="Send"
          icon={ArrowUp}
          isFilled
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </ChatFooter>
  );
}
