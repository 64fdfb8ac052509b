import {
  formatSharedFive,
  type SharedFive,
} from '@book-lovers/core/wheel/shared-five';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../data/api/api-error';
import { useDevices } from '../../../devices/devices-context';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, RADIUS } from '../../../ui/theme';
import { useShowToast } from '../../../ui/overlays/toast';
import { useConnection } from '../../../state/connection/connection-provider';
import { QueryFallback } from '../../../components/query-fallback';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { useWheel } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { CARD_SIZE } from './card/draw-card';
import { renderCard } from './card/render-card';

const TITLE = 'Share my five';

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    aspectRatio: CARD_SIZE.width / CARD_SIZE.height,
    marginTop: 'auto',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  hint: { marginBottom: 'auto' },
}));

function CardScreen({ five }: { five: SharedFive }): ReactNode {
  const styles = useStyles();
  const { sharing } = useDevices();
  const { serverUrl } = useConnection();
  const showToast = useShowToast();
  const text = formatSharedFive(five);
  const cardQuery = useQuery({
    queryKey: ['five-card', five, serverUrl],
    queryFn: () => renderCard(five, serverUrl),
    staleTime: 'static',
    gcTime: 0,
  });
  const onError = (error: unknown): void =>
    showToast({ message: getErrorMessage(error) });
  const shareCard = useMutation({
    mutationFn: (content: Uint8Array) =>
      sharing.shareFile({
        name: 'my-five.png',
        mimeType: 'image/png',
        content,
      }),
    onError,
  });
  const copyText = useMutation({
    mutationFn: () => sharing.copyText(text),
    onSuccess: () => showToast({ message: 'Copied' }),
    onError,
  });
  const card = cardQuery.data;

  const buttons = (
    <>
      <Button
        label="Share card"
        icon={Share}
        isDisabled={!card}
        isBusy={shareCard.isPending}
        onPress={() => card && shareCard.mutate(card.pngBytes)}
      />
      <Button
        label="Copy as text"
        icon={Copy}
        variant="secondary"
        onPress={() => copyText.mutate()}
      />
    </>
  );
  return (
    <Screen title={TITLE} isScrollable footer={buttons}>
      {card ? (
        <>
          <Image
            accessible
            accessibilityLabel={text}
            source={card.dataUri}
            cachePolicy="none"
            style={styles.card}
          />
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.hint}
          >
            The card carries your invite link.
          </Text>
        </>
      ) : (
        <QueryFallback query={cardQuery} />
      )}
    </Screen>
  );
}

export function ShareFiveScreen({
  navigation,
}: ScreenProps<'ShareFive'>): ReactNode {
  const { displayName, inviteLink } = useCurrentMember();
  const { five, status, error } = useWheel();
  const { syncNow } = useWheelActions();
  const books = five.flatMap((entry) => entry?.book ?? []);

  if (books.length > 0) {
    return <CardScreen five={{ displayName, inviteLink, books }} />;
  }
  return (
    <Screen title={TITLE} isScrollable>
      {status === 'ready' ? (
        <EmptyState
          icon={Star}
          title="Your five is empty"
          message="Choose a book or two, and your card will be here."
        >
          <Button
            label="Choose my five"
            onPress={() => navigation.popTo('Five')}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={{ error, refetch: syncNow }} />
      )}
    </Screen>
  );
}
