import { drawRect, type Markup, repeatShapes, strokePath } from '../svg';

const PILE_SPACING = 30;

export function drawJetty(leftX: number, deckY: number, width: number): Markup {
  const pileCount = Math.floor((width - 12) / PILE_SPACING) + 1;
  const firstPileX = leftX + (width - (pileCount - 1) * PILE_SPACING) / 2;
  return [
    drawRect('wall', leftX, deckY, width, 6),
    repeatShapes(pileCount, PILE_SPACING, 0, [
      drawRect('timber', firstPileX - 2.5, deckY - 7, 5, 25, 1),
      drawRect('snow', firstPileX - 2.5, deckY - 9, 5, 4, 1),
      strokePath('waterLight', 2, `M${firstPileX - 6} ${deckY + 22}h12`),
    ]),
  ];
}

export function drawQuay(leftX: number, topY: number, width: number): Markup {
  return [
    drawRect('farShade', leftX, topY, width, 13),
    repeatShapes(Math.floor(width / 26), 26, 0, drawRect('midShade', leftX + 8, topY + 7, 13, 3)),
    drawRect('wall', leftX, topY, width, 4),
  ];
}
