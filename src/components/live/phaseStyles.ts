import type { ClockPhase } from '@/domain/match/clock';
import type { ColorName } from '@/theme';

/** isFilled phases, in which the clock stands still, draw dark text on a block of color. */
export const PHASE_STYLES: Record<ClockPhase, { color: ColorName; isFilled: boolean }> = {
  setup: { color: 'textSecondary', isFilled: false },
  running: { color: 'textPrimary', isFilled: false },
  overtime: { color: 'warning', isFilled: false },
  paused: { color: 'errorText', isFilled: true },
  timeout: { color: 'opponent', isFilled: true },
  timeoutExpired: { color: 'errorText', isFilled: true },
  halftime: { color: 'goalkeeper', isFilled: true },
  finished: { color: 'textSecondary', isFilled: false },
};
