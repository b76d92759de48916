export const formats = {
  date: 'ddd D MMM',
  dateWithYear: 'D MMM YYYY',
  hours: '{{hours}}:{{minutes}} h',
} as const;
