export const teams = {
  title: 'Teams',
  team: 'Team',
  name: 'Team name',
  add: 'Add team',
  addCaption: 'Each team has its own squad, matches and stats.',
  limitReached: 'There is no room for more teams. Delete one first.',
  rename: 'Rename team',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    'The squad, former players, matches and stats of this team are deleted with it. This cannot be undone. Your other teams and your formations stay.',
  deleteRunning: 'A match is in progress',
  deleted: 'Deleted: {{name}}',
  historyFailed: 'Some matches could not be read. Try again.',
  season: 'Season',
  newSeason: 'New season',
  newSeasonCaption: 'Choose who continues',
  newSeasonMessage:
    'Stats will count from today, and earlier matches stay. Anyone you untick becomes a former player and can be brought back.',
  whoContinues: 'Who continues?',
  continuingCount: '{{selected}} of {{total}}',
  startSeason: 'Start new season',
  seasonStarted: 'New season started. Stats counts from today.',
} as const;
