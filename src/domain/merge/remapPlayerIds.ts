import type { MatchEvent } from '../match/events';
import type { Lineup, Match } from '../match/match';

/** Replaces every player id in match. An id that playerIds lacks stays. */
export function remapPlayerIds(match: Match, playerIds: ReadonlyMap<string, string>): Match {
  if ([...playerIds].every(([sourceId, targetId]) => sourceId === targetId)) return match;
  const { rotation, dayDepartures, breakEvents, shootout } = match;
  const mapId = <Id extends string | null>(id: Id) => ((id && playerIds.get(id)) ?? id) as Id;
  const mapLineup = (lineup: Lineup): Lineup =>
    Object.fromEntries(Object.entries(lineup).map(([slotId, id]) => [slotId, mapId(id)]));
  const mapPlayer = <Item extends { playerId: string | null }>(item: Item): Item => ({
    ...item,
    playerId: mapId(item.playerId),
  });
  const mapPair = <Item extends { inId: string | null; outId: string | null }>(
    item: Item,
  ): Item => ({
    ...item,
    inId: mapId(item.inId),
    outId: mapId(item.outId),
  });

  function mapEvent(event: MatchEvent): MatchEvent {
    if (event.type === 'sub') return mapPair(event);
    return 'playerId' in event ? mapPlayer(event) : event;
  }

  return {
    ...match,
    roster: match.roster.map(mapPlayer),
    startingLineup: mapLineup(match.startingLineup),
    events: match.events.map(mapEvent),
    breakEvents: breakEvents && breakEvents.map(mapEvent),
    shootout: shootout && { ...shootout, throws: shootout.throws.map(mapPlayer) },
    dayDepartures: dayDepartures && {
      playerIds: dayDepartures.playerIds.map(mapId),
      lineup: mapLineup(dayDepartures.lineup),
      ...(dayDepartures.goalkeeperId && { goalkeeperId: mapId(dayDepartures.goalkeeperId) }),
    },
    rotation: {
      ...rotation,
      excludedIds: rotation.excludedIds.map(mapId),
      goalkeeperIds: rotation.goalkeeperIds.map(mapId),
      editedChange: rotation.editedChange && {
        ...rotation.editedChange,
        pairs: rotation.editedChange.pairs.map(mapPair),
      },
    },
  };
}
