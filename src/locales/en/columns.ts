export const columns = {
  matches: 'Matches',
  court: 'Court',
  bench: 'Bench',
  share: 'Played',
  goals: 'Goals',
  sevens: '7m',
  misses: 'Misses',
  shooting: 'Shooting',
  saves: 'Saves',
  twoMin: '2 min',
  yellow: 'Yellow',
  red: 'Red',
} as const;
