import { FORMATS, formationSchema, getSlotIds, type Slot } from './formation';
import { getDefaultFormation, getFormations, MAX_PRESET_DEPTH_M } from './presets';

const PRESETS = FORMATS.flatMap((format) => getFormations(format));

/** Returns the distance to the nearest point between the posts. */
function getGoalDistanceM({ x, y }: Slot): number {
  return Math.hypot(Math.max(0, Math.abs(x - 0.5) * 20 - 1.5), (1 - y) * 20);
}

test.each([
  [6, ['6-0', '5-1', '4-2', '3-2-1', '3-3', '2-4', '1-5']],
  [5, ['5-0', '4-1', '3-2', '2-3']],
  [4, ['4-0', '3-1', '2-2']],
  [3, ['3-0', '2-1', '1-2']],
] as const)('format %i has the presets %j, the default first', (format, expectedNames) => {
  expect(getFormations(format).map((formation) => formation.name)).toEqual(expectedNames);
  expect(getDefaultFormation(format).name).toBe(expectedNames[0]);
});

test('the 17 presets have distinct ids', () => {
  expect(new Set(PRESETS.map((preset) => preset.id)).size).toBe(17);
});

test('slot ids depend on the format alone', () => {
  expect(getSlotIds(3)).toEqual(['goalkeeper', 'field1', 'field2', 'field3']);
});

describe.each(PRESETS)('preset $name', (preset) => {
  const fieldSlots = preset.slots.slice(1);

  it('is valid and symmetric, with only the goalkeeper in the goal area', () => {
    expect(formationSchema.parse(preset)).toEqual(preset);
    expect(preset.slots.filter((slot) => slot.isGoalkeeper)).toEqual([preset.slots[0]]);
    expect(preset.slots.filter((slot) => getGoalDistanceM(slot) <= 6)).toEqual([preset.slots[0]]);
    for (const { x, y } of fieldSlots) {
      expect(fieldSlots).toContainEqual(expect.objectContaining({ x: expect.closeTo(1 - x), y }));
      expect((1 - y) * 20).toBeLessThanOrEqual(MAX_PRESET_DEPTH_M);
    }
  });

  it('has the rows of its name, counted from the goal outwards', () => {
    const rowCounts: number[] = [];
    let previousM = 0;
    for (const distanceM of fieldSlots.map(getGoalDistanceM).sort((left, right) => left - right)) {
      rowCounts.push(distanceM - previousM > 1.5 ? 1 : rowCounts.pop()! + 1);
      previousM = distanceM;
    }
    expect(rowCounts.join('-')).toBe(preset.name.replace('-0', ''));
  });
});

test('a custom formation follows the presets of its own format only', () => {
  const formation = { ...getDefaultFormation(4), id: 'f1', name: 'Wide', preset: false };
  expect(getFormations(4, [formation]).map(({ name }) => name)).toEqual([
    '4-0',
    '3-1',
    '2-2',
    'Wide',
  ]);
  expect(getFormations(3, [formation]).map(({ name }) => name)).toEqual(['3-0', '2-1', '1-2']);
});
