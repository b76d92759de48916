import { COURT_SIZE_M } from './courtGeometry';
import { type Format, type Formation, getSlotIds } from './formation';

/** [offset from the court's axis, distance from the goal line] in metres; mirrored unless 0. */
type Position = readonly [offsetM: number, depthM: number];

/** No preset slot is further than this from the goal line. */
export const MAX_PRESET_DEPTH_M = 12;
/** Preset slots that stand behind one another are at least this far apart. */
export const MIN_PRESET_ROW_GAP_M = 4.4;

const GOALKEEPER_POSITION: Position = [0, 2];

// prettier-ignore
const PRESET_POSITIONS: Record<Format, Record<string, Position[]>> = {
  6: {
    '6-0': [[8.1, 2.6], [5.7, 7], [1.9, 7.6]],
    '5-1': [[8, 4.2], [4, 7], [0, 7.6], [0, 12]],
    '4-2': [[7.4, 4.8], [2.4, 7.6], [4, 12]],
    '3-2-1': [[7.3, 5], [0, 7.6], [4, 9.8], [0, 12]],
    '3-3': [[6.2, 6], [0, 7.6], [5.8, 11], [0, 12]],
    '2-4': [[3, 7.4], [7.6, 9.6], [2.6, 12]],
    '1-5': [[0, 7.6], [8, 9], [4, 11.4], [0, 12]],
  },
  5: {
    '5-0': [[8, 4.2], [4, 7.1], [0, 7.7]],
    '4-1': [[7.3, 5], [2.6, 7.6], [0, 12]],
    '3-2': [[6.4, 5.8], [0, 7.6], [3.9, 11.8]],
    '2-3': [[3, 7.4], [7, 10.6], [0, 12]],
  },
  4: {
    '4-0': [[7.3, 5.2], [2.6, 7.9]],
    '3-1': [[6.2, 6.2], [0, 7.6], [0, 12]],
    '2-2': [[4, 7.2], [4, 12]],
  },
  3: {
    '3-0': [[6.2, 6.4], [0, 8.1]],
    '2-1': [[4.6, 7.2], [0, 12]],
    '1-2': [[0, 7.8], [4.8, 11.6]],
  },
};

function createPreset(format: Format, name: string, halfPositions: Position[]): Formation {
  // Field slots are numbered left to right, so no two cards cross when the formation changes.
  const fieldPositions = halfPositions
    .flatMap<Position>(([offsetM, depthM]) =>
      (offsetM === 0 ? [0] : [-offsetM, offsetM]).map((offset) => [offset, depthM] as const),
    )
    .sort((left, right) => left[0] - right[0] || left[1] - right[1]);
  const slotIds = getSlotIds(format);
  const slots = [GOALKEEPER_POSITION, ...fieldPositions].map(([offsetM, depthM], slotIndex) => ({
    slotId: slotIds[slotIndex]!,
    x: Number((0.5 + offsetM / COURT_SIZE_M).toFixed(4)),
    y: Number((1 - depthM / COURT_SIZE_M).toFixed(4)),
    isGoalkeeper: slotIndex === 0,
  }));
  return { id: `preset-${name}`, name, format, preset: true, slots };
}

/** Returns the presets of format, the default first, followed by its custom formations. */
export function getFormations(
  format: Format,
  customFormations: readonly Formation[] = [],
): Formation[] {
  const presets = Object.entries(PRESET_POSITIONS[format]).map(([name, positions]) =>
    createPreset(format, name, positions),
  );
  return [...presets, ...customFormations.filter((formation) => formation.format === format)];
}

export function getDefaultFormation(format: Format): Formation {
  return getFormations(format)[0]!;
}
