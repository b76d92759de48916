export const matches = {
  newMatch: 'New match',
  emptyTitle: 'No matches yet',
  emptyMessage: 'Pick a format and a lineup, then run the clock and the bench from one screen.',
  played: 'Played',
  record: '{{won}} won · {{drawn}} drawn · {{lost}} lost',
  won: 'Won',
  drawn: 'Drawn',
  lost: 'Lost',
  wonShort: 'W',
  drawnShort: 'D',
  lostShort: 'L',
  noScore: 'No score',
} as const;
