import { z } from 'zod';

import { idSchema } from '../ids';

/** A number is the approximate time between changes, in seconds. */
export const ROTATION_INTERVALS = [180, 240, 300, 420, 600, 'breaks', 'off'] as const;

export const rotationSchema = z.object({
  interval: z.literal(ROTATION_INTERVALS),
  // Players whom the plan neither brings on nor takes off.
  excludedIds: z.array(idSchema),
  // The named goalkeeper of each half; null or a missing entry keeps the previous one.
  goalkeeperIds: z.array(idSchema.nullable()),
});

export type RotationSettings = z.infer<typeof rotationSchema>;

export const DEFAULT_ROTATION: RotationSettings = {
  interval: 300,
  excludedIds: [],
  goalkeeperIds: [],
};

/** Returns the settings that the team's next match starts from. */
export function inheritRotation({ interval, excludedIds }: RotationSettings): RotationSettings {
  return { ...DEFAULT_ROTATION, interval, excludedIds };
}
