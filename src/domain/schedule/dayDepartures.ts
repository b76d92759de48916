import { isDeepEqual } from '../equality';
import type { SlotId } from '../formations/formation';
import { fillLineup, filterLineup, findSlotId, moveInLineup } from '../match/lineup';
import { findRosterEntry, type Lineup, type Match } from '../match/match';
import { getMainGoalkeeperId } from '../match/proposals';
import { sortByOwed } from '../rotation/dayFairness';
import { getDayDepartures } from './schedule';

/** Returns startingLineup with the departed starters back in their slots. Other edits stay. */
function restoreLineup(match: Match): Lineup {
  const { playerIds = [], lineup: originalLineup = {} } = match.dayDepartures ?? {};
  const lineup = { ...match.startingLineup };
  function restoreSlot(playerId: string | undefined): void {
    const slotId = playerId && findSlotId(originalLineup, playerId);
    if (!slotId) return;
    const replacementId = lineup[slotId];
    lineup[slotId] = playerId;
    // A replacement who was a starter too returns to their own slot.
    restoreSlot(replacementId);
  }
  playerIds.filter((id) => findRosterEntry(match, id)?.isLateArrival).forEach(restoreSlot);
  return lineup;
}

/**
 * Marks the players who left another of the team's matches that day as absent from a prepared
 * match, and reverses that once they no longer have. Each departure is applied once, so the coach's
 * own marks stay. Returns match itself when nothing changes.
 */
export function syncDayDepartures(match: Match, matches: readonly Match[], nowMs: number): Match {
  if (match.state !== 'setup') return match;
  const departures = getDayDepartures(matches, match.date);
  const appliedIds = match.dayDepartures?.playerIds ?? [];
  const playerIds = match.roster.flatMap(({ playerId, isLateArrival }) =>
    departures.has(playerId) && (!isLateArrival || appliedIds.includes(playerId)) ? playerId : [],
  );
  const findReplacementId = (goalkeeperId = '', candidateIds: readonly string[]) => {
    const departureMatch = departures.get(goalkeeperId);
    return departureMatch && getMainGoalkeeperId(departureMatch, nowMs, candidateIds);
  };
  // A goalkeeper is replaced after leaving, so the one chosen at the departure can become outdated.
  const { goalkeeper: currentId } = match.startingLineup;
  const presentIds = match.roster.flatMap((entry) => (entry.isLateArrival ? [] : entry.playerId));
  const isGoalkeeperOutdated =
    !!currentId &&
    currentId === match.dayDepartures?.goalkeeperId &&
    (findReplacementId(match.dayDepartures.lineup.goalkeeper, presentIds) ?? currentId) !==
      currentId;
  if (isDeepEqual(playerIds, appliedIds) && !isGoalkeeperOutdated) return match;

  const roster = match.roster.map((entry) => {
    const hasLeft = playerIds.includes(entry.playerId);
    const isUnchanged = hasLeft === appliedIds.includes(entry.playerId);
    return isUnchanged ? entry : { ...entry, isLateArrival: hasLeft };
  });
  const presentPlayers = roster.filter((entry) => !entry.isLateArrival);
  const owedIds = sortByOwed(presentPlayers, matches, match.date, nowMs).map(
    (player) => player.playerId,
  );
  const getCandidateIds = (...preferredIds: (string | undefined)[]) => [
    ...new Set([
      ...preferredIds.flatMap((id) => (id && owedIds.includes(id) ? id : [])),
      ...owedIds,
    ]),
  ];
  const lineup = restoreLineup(match);
  const slotIds = Object.keys(lineup) as SlotId[];
  const goalkeeperIds = getCandidateIds(
    isGoalkeeperOutdated ? undefined : currentId,
    findReplacementId(lineup.goalkeeper, owedIds),
  );
  let startingLineup = filterLineup(lineup, slotIds, owedIds);
  const goalkeeperId =
    lineup.goalkeeper && !startingLineup.goalkeeper ? goalkeeperIds[0] : undefined;
  if (goalkeeperId) startingLineup = moveInLineup(startingLineup, goalkeeperId, 'goalkeeper');
  const candidateIds = getCandidateIds(...Object.values(match.startingLineup));
  return {
    ...match,
    roster,
    startingLineup: fillLineup(startingLineup, slotIds, candidateIds),
    dayDepartures:
      playerIds.length > 0 ? { playerIds, lineup, ...(goalkeeperId && { goalkeeperId }) } : null,
  };
}
