import type { Color } from '../palette';
import { applyTransform, drawCircle, fillPath, type Markup, strokePath } from '../svg';

// Every symbol fits the square from 18 to 82 of a 100 × 100 sign.

export function drawPropeller(color: Color): Markup {
  const blade = fillPath(color, 'M48 50C34 36 38 21 50 21S64 38 52 50Z');
  return [
    [0, 120, 240].map((angle) => applyTransform(`rotate(${angle} 50 52)`, blade)),
    drawCircle(color, 50, 52, 6),
  ];
}

export function drawSkier(color: Color): Markup {
  return [
    drawCircle(color, 66, 26, 6),
    strokePath(color, 7, 'M65 38L62 54 50 58 46 70'),
    strokePath(color, 4.5, 'M64 38L44 43M68 77L32 71 26 65'),
    strokePath(color, 2, 'M44 43L20 46'),
  ];
}

export function drawSailingSymbol(color: Color): Markup {
  return fillPath(color, 'M49 19V64H24ZM53 24L75 64H53ZM22 68H78L68 80H31Z');
}

export function drawWindsurfer(color: Color): Markup {
  return [
    fillPath(color, 'M44 72L38 19Q22 36 20 58Z'),
    drawCircle(color, 70, 35, 5.5),
    strokePath(color, 6.5, 'M68 46L65 59 57 73'),
    strokePath(color, 4, 'M68 46L40 48M22 75Q44 80 78 77'),
  ];
}

export function drawKitesurfer(color: Color): Markup {
  return [
    fillPath(color, 'M48 19Q82 12 82 46Q72 26 48 19Z'),
    strokePath(color, 1.5, 'M49 20L46 54 81 45'),
    drawCircle(color, 26, 44, 5.5),
    strokePath(color, 6.5, 'M29 55L35 67 46 69 50 76'),
    strokePath(color, 4, 'M29 55L46 54M32 83Q54 81 68 71'),
  ];
}

export function drawSwimmer(color: Color): Markup {
  return [
    drawCircle(color, 70, 46, 7),
    strokePath(color, 6.5, 'M26 57L56 52 44 37 62 29'),
    drawWave(color, 68),
  ];
}

export function drawWave(color: Color, y: number): Markup {
  return strokePath(color, 5.5, `M22 ${y}q7-9 14 0t14 0 14 0 14 0`);
}

export function drawLetterP(color: Color): Markup {
  return fillPath(color, 'M32 22H54a18 18 0 0 1 0 36H43V78H32ZM43 32V48H53a8 8 0 0 0 0-16Z');
}

/** An upright anchor. */
export function drawAnchorSymbol(color: Color): Markup {
  return [
    strokePath(color, 5.5, 'M50 32V77M38 40H62M27 60Q32 77 50 77T73 60'),
    strokePath(color, 3.5, 'M50 31a5 5 0 0 1 0-10a5 5 0 0 1 0 10'),
    fillPath(color, 'M23 51L36 61 22 67ZM77 51L64 61 78 67Z'),
  ];
}

export function drawBollard(color: Color): Markup {
  return [
    fillPath(color, 'M34 26H66V36H60V68H76V77H24V68H40V36H34Z'),
    strokePath(color, 4, 'M40 46Q30 52 40 56M60 46Q68 50 80 38M60 56Q70 54 80 38'),
  ];
}

export function drawTurningArrow(color: Color): Markup {
  return [strokePath(color, 7, 'M66 68A24 24 0 1 1 72 41'), fillPath(color, 'M60 44L83 37 76 59Z')];
}

export function drawRightArrow(color: Color): Markup {
  return fillPath(color, 'M20 43H55V29L82 50 55 71V57H20Z');
}

export function drawUpArrow(color: Color, x: number): Markup {
  return fillPath(color, `M${x} 21l12 21h-8V79h-8V42h-8Z`);
}

export function drawLightningBolt(color: Color): Markup {
  return fillPath(color, 'M52 16H67L52 42 70 38 48 72 56 73 36 86 35 63 41 68 52 51 33 55Z');
}

export function drawNumberTen(color: Color): Markup {
  return strokePath(color, 7.5, 'M26 39L36 31V69M50 42a11 11 0 0 1 22 0V58a11 11 0 0 1-22 0Z');
}

export function drawNumberForty(color: Color): Markup {
  return strokePath(color, 5, 'M42 62V38L29 55H46M54 45a7 7 0 0 1 14 0V55a7 7 0 0 1-14 0Z');
}
