import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { isHalfInProgress } from '@/domain/match/clock';
import { isClockCommandAllowed } from '@/domain/match/clockCommands';
import { getPeriod } from '@/domain/match/periods';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type MatchProps, useMatch } from '@/hooks/useMatch';
import { describeTransaction } from '@/locales/stepLabels';

import { PreviousHalfDialog } from '../clock/PreviousHalfDialog';
import { SetClockSheet } from '../clock/SetClockSheet';
import { useMatchMenuItems } from '../match/useMatchMenuItems';
import {
  ClockIcon,
  FlagIcon,
  RedoIcon,
  RepeatIcon,
  RotateCcwIcon,
  TimerIcon,
  UserPlusIcon,
} from '../ui/icons';
import { MenuSheet } from '../ui/MenuSheet';
import { ArrivalSheet } from './ArrivalSheet';
import { useEndHalf } from './useEndHalf';
import { useLiveCommands } from './useLiveCommands';

export function LiveMenu({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { openOverlay, readClockSec, redoStep } = useActions();
  const navigation = useAppNavigation();
  const { runLiveCommand } = useLiveCommands(matchId);
  const { requestEnd } = useEndHalf(matchId);
  const getCommonItems = useMatchMenuItems();
  const match = useMatch(matchId);
  const undoneStep = useData((state) => state.undoLogs[matchId]?.undone.at(-1));
  const isStarted = match.state !== 'setup';
  const isAfterHalf = getPeriod(match, match.currentHalf - 1).kind === 'half';

  function requestPreviousHalf(): void {
    const runReturn = () => void runLiveCommand({ type: 'returnToPreviousHalf' });
    if (match.state === 'halftime') return runReturn();
    openOverlay(<PreviousHalfDialog match={match} onConfirm={runReturn} />);
  }

  return (
    <MenuSheet
      title={t('match.menu')}
      items={[
        !!undoneStep && {
          testID: 'redo',
          icon: RedoIcon,
          title: t('live.redo'),
          caption: describeTransaction(t, undoneStep),
          onPress: () => redoStep(matchId),
        },
        isStarted &&
          match.isScoreKept && {
            testID: 'log-opponent-suspension',
            icon: TimerIcon,
            title: t('events.oppTwoMin'),
            onPress: () => runLiveCommand({ type: 'logEvent', details: { type: 'oppTwoMin' } }),
          },
        {
          testID: 'menu-rotation',
          icon: RepeatIcon,
          title: t('rotation.title'),
          onPress: () => navigation.navigate('Rotation', { matchId }),
        },
        (isStarted || match.roster.some((entry) => entry.isLateArrival)) && {
          testID: 'late-arrival',
          icon: UserPlusIcon,
          title: t('live.lateArrival'),
          onPress: () => openOverlay(<ArrivalSheet matchId={matchId} />),
        },
        isHalfInProgress(match) && {
          testID: 'set-clock',
          icon: ClockIcon,
          title: t('live.setClock'),
          onPress: () =>
            openOverlay(<SetClockSheet matchId={matchId} initialSec={readClockSec(matchId)} />),
        },
        isClockCommandAllowed('returnToPreviousHalf', match) && {
          testID: 'previous-half',
          icon: RotateCcwIcon,
          title: t(isAfterHalf ? 'live.previousHalf' : 'live.previousPeriod'),
          onPress: requestPreviousHalf,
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
