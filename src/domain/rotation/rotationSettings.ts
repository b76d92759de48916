import { z } from 'zod/v3';

import { idSchema } from '../ids';
import { slotIdSchema } from '../formations/formation';
import { createLiteralSchema } from '../literalSchema';
import { clockSecSchema, halfSchema, sequenceSchema } from '../match/limits';

/** A number is the approximate time between changes, in seconds. */
export const ROTATION_INTERVALS = [180, 240, 300, 420, 600, 'breaks', 'off'] as const;

// inId takes the slot that outId holds by then. slotId decides for the goal and an empty slot.
const pairSchema = z.object({ inId: idSchema, outId: idSchema.nullable(), slotId: slotIdSchema });

const fixedChangeSchema = z.object({
  half: halfSchema,
  clockSec: clockSecSchema,
  pairs: z.array(pairSchema),
  // The match's nextSequence when the change was fixed; later substitutions drop their pairs.
  sequence: sequenceSchema,
});

export const rotationSchema = z.object({
  interval: createLiteralSchema(ROTATION_INTERVALS),
  // Players whom the plan neither brings on nor takes off.
  excludedIds: z.array(idSchema),
  // The named goalkeeper of each half; null or a missing entry keeps the previous one.
  goalkeeperIds: z.array(idSchema.nullable()),
  // The next change as the coach edited it; one with no pairs is skipped.
  editedChange: fixedChangeSchema.nullable(),
});

export type Pair = z.infer<typeof pairSchema>;
export type FixedChange = z.infer<typeof fixedChangeSchema>;
export type Change = Omit<FixedChange, 'sequence'>;
export type RotationSettings = z.infer<typeof rotationSchema>;

export const DEFAULT_ROTATION: RotationSettings = {
  interval: 300,
  excludedIds: [],
  goalkeeperIds: [],
  editedChange: null,
};

/** Returns the settings that the team's next match starts from. */
export function inheritRotation({ interval, excludedIds }: RotationSettings): RotationSettings {
  return { ...DEFAULT_ROTATION, interval, excludedIds };
}
