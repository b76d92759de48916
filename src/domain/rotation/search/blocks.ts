/** The least time between two changes, and between a change and a break. */
export const MIN_BLOCK_SEC = 120;

/** A player in the field rotation. Every time here is match time. */
export interface Candidate {
  /** The field time that would give the player their fair share. */
  targetSec: number;
  /** The least field time that a plan may give them. */
  minSec: number;
  isOnCourt: boolean;
  /** When the player last came on or went off. */
  changedAtSec: number;
  /** The player neither comes on nor goes off before this time. */
  lockedUntilSec: number;
  /** By segment index. */
  isGoalkeeper: boolean[];
  /** Below 1 for a goalkeeper, whose target is met less closely than a field player's. */
  weight: number;
}

/** A half, or what remains of it. */
export interface Segment {
  startSec: number;
  endSec: number;
  /** How long the first block has run before startSec. */
  leadSec: number;
  /** The earliest time of a change during play. */
  earliestSec: number;
  maxBlockCount: number;
}

export interface BlockProblem {
  /** Ties between candidates go to the lower index. */
  candidates: Candidate[];
  segments: Segment[];
  slotCount: number;
  intervalSec: number;
  /** True if the first block may have another lineup than the current one. */
  isAtBreak: boolean;
}

/** The time between two changes. */
export interface Block {
  segmentIndex: number;
  startSec: number;
  endSec: number;
  candidateIndices: number[];
}

export function getBlockSec(block: Block): number {
  return block.endSec - block.startSec;
}
