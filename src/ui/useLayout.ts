import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from './theme/metrics';

const TABLET_MIN_WIDTH = 768;
const TABLET_MIN_HEIGHT = 600;
const PERMANENT_DRAWER_MIN_WIDTH = 1100;
const LARGE_TEXT_MIN_SCALE = 1.3;

export const FontScaleContext = createContext(1);

export interface Layout {
  isTablet: boolean;
  /** A window below tablet size that is wider than it is high. */
  isLandscapePhone: boolean;
  /** True on tablets and on phones in landscape. */
  hasSidePanel: boolean;
  sidePanelWidth: number;
  hasPermanentDrawer: boolean;
  /** Rows of controls should stack. */
  isLargeText: boolean;
  screenMargin: number;
}

export function useIsLargeText(): boolean {
  return useContext(FontScaleContext) > LARGE_TEXT_MIN_SCALE;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isTablet = width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
  const isLandscapePhone = !isTablet && width > height;
  return {
    isTablet,
    isLandscapePhone,
    hasSidePanel: isTablet || isLandscapePhone,
    sidePanelWidth: isTablet ? 360 : 300,
    hasPermanentDrawer: isTablet && width >= PERMANENT_DRAWER_MIN_WIDTH,
    isLargeText,
    screenMargin: isTablet ? SPACING.xl : SPACING.lg,
  };
}
