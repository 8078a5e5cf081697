import { useContext, useState } from 'react';

import { FONTS, getMaxFontScale } from '../../ui/theme/typography';
import { FontScaleContext, useLayout } from '../../ui/useLayout';

/** Below this size, the units move below the number to give it the cell's whole width. */
const MIN_SIZE_BESIDE_UNITS = 64;
/** Keeps the cell as low as its neighbour, since narrow panels are also short. */
const MAX_SIZE_ABOVE_UNITS = 60;
const MAX_FONT_SIZE = { phone: 80, tablet: 112 };
const UNIT_COLUMN_WIDTH = 72;
const END_MARGIN = 8;
const DIGIT_WIDTH_EM = 0.5;
const POINT_WIDTH_EM = 0.24;
/** The size must not change between 9.9 and 10.0. */
const MIN_DIGIT_COUNT = 3;

/** Fits the speed to its cell. `fontSize` is the size before the system's text scaling. */
export function useSpeedFontSize(characterCount: number) {
  const [cellWidth, setCellWidth] = useState<number | null>(null);
  const fontScale = Math.min(useContext(FontScaleContext), getMaxFontScale(FONTS.numeric));
  const maxFontSize = useLayout().isTablet ? MAX_FONT_SIZE.tablet : MAX_FONT_SIZE.phone;
  const widthEm = Math.max(characterCount - 1, MIN_DIGIT_COUNT) * DIGIT_WIDTH_EM + POINT_WIDTH_EM;
  const fitFontSize = (reservedWidth: number) =>
    Math.floor(((cellWidth ?? Infinity) / fontScale - reservedWidth) / widthEm);
  const hasUnitsBelow = fitFontSize(UNIT_COLUMN_WIDTH) * fontScale < MIN_SIZE_BESIDE_UNITS;
  const fittedSize = hasUnitsBelow
    ? Math.min(MAX_SIZE_ABOVE_UNITS, fitFontSize(END_MARGIN))
    : fitFontSize(UNIT_COLUMN_WIDTH);
  return {
    fontSize: Math.min(maxFontSize, fittedSize),
    hasUnitsBelow,
    // A hidden screen can report a width of 0.
    setCellWidth: (width: number) => setCellWidth(width > 0 ? width : null),
  };
}
