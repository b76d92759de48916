export const stats = {
  allMatches: 'All matches',
  fromDate: 'From date',
  sinceDate: 'From {{date}}',
  emptyTitle: 'No stats yet',
  emptyMessage:
    'Playing time, goals, saves and cards for each player appear here after your first match.',
  emptyPeriodTitle: 'No matches in this period',
  emptyPeriodMessage: 'Choose another period to see the stats.',
  formerPlayer: 'Former player',
  goalsHint: 'Goals include 7m goals',
  shirtNumber: 'Shirt number',
  sortBy: 'Sort by {{column}}',
  ascending: 'Lowest first',
  descending: 'Highest first',
} as const;
