export const phases = {
  setup: 'Ready',
  running: 'Live',
  paused: 'Stopped',
  timeout: 'Timeout',
  timeoutExpired: 'Timeout over',
  overtime: 'Overtime',
  halftime: 'Half-time',
  finished: 'Full-time',
} as const;
