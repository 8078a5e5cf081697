import { THEME_COLORS, THEME_NAMES } from './colors';

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const WATERS = ['water', 'shoreOuterFill', 'shoreInnerFill'];

const TEXT_PAIRS = {
  textPrimary: [...SURFACES, 'land'],
  textSecondary: SURFACES,
  primary: SURFACES,
  onPrimary: ['primary'],
  onDanger: ['danger'],
  dangerText: SURFACES,
  warningText: [...SURFACES, 'warningSurface'],
  successText: SURFACES,
  waterLabel: WATERS,
};

const GRAPHIC_PAIRS = {
  outline: SURFACES,
  shoreline: [...WATERS, 'land'],
  vessel: WATERS,
  zoneShoreSpeed: WATERS,
  zoneLock: WATERS,
  zoneNature: WATERS,
  zoneWaterProtection: WATERS,
  zoneSportBan: WATERS,
};

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('the %s theme', (themeName) => {
  const colors = THEME_COLORS[themeName];

  function calculateLowestContrast(foreground, backgrounds) {
    return Math.min(
      ...backgrounds.map((name) => calculateContrast(colors[foreground], colors[name])),
    );
  }

  test.each(Object.entries(TEXT_PAIRS))('%s has a contrast of 4.5 on %j', (text, backgrounds) => {
    expect(calculateLowestContrast(text, backgrounds)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(GRAPHIC_PAIRS))(
    '%s has a contrast of 3 on %j',
    (graphic, backgrounds) => {
      expect(calculateLowestContrast(graphic, backgrounds)).toBeGreaterThanOrEqual(3);
    },
  );
});
