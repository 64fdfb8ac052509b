import { Skia } from '@shopify/react-native-skia';
import { CARD_SIZE } from './card-lines';
import { drawCard, type CardContent } from './draw-card';
import { createLinePainter } from './line-painter';
import { loadCoverImage } from './load-cover-image';

interface RenderedCard {
  pngBytes: Uint8Array;
  dataUri: string;
}

/** Draws on a CPU surface, so it also works in a browser without WebGL. */
export async function renderCard(
  content: CardContent,
  serverUrl: string,
): Promise<RenderedCard> {
  const paintLine = await createLinePainter();
  const covers = await Promise.all(
    content.books.map(async (book) => ({
      book,
      image: await loadCoverImage(book.coverUrl, serverUrl),
    })),
  );
  const surface = Skia.Surface.Make(CARD_SIZE.width, CARD_SIZE.height);
  if (!surface) {
    throw new Error('Skia could not allocate the surface of the card.');
  }
  drawCard({ canvas: surface.getCanvas(), paintLine }, content, covers);

  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64();
  covers.forEach(({ image }) => image?.dispose());
  snapshot.dispose();
  surface.dispose();
  return {
    pngBytes: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
    dataUri: `data:image/png;base64,${base64}`,
  };
}
