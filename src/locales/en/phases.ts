export const phases = {
  setup: 'Ready',
  running: 'Live',
  paused: 'Stopped',
  timeout: 'Timeout',
  timeoutExpired: 'Timeout over',
  overtime: 'Overtime',
  halftime: 'Half-time',
  break: 'Break',
  finished: 'Full-time',
} as const;
