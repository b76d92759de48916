import { acceptCommand, type CommandResult, refuseCommand } from './commandResult';
import { MAX_THROW_COUNT } from './limits';
import { assertPlayerId, type Match } from './match';
import { getNextSide, type ShootoutThrow, type Side } from './shootout';

type ThrowResult = Omit<ShootoutThrow, 'side'>;

export type ShootoutCommand =
  /** side defaults to the one whose turn it is. */
  | ({ type: 'logThrow'; side?: Side } & ThrowResult)
  | ({ type: 'editThrow'; throwIndex: number } & ThrowResult)
  | { type: 'deleteThrow'; throwIndex: number }
  | { type: 'setFirstSide'; side: Side }
  | { type: 'removeShootout' };

export function applyShootoutCommand(match: Match, command: ShootoutCommand): CommandResult {
  const { shootout } = match;
  if (!shootout) return refuseCommand('notApplicable');
  if (command.type === 'removeShootout') return acceptCommand({ ...match, shootout: null });
  if (command.type === 'setFirstSide') {
    return acceptCommand({ ...match, shootout: { ...shootout, firstSide: command.side } });
  }

  function createThrow(side: Side, { isGoal, playerId }: ThrowResult): ShootoutThrow {
    if (playerId !== null) assertPlayerId(match, playerId);
    return { side, isGoal, playerId: side === 'own' ? playerId : null };
  }

  const throws = [...shootout.throws];
  if (command.type === 'logThrow') {
    if (throws.length === MAX_THROW_COUNT) return refuseCommand('matchFull');
    throws.push(createThrow(command.side ?? getNextSide(shootout), command));
  } else {
    const side = throws[command.throwIndex]?.side;
    if (!side) return refuseCommand('notApplicable');
    if (command.type === 'editThrow') throws[command.throwIndex] = createThrow(side, command);
    else throws.splice(command.throwIndex, 1);
  }
  return acceptCommand({ ...match, shootout: { ...shootout, throws } });
}
