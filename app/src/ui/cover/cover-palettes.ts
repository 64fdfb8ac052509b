export interface CoverPalette {
  /** The background of the cover and the spine. */
  cloth: string;
  /** A neighbouring tone of `cloth`, for the motif's background shapes. */
  shade: string;
  accent: string;
  /** Lettering. Its contrast with `cloth` is at least 4.5. */
  ink: string;
}

export const DARK_PALETTES: CoverPalette[] = [
  { cloth: '#1B1B1F', shade: '#34343C', accent: '#E0533F', ink: '#F4EEE2' },
  { cloth: '#14213A', shade: '#26395C', accent: '#E9C46A', ink: '#F5F0E1' },
  { cloth: '#2A1630', shade: '#472850', accent: '#6FD0BC', ink: '#F6ECF2' },
  { cloth: '#102B26', shade: '#20483F', accent: '#C9DB7A', ink: '#F1F2E0' },
  { cloth: '#3D1216', shade: '#5E2026', accent: '#E8D3B0', ink: '#FBF0E2' },
  { cloth: '#202830', shade: '#37444F', accent: '#6EC1E8', ink: '#EEF3F4' },
  { cloth: '#26201A', shade: '#43382C', accent: '#F09A3E', ink: '#F8EEDC' },
  { cloth: '#1C1A3C', shade: '#332F62', accent: '#F27FA5', ink: '#F7EFF0' },
];

export const RICH_PALETTES: CoverPalette[] = [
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
  { cloth: '#B3282D', shade: '#8E1C24', accent: '#FAD27A', ink: '#FFF6E8' },
  { cloth: '#2E6B34', shade: '#22532A', accent: '#F6E27F', ink: '#FBF8E6' },
  { cloth: '#9C2F62', shade: '#7A224E', accent: '#FBC5A8', ink: '#FFF2EE' },
  { cloth: '#1F4FB0', shade: '#183C88', accent: '#FFC857', ink: '#FAF6EC' },
  { cloth: '#6542A0', shade: '#4E3180', accent: '#B9E6C9', ink: '#FAF4FF' },
];

export const LIGHT_PALETTES: CoverPalette[] = [
  { cloth: '#E9D9B8', shade: '#D3BC90', accent: '#B5442E', ink: '#33261C' },
  { cloth: '#E2AE9C', shade: '#CE8C7A', accent: '#8C2F39', ink: '#48212A' },
  { cloth: '#A9BFA4', shade: '#84A385', accent: '#2F5D4A', ink: '#1E362D' },
  { cloth: '#DE9347', shade: '#C47331', accent: '#6B2A16', ink: '#35200F' },
  { cloth: '#A5C0CF', shade: '#7CA0B6', accent: '#27517A', ink: '#1B2F45' },
  { cloth: '#F2C94C', shade: '#DDAA2E', accent: '#B23A26', ink: '#2B2210' },
  { cloth: '#F6F0E2', shade: '#E0D5BC', accent: '#1F6F78', ink: '#22282E' },
  { cloth: '#F7C6D0', shade: '#EBA0B2', accent: '#B8284F', ink: '#43142A' },
  { cloth: '#CDBBE6', shade: '#B09AD4', accent: '#55368F', ink: '#281A45' },
  { cloth: '#9ADBCB', shade: '#72C1AF', accent: '#B8402E', ink: '#123531' },
  { cloth: '#F08A6C', shade: '#DB6B50', accent: '#27354F', ink: '#2E130D' },
  { cloth: '#D5DE8C', shade: '#B8C566', accent: '#3C6238', ink: '#232D14' },
];

/** Independent of the colour scheme, so a book looks the same in both. */
export const COVER_PALETTES = [
  ...RICH_PALETTES,
  ...LIGHT_PALETTES,
  ...DARK_PALETTES,
];
