import { loadData, Skia, type SkImage } from '@shopify/react-native-skia';
import { getCoverSource } from '../../../ui/cover/cover-source';

const DOWNLOAD_TIMEOUT_MS = 8000;

/** Skia's own download has no timeout, and never rejects on a phone. */
async function downloadBytes(url: string): Promise<Uint8Array> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    return new Uint8Array(await response.arrayBuffer());
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to null if there is no image or it fails to load. */
export async function loadCoverImage(
  coverUrl: string | null,
  serverUrl: string,
): Promise<SkImage | null> {
  const source = getCoverSource(coverUrl, serverUrl);
  try {
    return await loadData(
      typeof source === 'string' ? await downloadBytes(source) : source,
      (data) => Skia.Image.MakeImageFromEncoded(data),
    );
  } catch {
    return null;
  }
}
