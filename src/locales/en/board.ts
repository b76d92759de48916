export const board = {
  benchOrder: 'most owed first',
  comesOnNext: 'Comes on next',
  goesOffNext: 'Goes off next',
  suspensionCount_one: '{{count}} suspension',
  suspensionCount_other: '{{count}} suspensions',
  suspended: 'Suspended',
  whoStarts: 'Who starts instead?',
  whoStarted: 'Who started instead?',
  playerAbsent: '{{player}} is not here yet',
  noReplacement: 'Nobody',
  otherPlayers: 'Others in the squad',
  replaceFormationTitle: 'Replace {{name}}?',
  replaceFormationMessage:
    'It gets the positions now on the court. To keep both, save under another name.',
  replaceFormation: 'Replace',
} as const;
