/** Light and shade, which are the same in both colour schemes. */
export const SHADOW_COLOR = 'rgba(28, 18, 6, 0.3)';
export const CLEAR_SHADOW_COLOR = 'rgba(28, 18, 6, 0)';
export const HIGHLIGHT_COLOR = 'rgba(255, 255, 255, 0.22)';
export const GOLD_HIGHLIGHT_COLOR = '#EBCF85';
