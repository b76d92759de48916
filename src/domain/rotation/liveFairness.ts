import type { Match } from '../match/match';
import type { MatchReplay } from '../match/replay';
import type { PlayerState } from '../match/replayState';
import { findDeficitSec } from './dayFairness';
import { sumFairTimes } from './fairShare';
import { getPlannedGoalkeeperSec, getRemainingHalves } from './remainingHalves';
import type { RotationContext } from './rotationContext';

/** Returns by playerId the day's deficit, less the time in goal that is still planned. */
export function getLiveDeficitsSec(
  match: Match,
  replay: MatchReplay,
  { dayTimes }: RotationContext,
) {
  const times = sumFairTimes([...dayTimes, ...replay.players]);
  const halves = getRemainingHalves(match, replay);
  return new Map(
    replay.players.map(({ playerId }) => [
      playerId,
      findDeficitSec(times, playerId) - getPlannedGoalkeeperSec(halves, playerId),
    ]),
  );
}

/** Returns the present players, most owed first, with the sent-off ones last. */
export function getOwedOrder(
  match: Match,
  replay: MatchReplay,
  context: RotationContext,
): PlayerState[] {
  const deficitsSec = getLiveDeficitsSec(match, replay, context);
  const { seasonTimes } = context;
  return replay.players
    .filter((player) => player.isAvailable)
    .sort(
      (left, right) =>
        Number(left.isSentOff) - Number(right.isSentOff) ||
        deficitsSec.get(right.playerId)! - deficitsSec.get(left.playerId)! ||
        right.waitSec - left.waitSec ||
        findDeficitSec(seasonTimes, right.playerId) - findDeficitSec(seasonTimes, left.playerId),
    );
}

/** Returns the players whom a plan may move, most owed first. */
export function getRotationPlayers(
  match: Match,
  replay: MatchReplay,
  context: RotationContext,
): PlayerState[] {
  return getOwedOrder(match, replay, context).filter(
    ({ playerId, isSentOff }) => !isSentOff && !match.rotation.excludedIds.includes(playerId),
  );
}
