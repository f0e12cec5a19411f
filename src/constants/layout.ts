export const PAGE_MARGIN = 16;
export const CARD_GAP = 12;

/** Padding plus border. */
export const CARD_INSET = 17;

export const CARD_SHADOW = { boxShadow: '0 6px 16px rgba(18, 60, 168, 0.05)' };
