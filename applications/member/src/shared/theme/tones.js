import { palette } from '@pharmacy-club/shared/palette';

/** Colours for text and icons. Each but white keeps 4.5:1 on the page, on cards and on its tint. */
export const toneColours = {
  text: palette.text,
  ink: palette.skyInk,
  muted: palette.muted,
  grey: palette.text,
  blue: palette.skyDeep,
  white: palette.white,
  red: palette.redDeep,
  green: palette.green,
  amber: palette.amber,
};

export const toneTints = {
  blue: 'bg-sky-tint',
  green: 'bg-green-tint',
  red: 'bg-red-tint',
  amber: 'bg-amber-tint',
  grey: 'bg-grey-tint',
};
