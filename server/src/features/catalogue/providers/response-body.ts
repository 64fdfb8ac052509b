/** Reads a response body. Returns null, and stops the download, past `maxBytes`. */
export async function readResponseBody(
  response: Response,
  maxBytes: number,
): Promise<Buffer | null> {
  const stream: AsyncIterable<Uint8Array> | null = response.body;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > maxBytes) {
      return null;
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
