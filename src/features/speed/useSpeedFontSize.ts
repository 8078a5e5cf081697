import { useContext, useState } from 'react';

import { FONTS, getMaxFontScale } from '../../ui/theme/typography';
import { FontScaleContext, useLayout } from '../../ui/useLayout';

const MIN_FONT_SIZE = 28;
const MAX_FONT_SIZE = { phone: 80, tablet: 112 };
const UNIT_COLUMN_WIDTH = 72;
const DIGIT_WIDTH_EM = 0.5;
const POINT_WIDTH_EM = 0.24;
/** The size must not change between 9.9 and 10.0. */
const MIN_DIGIT_COUNT = 3;

/** Returns the largest size, before the system's text scaling, at which the speed fits its cell. */
export function useSpeedFontSize(characterCount: number) {
  const [cellWidth, setCellWidth] = useState(Infinity);
  const fontScale = Math.min(useContext(FontScaleContext), getMaxFontScale(FONTS.numeric));
  const maxFontSize = useLayout().isTablet ? MAX_FONT_SIZE.tablet : MAX_FONT_SIZE.phone;
  const widthEm = Math.max(characterCount - 1, MIN_DIGIT_COUNT) * DIGIT_WIDTH_EM + POINT_WIDTH_EM;
  const fittedSize = Math.floor((cellWidth / fontScale - UNIT_COLUMN_WIDTH) / widthEm);
  return { fontSize: Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittedSize)), setCellWidth };
}
