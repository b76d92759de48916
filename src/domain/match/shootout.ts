import { z } from 'zod/v3';

import { idSchema } from '../ids';
import { MAX_THROW_COUNT } from './limits';
import type { Score } from './replay';

const sideSchema = z.enum(['own', 'opponent']);
const throwSchema = z.object({
  side: sideSchema,
  isGoal: z.boolean(),
  playerId: idSchema.nullable(),
});

export const shootoutSchema = z.object({
  firstSide: sideSchema,
  throws: z.array(throwSchema).max(MAX_THROW_COUNT),
});

export type Side = z.infer<typeof sideSchema>;
export type ShootoutThrow = z.infer<typeof throwSchema>;
export type Shootout = z.infer<typeof shootoutSchema>;

export function getSideThrows({ throws }: Shootout, side: Side): ShootoutThrow[] {
  return throws.filter((attempt) => attempt.side === side);
}

export function hasPlayerThrow(shootout: Shootout | null, playerId: string): boolean {
  return !!shootout?.throws.some((attempt) => attempt.playerId === playerId);
}

/** The side with fewer throws is next, and firstSide opens each round. */
export function getNextSide(shootout: Shootout): Side {
  const lead = getSideThrows(shootout, 'own').length - getSideThrows(shootout, 'opponent').length;
  if (lead === 0) return shootout.firstSide;
  return lead < 0 ? 'own' : 'opponent';
}

export function getShootoutScore(shootout: Shootout): Score {
  const countGoals = (side: Side) =>
    getSideThrows(shootout, side).filter((attempt) => attempt.isGoal).length;
  return { ownScore: countGoals('own'), oppScore: countGoals('opponent') };
}

/** The order is chosen before the first throw, and changes after five throws each. */
export function canChangeFirstSide({ throws }: Shootout): boolean {
  return throws.length % 10 === 0;
}
