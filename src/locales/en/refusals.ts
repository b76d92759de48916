export const refusals = {
  matchNotStarted: 'The match has not started. Tap Start first.',
  saveByFieldPlayer: '{{player}} is not in goal at this time.',
  playerSuspended: '{{player}} is suspended.',
  playerSentOff: '{{player}} has a red card.',
  playerAbsent: '{{player}} is not at the match at this time.',
  playerAlreadyPresent: '{{player}} is already at the match.',
  playerAlreadyOnCourt: '{{player}} is already on court.',
  timeOutsideHalf: 'That time is outside the half.',
  halvesBelowCurrent: 'The match is already past that half.',
  shirtNumberTaken: '{{player}} has that number in this match.',
  courtFull: 'The court is full. Drop on the player who comes off.',
} as const;
