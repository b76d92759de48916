export const tabs = {
  matches: 'Matches',
  squad: 'Squad',
  stats: 'Stats',
  settings: 'Settings',
} as const;
