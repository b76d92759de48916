import { useLocale } from '@/context/LocaleProvider';
import { findEvent } from '@/domain/match/eventCommands';
import { getLineupAt } from '@/domain/match/replay';
import { type MatchProps, useMatch, useReplay } from '@/hooks/useMatch';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useEventEdit } from '../timeline/useEventForm';
import { Button } from '../ui/Button';
import { PencilIcon } from '../ui/icons';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { PlayerPicker } from './PlayerPicker';

export function ScorerSheet({ matchId, eventId }: MatchProps & { eventId: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const closeAndRun = useCloseAndRun();
  const match = useMatch(matchId);
  const runEdit = useEventEdit(match);
  const { players } = useReplay(match);
  const event = findEvent(match, eventId);
  if (!event || !('playerId' in event)) return null;
  const courtIds = Object.values(getLineupAt(match, event, event));

  const getOptions = (isOnCourt: boolean) =>
    players
      .filter(({ playerId }) => courtIds.includes(playerId) === isOnCourt)
      .map((player) => ({
        ...player,
        onSelect() {
          runEdit({
            type: 'editEvent',
            eventId,
            draft: { ...event, playerId: player.playerId },
          });
        },
      }));

  return (
    <Sheet title={t('match.chooseScorer')}>
      <PlayerPicker title={t('live.onCourt')} options={getOptions(true)} />
      <PlayerPicker title={t('live.bench')} options={getOptions(false)} />
      <Button
        testID="edit-event"
        icon={PencilIcon}
        label={t('timeline.editEvent')}
        onPress={() => closeAndRun(() => navigation.navigate('EventEditor', { matchId, eventId }))}
      />
    </Sheet>
  );
}
