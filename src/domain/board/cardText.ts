import { clamp, sumValues } from '../math';
import { MAX_CARD_ASPECT_RATIO } from './geometry';

const READABLE_FONT_SIZE = 13;
const MIN_NAME_FONT_SIZE = 9;
/** The card's border, on both sides. */
const HORIZONTAL_INSET = 2;

/** Upper bounds of the advances of Inter SemiBold, in em. The first matching pattern applies. */
const ADVANCES_EM: [RegExp, number][] = [
  [/[\u0300-\u036f\u1160-\u11ff]/, 0],
  [/[ijlłI ]/, 0.28],
  [/[frtι.'’]/, 0.4],
  [/[acksxzJL-]/, 0.58],
  [/[mwæMΜωφψжмфшщыю]/, 0.92],
  [/[a-zøEF]/, 0.62],
  [/[BPRSTZ\dßα-ωа-я]/, 0.66],
  [/[A-VXYØΑ-Ω]/, 0.77],
];
const MAX_ADVANCE_EM = 1.02;

/** Text is not measured, because a measurement would arrive one frame after the card. */
function estimateWidthEm(text: string): number {
  return sumValues(
    [...text.normalize('NFD')].map(
      (character) =>
        ADVANCES_EM.find(([pattern]) => pattern.test(character))?.[1] ?? MAX_ADVANCE_EM,
    ),
  );
}

/** Returns the font sizes of a card's three lines. */
export function getCardFontSizes(width: number, height: number) {
  const scale = Math.min(height, width * MAX_CARD_ASPECT_RATIO);
  return {
    number: Math.round(Math.min(scale * 0.34, scale - 30)),
    name: Math.max(READABLE_FONT_SIZE, Math.round(scale * 0.205)),
    detail: Math.round(5 + scale * 0.115),
  };
}

/** Returns the largest size up to maxFontSize at which name fits cardWidth, or else the minimum. */
export function getNameFontSize(name: string, cardWidth: number, maxFontSize: number): number {
  const widthEm = estimateWidthEm(name);
  // The name keeps a margin at its sides only while it stays readable.
  const fontSize = clamp(
    READABLE_FONT_SIZE,
    (cardWidth * 0.88) / widthEm,
    (cardWidth - HORIZONTAL_INSET) / widthEm,
  );
  return clamp(Math.floor(fontSize * 2) / 2, MIN_NAME_FONT_SIZE, maxFontSize);
}
