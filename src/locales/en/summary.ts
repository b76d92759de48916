export const summary = {
  title: 'Summary',
  halfTimeScore: 'Half-time {{score}}',
  scoreFlow: 'Chart of the score through the match',
  playingTime: 'Playing time',
  players: 'Players',
  nextMatch: 'Next match',
  exportCsv: 'Export CSV',
  csvStandard: 'Standard CSV',
  csvStandardHint: 'Commas, and 12.5 for decimals',
  csvRegional: 'CSV for Excel',
  csvRegionalHint: 'Semicolons, and 12,5 for decimals',
  exportFailed: 'The report could not be exported. Try again.',
} as const;
