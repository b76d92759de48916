import { FORMATS, type Formation, getSlotIds } from '../formations/formation';
import { getDefaultFormation, getFormations } from '../formations/presets';
import { fillLineup } from '../match/lineup';
import { createRange } from '../math';
import { getBenchPage } from './benchLayout';
import { getBoardLayout } from './boardLayout';
import { getCardFontSizes, getNameFontSize } from './cardText';
import { getSlotRect } from './courtLayout';
import { getDropTargets, resolveDrop } from './drop';
import { getCenter, isOverlapping, type Point, type Size } from './geometry';

const PHONE_SIZE = { width: 390, height: 714 };

// Each size is a screen less its system bars and the 49 pt header.
const SIZES: Record<string, Size> = {
  'small phone': { width: 360, height: 519 },
  'small phone, no system bars': { width: 360, height: 591 },
  'small phone, landscape': { width: 592, height: 287 },
  phone: PHONE_SIZE,
  'phone, landscape': { width: 750, height: 320 },
  'large phone': { width: 430, height: 790 },
  'small tablet': { width: 600, height: 840 },
  foldable: { width: 673, height: 720 },
  tablet: { width: 768, height: 931 },
  'tablet, landscape': { width: 1024, height: 675 },
  desktop: { width: 1920, height: 900 },
};

function createBoard(
  size: Size,
  formation: Formation,
  playerCount: number,
  { pageIndex = 0, isScoreKept = true } = {},
) {
  const playerIds = createRange(playerCount).map((shirtNumber) => `p${shirtNumber}`);
  const lineup = fillLineup({}, getSlotIds(formation.format), playerIds);
  const benchIds = playerIds.slice(formation.slots.length);
  const content = { ...formation, playerCount, benchCellCount: benchIds.length, isScoreKept };
  const layout = getBoardLayout(size, content);
  const page = getBenchPage(layout.bench, benchIds, pageIndex);
  const targets = getDropTargets(layout, formation.slots, lineup, page.order);
  return { content, layout, page, targets };
}

/** Returns the parts that are too small to touch, outside size, or overlap another. */
function findInvalidRects(size: Size, formation: Formation, playerCount: number) {
  const { layout, targets } = createBoard(size, formation, playerCount);
  const cards = targets.filter(({ playerId }) => playerId).map(({ rect }) => rect);
  const { scoreboard, controls, courtButtons, toast, changeBar } = layout;
  const rects = [...cards, scoreboard, controls, courtButtons, toast, changeBar];
  return rects
    .filter(
      (rect) =>
        Math.min(rect.width, rect.height) < 44 ||
        Math.min(rect.left, rect.top) < 0 ||
        rect.left + rect.width > size.width ||
        rect.top + rect.height > size.height ||
        rects.some((other) => other !== rect && isOverlapping(rect, other)),
    )
    .map((rect) => ({ size, formation: formation.name, playerCount, rect }));
}

describe('getBoardLayout', () => {
  const presets = FORMATS.flatMap((format) => getFormations(format));

  it.each(Object.entries(SIZES))(
    'fits every preset with up to 16 players on a %s',
    (_name, size) => {
      for (const formation of presets) {
        for (const playerCount of [7, 8, 12, 16]) {
          expect(findInvalidRects(size, formation, playerCount)).toEqual([]);
          expect(createBoard(size, formation, playerCount).page.pageCount).toBe(1);
        }
      }
    },
  );

  it.each([320, 360, 412])('overlaps nothing at width %i and heights from 425 up', (width) => {
    const invalidRects = createRange(60).flatMap((step) =>
      presets.flatMap((formation) =>
        findInvalidRects({ width, height: 418 + 7 * step }, formation, 16),
      ),
    );
    expect(invalidRects).toEqual([]);
  });

  it.each(Object.entries(SIZES))(
    'shrinks the cards of closely spaced slots on a %s',
    (_name, size) => {
      const formation = getDefaultFormation(6);
      const slots = formation.slots.map((slot, index) =>
        slot.isGoalkeeper ? slot : { ...slot, x: index * 0.16 - 0.06, y: 0.6 },
      );
      expect(findInvalidRects(size, { ...formation, slots }, 12)).toEqual([]);
    },
  );

  it('shows a name of eight letters at 13 pt or more on a 390 pt phone with 16 players', () => {
    for (const formation of presets) {
      const { court, bench } = createBoard(PHONE_SIZE, formation, 16).layout;
      for (const { width, height } of [court.cardSize, bench.cardSize]) {
        const fontSize = getNameFontSize('Mathilde', width, getCardFontSizes(width, height).name);
        expect(fontSize).toBeGreaterThanOrEqual(13);
      }
    }
  });

  it('gives the cards more height when no score is kept', () => {
    const getCardHeight = (isScoreKept: boolean) =>
      createBoard(PHONE_SIZE, getDefaultFormation(6), 16, { isScoreKept }).layout.court.cardSize
        .height;
    expect(getCardHeight(false)).toBeGreaterThan(getCardHeight(true));
  });

  it('keeps the court as it is when a player is taken off', () => {
    const { content, layout } = createBoard(PHONE_SIZE, getDefaultFormation(6), 13);
    expect(getBoardLayout(PHONE_SIZE, { ...content, benchCellCount: 7 }).court).toEqual(
      layout.court,
    );
  });

  it('pages a bench that does not fit, and shows each player on exactly one page', () => {
    const getPage = (pageIndex: number) =>
      createBoard(SIZES['small phone']!, getDefaultFormation(6), 40, { pageIndex }).page;
    expect(getPage(0).pageCount).toBe(3);
    expect([0, 1, 2].flatMap((pageIndex) => getPage(pageIndex).order)).toEqual(
      createRange(33).map((offset) => `p${7 + offset}`),
    );
  });
});

describe('resolveDrop', () => {
  // p1 is in goal, p2 to p7 are in field1 to field6, and p8 to p10 are on the bench.
  const { layout, targets } = createBoard(PHONE_SIZE, getDefaultFormation(6), 10);
  const shortTargets = targets.map((target) =>
    ['p2', 'p7'].includes(target.playerId!) ? { ...target, playerId: undefined } : target,
  );
  const getRect = (playerId: string) =>
    targets.find((target) => target.playerId === playerId)!.rect;
  const getPoint = (playerId: string) => getCenter(getRect(playerId));
  const { rect: court } = layout.court;
  const freeCourt = { x: court.left + court.width * 0.75, y: court.top + court.height * 0.4 };
  const freeBench = { x: getPoint('p9').x, y: layout.bench.rect.top + 8 };
  const dropCard = (playerId: string, pointer: Point, dropTargets = targets) =>
    resolveDrop(dropTargets, { playerId, pointer, cardCenter: pointer }, layout.court);
  const createMove = (playerId: string, slotId: string | null) => ({
    type: 'movePlayer',
    playerId,
    slotId,
  });

  it.each([
    ['bench card on a court card', dropCard('p8', getPoint('p3')), createMove('p8', 'field2')],
    [
      'bench card on an empty slot',
      dropCard('p8', getPoint('p2'), shortTargets),
      createMove('p8', 'field1'),
    ],
    [
      'bench card on free court, to the nearest empty slot',
      dropCard('p8', freeCourt, shortTargets),
      createMove('p8', 'field6'),
    ],
    ['bench card on a full court', dropCard('p8', freeCourt), 'courtFull'],
    ['bench card on a bench card', dropCard('p8', getPoint('p9')), null],
    ['court card on a bench card', dropCard('p3', getPoint('p9')), createMove('p9', 'field2')],
    ['court card on the drop zone', dropCard('p3', freeBench), createMove('p3', null)],
    ['court card on a court card', dropCard('p3', getPoint('p1')), createMove('p3', 'goalkeeper')],
    [
      'court card on an empty slot',
      dropCard('p3', getPoint('p7'), shortTargets),
      createMove('p3', 'field6'),
    ],
    [
      'court card on free court',
      dropCard('p3', freeCourt),
      { type: 'moveSlot', slotId: 'field2', x: expect.closeTo(0.75), y: expect.closeTo(0.4, 1) },
    ],
    ['card on the controls', dropCard('p3', getCenter(layout.controls)), null],
  ])('resolves a %s', (_name, result, expectedResult) => {
    expect(result).toEqual(expectedResult);
  });

  it('takes a player off when the pointer is in the drop zone and the card on a bench card', () => {
    const drag = { playerId: 'p3', pointer: freeBench, cardCenter: getPoint('p9') };
    expect(resolveDrop(targets, drag, layout.court)).toEqual(createMove('p3', null));
  });

  it('ignores a drag of less than half a card, even with the pointer on the next card', () => {
    const { x, y } = getPoint('p4');
    const { width, height } = getRect('p4');
    const drag = {
      playerId: 'p4',
      pointer: { x: x + width / 2 + 12, y },
      cardCenter: { x: x + 12, y },
    };
    expect(resolveDrop(targets, drag, layout.court)).toBeNull();
    expect(dropCard('p4', { x, y: y - height / 2 + 1 })).toBeNull();
    expect(dropCard('p4', { x, y: y - height / 2 })).toMatchObject({ type: 'moveSlot' });
  });

  it('keeps a card that is released on the toast below it', () => {
    const position = dropCard('p4', getCenter(layout.toast)) as Point;
    expect(getSlotRect(layout.court, position).top).toBeGreaterThanOrEqual(
      layout.toast.top + layout.toast.height,
    );
  });

  it('moves a slot clear of a card that it would partly cover', () => {
    const { x, y } = getPoint('p4');
    const position = dropCard('p2', { x, y: y - getRect('p4').height * 0.7 }) as Point;
    expect(position).toMatchObject({ type: 'moveSlot' });
    expect(isOverlapping(getSlotRect(layout.court, position), getRect('p4'))).toBe(false);
  });
});
