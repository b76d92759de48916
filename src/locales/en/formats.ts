export const formats = {
  date: 'ddd D MMM',
  shortDate: 'D MMM',
  dateWithYear: 'D MMM YYYY',
  hours: '{{hours}}:{{minutes}} h',
} as const;
