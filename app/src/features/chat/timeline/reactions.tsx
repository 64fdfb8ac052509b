import {
  REACTION_KINDS,
  type Message,
  type ReactionKind,
} from '@book-lovers/core/chat/message';
import Frown from 'lucide-react-native/icons/frown';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../../../ui/controls/icon';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../ui/theme';

const REACTIONS: Record<ReactionKind, { label: string; glyph: IconGlyph }> = {
  heart: { label: 'Love', glyph: Heart },
  agree: { label: 'Agree', glyph: ThumbsUp },
  laugh: { label: 'Funny', glyph: Laugh },
  insight: { label: 'Good point', glyph: Lightbulb },
  sad: { label: 'Sad', glyph: Frown },
};

const useStyles = createStylesHook((colors) => ({
  picker: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.xs,
  },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.shelf, backgroundColor: colors.shelf },
}));

interface ReactionsProps {
  message: Message;
  /** A null `kind` withdraws the member's reaction. Omitted where they cannot write. */
  onReact?: (messageId: string, kind: ReactionKind | null) => void;
}

export function ReactionPicker({
  message,
  onReact,
}: Required<ReactionsProps>): ReactNode {
  const styles = useStyles();
  const ownKind = message.reactions.find(({ isOwn }) => isOwn)?.kind;
  return (
    <View style={styles.picker}>
      {REACTION_KINDS.map((kind) => {
        const { label, glyph } = REACTIONS[kind];
        const isOwn = kind === ownKind;
        return (
          <Touchable
            key={kind}
            aria-label={isOwn ? `Remove ${label}` : label}
            onPress={() => onReact(message.id, isOwn ? null : kind)}
            style={[styles.option, isOwn && styles.selected]}
          >
            <Icon glyph={glyph} color={isOwn ? 'background' : 'shelf'} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function ReactionCounts({
  message,
  onReact,
}: ReactionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.counts}>
      {message.reactions.map(({ kind, count, isOwn }) => (
        <Touchable
          key={kind}
          aria-label={`${REACTIONS[kind].label}: ${count}${isOwn ? ', including you' : ''}`}
          disabled={!onReact}
          onPress={() => onReact?.(message.id, isOwn ? null : kind)}
          style={styles.target}
        >
          <View style={[styles.count, isOwn && styles.selected]}>
            <Icon
              glyph={REACTIONS[kind].glyph}
              size={15}
              color={isOwn ? 'background' : 'shelf'}
            />
            <Text variant="caption" color={isOwn ? 'background' : 'text'}>
              {count}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
