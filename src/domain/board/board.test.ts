import { FORMATS, type Formation, getSlotIds } from '../formations/formation';
import { getDefaultFormation, getFormations } from '../formations/presets';
import { fillLineup } from '../match/lineup';
import { createRange } from '../math';
import { getBenchPage } from './benchLayout';
import { getBoardLayout } from './boardLayout';
import { getSlotRect } from './courtLayout';
import { getDropTargets, resolveDrop } from './drop';
import { getCenter, type Point, type Rect, type Size } from './geometry';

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

function createBoard(size: Size, formation: Formation, playerCount: number, pageIndex = 0) {
  const playerIds = createRange(playerCount).map((shirtNumber) => `p${shirtNumber}`);
  const lineup = fillLineup({}, getSlotIds(formation.format), playerIds);
  const benchIds = playerIds.slice(formation.slots.length);
  const layout = getBoardLayout(
    size,
    { ...formation, formationId: formation.id },
    benchIds.length + 1,
  );
  const page = getBenchPage(layout.bench, benchIds, pageIndex);
  return { layout, page, targets: getDropTargets(layout, formation.slots, lineup, page.order) };
}

function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

describe('getBoardLayout', () => {
  it.each(Object.entries(SIZES))('fits every preset with 16 players on a %s', (_name, size) => {
    for (const formation of FORMATS.flatMap((format) => getFormations(format))) {
      const { layout, targets, page } = createBoard(size, formation, 16);
      const cards = targets.filter(({ playerId }) => playerId).map(({ rect }) => rect);
      const rects = [
        ...cards,
        layout.scoreboard,
        layout.controls,
        layout.courtButtons,
        layout.notice,
      ];
      const invalidRects = rects.filter(
        (rect) =>
          Math.min(rect.width, rect.height) < 44 ||
          Math.min(rect.left, rect.top) < 0 ||
          rect.left + rect.width > size.width ||
          rect.top + rect.height > size.height ||
          rects.some((other) => other !== rect && isOverlapping(rect, other)),
      );
      expect({ preset: formation.name, invalidRects }).toEqual({
        preset: formation.name,
        invalidRects: [],
      });
      if (size.height > 300 || formation.format === 6) expect(page.pageCount).toBe(1);
    }
  });

  it('draws larger cards in smaller formats', () => {
    const widths = FORMATS.map(
      (format) =>
        createBoard(PHONE_SIZE, getDefaultFormation(format), 10).layout.court.cardSize.width,
    );
    expect(widths).toEqual([56, 63, 69, 73]);
  });

  it('pages a bench that does not fit, and shows each player on exactly one page', () => {
    const getPage = (pageIndex: number) =>
      createBoard(SIZES['small phone']!, getDefaultFormation(6), 40, pageIndex).page;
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
  const freeCourt = { x: court.left + court.width * 0.75, y: court.top + court.height * 0.25 };
  const freeBench = { x: court.width, y: getPoint('p8').y };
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
      { type: 'moveSlot', slotId: 'field2', x: 0.75, y: expect.closeTo(0.25) },
    ],
    ['card on the controls', dropCard('p3', getCenter(layout.controls)), null],
  ])('resolves a %s', (_name, result, expectedResult) => {
    expect(result).toEqual(expectedResult);
  });

  it('moves a slot clear of a card that it would partly cover', () => {
    const { x, y } = getPoint('p4');
    const position = dropCard('p2', { x, y: y - 40 }) as Point;
    expect(position).toMatchObject({ type: 'moveSlot' });
    expect(isOverlapping(getSlotRect(layout.court, position), getRect('p4'))).toBe(false);
  });
});
