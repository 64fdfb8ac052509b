import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../../components/query-fallback';
import { getErrorMessage } from '../../../data/api/api-error';
import { useDevices } from '../../../devices/devices-context';
import { useConnection } from '../../../state/connection/connection-provider';
import { useRefreshCurrentMember } from '../../../state/session/use-current-member';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { Screen } from '../../../ui/layout/screen';
import { useShowToast } from '../../../ui/overlays/toast';
import { createStylesHook, RADIUS } from '../../../ui/theme';
import { CARD_SIZE } from './card-lines';
import type { CardContent } from './draw-card';
import { renderCard } from './render-card';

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

interface CardScreenProps {
  title: string;
  content: CardContent;
  /** Everything that the card says, for copying and for screen readers. */
  text: string;
  fileName: string;
  hint: string;
}

/** Previews a card, and shares it as an image or as text. */
export function CardScreen({
  title,
  content,
  text,
  fileName,
  hint,
}: CardScreenProps): ReactNode {
  const styles = useStyles();
  const { sharing } = useDevices();
  const { serverUrl } = useConnection();
  const showToast = useShowToast();
  // Another device may have reset the invite link that the card carries.
  const { isRefreshed } = useRefreshCurrentMember();
  const cardQuery = useQuery({
    queryKey: ['card', text, serverUrl],
    queryFn: () => renderCard(content, serverUrl),
    enabled: isRefreshed,
    staleTime: 'static',
    gcTime: 0,
  });
  const onError = (error: unknown): void =>
    showToast({ message: getErrorMessage(error) });
  const shareCard = useMutation({
    mutationFn: (pngBytes: Uint8Array) =>
      sharing.shareFile({
        name: fileName,
        mimeType: 'image/png',
        content: pngBytes,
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
    <Screen title={title} isScrollable footer={buttons}>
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
            {hint}
          </Text>
        </>
      ) : (
        <QueryFallback query={cardQuery} />
      )}
    </Screen>
  );
}
