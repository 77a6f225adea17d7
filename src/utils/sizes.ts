export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const RADIUS = {sm: 8, md: 16, card: 24, bar: 36, pill: 999} as const;
export const MIN_TOUCH_SIZE = 44;
/** Keeps forms and text readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
/** Bottom padding that lets a list scroll clear of `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 96;
