import { WHOLE_BOOK_PERCENT } from '@book-lovers/core/chat/message';
import { MAX_MESSAGE_LENGTH } from '@book-lovers/core/limits';
import { countCodePoints } from '@book-lovers/core/text/text-schema';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookPlus from 'lucide-react-native/icons/book-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { canSendDraft } from '../../../data/chat/outbox';
import type { Draft } from '../../../data/chat/outbox-storage';
import type { Timeline } from '../../../data/chat/timeline';
import { useChatClient } from '../../../state/chat/chat-provider';
import { useDraft } from '../../../state/chat/use-channel';
import { useIsOnline } from '../../../state/connection/connection-provider';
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
import { BookPickerSheet } from './book-picker-sheet';
import { ChatFooter } from './chat-footer';
import { DraftAttachments } from './draft-attachments';
import { MultilineInput } from './multiline-input';
import { SpoilerSheet } from './spoiler-sheet';
import { useAllEntries } from './use-channel-details';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH * 0.9;

const useStyles = createStylesHook((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    marginLeft: SPACING.xs,
    marginRight: SPACING.sm,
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
  timeline: Timeline;
  /** The percentage of the book that the member knows. */
  progress?: number;
  /** The spoiler mark of a draft that has none of its own. */
  defaultSpoilerPercent?: number;
  /** Notices above the input. */
  children?: ReactNode;
}

export function Composer({
  timeline,
  progress = 0,
  defaultSpoilerPercent = 0,
  children,
}: ComposerProps): ReactNode {
  const { channel } = timeline;
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const isOnline = useIsOnline();
  const { outbox, sender } = useChatClient();
  const hasStorageError = useStore(
    outbox.state,
    (state) => state.hasStorageError,
  );
  const [openSheet, setOpenSheet] = useState<'book' | 'spoiler'>();
  const entries = useAllEntries();
  const shareableEntries = useMemo(
    () => entries.filter(({ isPrivate }) => !isPrivate),
    [entries],
  );
  const draft = useDraft(channel);
  const canSend = isOnline && canSendDraft(draft);
  const length = countCodePoints(draft.body.trim());
  const spoilerPercent = draft.spoilerPercent ?? defaultSpoilerPercent;

  useEffect(() => {
    if (draft.replyToId) {
      inputRef.current?.focus();
    }
  }, [draft.replyToId]);

  function updateDraft(fields: Partial<Draft>): void {
    outbox.updateDraft(channel, fields);
  }

  function chooseSpoilerMark(): void {
    // A conversation has no book to measure, so its mark is on or off.
    if (channel.kind === 'conversation') {
      updateDraft({
        spoilerPercent: spoilerPercent ? null : WHOLE_BOOK_PERCENT,
      });
    } else {
      setOpenSheet('spoiler');
    }
  }

  function sendDraft(): void {
    if (canSend) {
      void sender.sendDraft(channel, defaultSpoilerPercent);
      void timeline.showPosition({ kind: 'newest' });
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
      <DraftAttachments
        timeline={timeline}
        draft={draft}
        progress={progress}
        onChange={updateDraft}
      />
      {length >= MIN_COUNTED_LENGTH && (
        <LengthCounter length={length} maxLength={MAX_MESSAGE_LENGTH} />
      )}
      <View style={styles.controls}>
        <IconButton
          label="Share a book"
          icon={BookPlus}
          color="textMuted"
          onPress={() => setOpenSheet('book')}
        />
        <IconButton
          label="Mark as a spoiler"
          icon={EyeOff}
          color={spoilerPercent > 0 ? 'shelf' : 'textMuted'}
          onPress={chooseSpoilerMark}
        />
        <MultilineInput
          inputProps={{
            ref: inputRef,
            'aria-label': 'Message',
            placeholder:
              channel.kind === 'group' && spoilerPercent > 0
                ? `Write at ${spoilerPercent}%`
                : 'Message',
            placeholderTextColor: colors.textMuted,
            maxFontSizeMultiplier: MAX_TEXT_SCALE,
            value: draft.body,
            onChangeText: (body) => updateDraft({ body }),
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
      {openSheet === 'book' && (
        <BookPickerSheet
          title="Share a book"
          entries={shareableEntries}
          emptyMessage="You can share any book on your wheel that isn't private."
          onPick={(book) => updateDraft({ book })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'spoiler' && (
        <SpoilerSheet
          value={spoilerPercent}
          progress={progress}
          onChange={(percent) => updateDraft({ spoilerPercent: percent })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </ChatFooter>
  );
}
