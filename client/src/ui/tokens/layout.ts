export type Spacing = 0 | 2 | 4 | 6 | 8 | 10 | 12 | 16 | 20 | 24 | 32;

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;

export const radii = { tag: 6, thumbnail: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const shadows = {
  floating: { boxShadow: "0 2px 8px rgba(0, 0, 0, 0.12)" },
  sheet: { boxShadow: "0 -2px 16px rgba(0, 0, 0, 0.15)" },
  postcard: { boxShadow: "0 8px 20px rgba(0, 0, 0, 0.18)" },
} as const;

/** The `hitSlop` that extends a control of `size` to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
