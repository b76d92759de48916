import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getElapsedSec, isHalfInProgress } from '@/domain/match/clock';
import { type MatchProps, useMatch } from '@/hooks/useMatch';

import { TimeSheet } from '../match/TimeSheet';
import { useMatchMenuItems } from '../match/useMatchMenuItems';
import { ClockIcon, FlagIcon, RotateCcwIcon, UserPlusIcon } from '../ui/icons';
import { MenuSheet } from '../ui/MenuSheet';
import { ArrivalSheet } from './ArrivalSheet';
import { useEndHalf } from './useEndHalf';
import { useLiveCommands } from './useLiveCommands';

export function LiveMenu({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { openOverlay, getMatch, syncTime } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const { requestEnd } = useEndHalf(matchId);
  const getCommonItems = useMatchMenuItems();
  const match = useMatch(matchId);
  const isStarted = match.state !== 'setup';

  function readClockSec(): number {
    const nowMs = syncTime();
    return getElapsedSec(getMatch(matchId), nowMs);
  }

  const openClockSheet = () =>
    openOverlay(
      <TimeSheet
        title={t('live.setClock')}
        initialSec={readClockSec()}
        onSave={(clockSec) =>
          runLiveCommand({ type: 'adjustClock', deltaSec: clockSec - readClockSec() })
        }
      />,
    );

  return (
    <MenuSheet
      title={t('match.menu')}
      items={[
        isStarted && {
          testID: 'late-arrival',
          icon: UserPlusIcon,
          title: t('live.lateArrival'),
          onPress: () => openOverlay(<ArrivalSheet matchId={matchId} />),
        },
        isHalfInProgress(match) && {
          testID: 'set-clock',
          icon: ClockIcon,
          title: t('live.setClock'),
          onPress: openClockSheet,
        },
        match.state === 'halftime' && {
          testID: 'previous-half',
          icon: RotateCcwIcon,
          title: t('live.previousHalf'),
          onPress: () => runLiveCommand({ type: 'returnToPreviousHalf' }),
        },
        isStarted && {
          testID: 'end-match',
          icon: FlagIcon,
          title: t('live.endMatchNow'),
          onPress: () => requestEnd('endMatch'),
        },
        ...getCommonItems(matchId),
      ]}
    />
  );
}
