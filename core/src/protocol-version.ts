export const PROTOCOL_VERSION_HEADER = 'x-protocol-version';

/** Increase it with every release that changes a request, reply or frame. */
export const PROTOCOL_VERSION = 2;

/** The oldest version that the server serves. Version 1 sent no header. */
const MIN_PROTOCOL_VERSION = 2;

/** Older apps show this text as it is, so it has to stand alone. */
export const UPDATE_REQUIRED_MESSAGE =
  'Update the app to carry on. Your unsent changes are kept.';

export function isSupportedProtocolVersion(
  version: number | undefined,
): boolean {
  return (
    version !== undefined &&
    Number.isInteger(version) &&
    version >= MIN_PROTOCOL_VERSION
  );
}

/** The headers of every API request. `token` is null for a visitor. */
export function createRequestHeaders(
  token: string | null,
): Record<string, string> {
  return {
    [PROTOCOL_VERSION_HEADER]: String(PROTOCOL_VERSION),
    ...(token && { authorization: `Bearer ${token}` }),
  };
}
