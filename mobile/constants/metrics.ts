export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const CORNER = { chip: 8, control: 12, card: 16, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 48;
export const TAB_BAR_HEIGHT = 56;
/** Tablets and desktop browsers keep the phone's single column. */
export const COLUMN_WIDTH = 560;

export const SHADOW = {
  raised: '0px 2px 10px rgba(0, 0, 0, 0.07)',
  soft: '0px 1px 6px rgba(0, 0, 0, 0.06)',
  floating: '0px 2px 8px rgba(0, 0, 0, 0.15)',
} as const;
