export interface CoverPalette {
  /** The background of the cover and the spine. */
  cloth: string;
  /** A neighbouring tone of `cloth`, for the motif's background shapes. */
  shade: string;
  accent: string;
  /** Lettering. Its contrast with `cloth` is at least 4.5. */
  ink: string;
}

/** Independent of the colour scheme, so a book looks the same in both. */
export const COVER_PALETTES: readonly [CoverPalette, ...CoverPalette[]] = [
  { cloth: '#22405C', shade: '#35607F', accent: '#E98A5F', ink: '#F7EEDC' },
  { cloth: '#7A2630', shade: '#9A3C40', accent: '#EDA58C', ink: '#FBEEDD' },
  { cloth: '#1F5148', shade: '#357062', accent: '#E8B48A', ink: '#F4F0DC' },
  { cloth: '#A9482A', shade: '#853520', accent: '#F0B67F', ink: '#FFF5E4' },
  { cloth: '#3B3566', shade: '#565092', accent: '#E79AA0', ink: '#F6EEE4' },
  { cloth: '#515E2E', shade: '#6F7C40', accent: '#E3C88A', ink: '#FAF4DF' },
  { cloth: '#5F2F4F', shade: '#814668', accent: '#EC9A78', ink: '#FAECE4' },
  { cloth: '#1D6672', shade: '#154D58', accent: '#9BD0C4', ink: '#F7F3E3' },
  { cloth: '#464D59', shade: '#636C7A', accent: '#EE8262', ink: '#F3ECDD' },
  { cloth: '#2F5591', shade: '#213E70', accent: '#A9C8E4', ink: '#FAF4E6' },
  { cloth: '#5A3B2A', shade: '#7A543A', accent: '#9DBFAE', ink: '#F8EDD8' },
  { cloth: '#E9D9B8', shade: '#D3BC90', accent: '#B5442E', ink: '#33261C' },
  { cloth: '#E2AE9C', shade: '#CE8C7A', accent: '#F9E9D6', ink: '#48212A' },
  { cloth: '#A9BFA4', shade: '#84A385', accent: '#F4EBD0', ink: '#1E362D' },
  { cloth: '#DE9347', shade: '#C47331', accent: '#FAE8C6', ink: '#35200F' },
  { cloth: '#A5C0CF', shade: '#7CA0B6', accent: '#FAF0DC', ink: '#1B2F45' },
];
