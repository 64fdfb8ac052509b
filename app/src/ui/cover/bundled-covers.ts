/** Image assets by the file name in a `bundled:` cover URL. */
export const BUNDLED_COVERS: Record<string, number> = {};
