export const shootout = {
  afterFullTime: '{{score}} at full-time',
  afterExtraTime: '{{score}} after extra time',
  ownThrow: 'Our throw {{number}}',
  opponentThrow: 'Their throw {{number}}',
  throwerOptional: 'thrower optional',
  ownFirst: 'We throw first',
  opponentFirst: 'They throw first',
  miss: 'Miss',
  deleteThrow: 'Delete throw',
  remove: 'Remove shoot-out',
} as const;
