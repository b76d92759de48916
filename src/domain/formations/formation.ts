import { z } from 'zod/v3';

import { idSchema } from '../ids';
import { createLiteralSchema } from '../literalSchema';

export const FORMATS = [6, 5, 4, 3] as const;
export const MAX_FORMATION_NAME_LENGTH = 24;

// prettier-ignore
const SLOT_IDS = ['goalkeeper', 'field1', 'field2', 'field3', 'field4', 'field5', 'field6'] as const;

/** The number of field players. */
export type Format = (typeof FORMATS)[number];
export type SlotId = (typeof SLOT_IDS)[number];

export const formatSchema = createLiteralSchema(FORMATS);
export const slotIdSchema = z.enum(SLOT_IDS);

// x runs from the left to the right sideline, y from the centre line to the goal line.
export const slotSchema = z.object({
  slotId: slotIdSchema,
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  isGoalkeeper: z.boolean(),
});

export type Slot = z.infer<typeof slotSchema>;

export function getSlotIds(format: Format): SlotId[] {
  return SLOT_IDS.slice(0, format + 1);
}

export function hasSlotsOfFormat({ slots, format }: { slots: Slot[]; format: Format }): boolean {
  return slots.map((slot) => slot.slotId).join() === getSlotIds(format).join();
}

export const formationSchema = z
  .object({
    id: idSchema,
    name: z.string().min(1),
    format: formatSchema,
    preset: z.boolean(),
    slots: z.array(slotSchema),
  })
  .refine(hasSlotsOfFormat, 'slots do not match format');

export type Formation = z.infer<typeof formationSchema>;

export function getFormatLabel(format: Format): string {
  return `${format}+1`;
}
