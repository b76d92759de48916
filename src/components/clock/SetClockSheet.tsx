import { useState } from 'react';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { parseTimeText, type TimeText, toTimeText } from '@/domain/forms/fields';
import { getElapsedSec } from '@/domain/match/clock';
import { formatClock } from '@/domain/time';
import { type MatchProps, useMatchValue } from '@/hooks/useMatch';

import { TimeSheet } from '../match/TimeSheet';
import { AppText } from '../ui/AppText';
import { useTimeCorrection } from './useTimeCorrection';

function RunningPreview({ matchId, deltaSec }: MatchProps & { deltaSec: number }) {
  const { t } = useLocale();
  const time = formatClock(useMatchValue(matchId, getElapsedSec) + deltaSec);
  return (
    <AppText testID="clock-preview" color="textSecondary">
      {t('live.runningPreview', { time })}
    </AppText>
  );
}

/**
 * The typed time counts on from when its seconds were last typed, or else from the opening. So an
 * untouched time changes nothing, and typing only the minutes shifts the clock by whole minutes.
 */
export function SetClockSheet({ matchId, initialSec }: MatchProps & { initialSec: number }) {
  const { t } = useLocale();
  const { readClockSec } = useActions();
  const correctTime = useTimeCorrection(matchId);
  const isRunning = useMatchValue(matchId, (match) => match.state === 'running');
  const [text, setText] = useState(toTimeText(initialSec));
  const [referenceSec, setReferenceSec] = useState(initialSec);

  function handleChange(nextText: TimeText): void {
    if (nextText.seconds !== text.seconds) setReferenceSec(readClockSec(matchId));
    setText(nextText);
  }

  return (
    <TimeSheet
      title={t('live.setClock')}
      initialSec={initialSec}
      onChange={handleChange}
      onSave={(clockSec) => correctTime({ type: 'adjustClock', deltaSec: clockSec - referenceSec })}
    >
      {isRunning && (
        <RunningPreview
          matchId={matchId}
          deltaSec={(parseTimeText(text) ?? referenceSec) - referenceSec}
        />
      )}
    </TimeSheet>
  );
}
