import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Match } from '@/domain/match/match';
import { getHalfLengthSec } from '@/domain/match/periods';
import { formatClock } from '@/domain/time';
import { joinParts } from '@/locales/formatters';
import { getHalfLabel, getMatchTitle } from '@/locales/matchLabels';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Confirmation } from '../ui/Confirmation';
import { ClockPlusIcon, TargetIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';

export interface TieBreak {
  score: string;
  onExtraTime(): void;
  onShootout(): void;
}

interface EndDialogProps {
  match: Match;
  /** True if onConfirm finishes the match. */
  isFinal: boolean;
  /** Given when the half ran over: onConfirm then ends it at its length, and onKeep keeps elapsedSec. */
  overtime?: { elapsedSec: number; isOverrun?: boolean; onKeep(): void };
  tieBreak?: TieBreak;
  onConfirm(): void;
}

function TieBreakButtons({ score, onExtraTime, onShootout }: TieBreak) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  return (
    <>
      <AppText variant="label">{t('live.levelScore', { score })}</AppText>
      <View style={layout.buttonRow}>
        <Button
          testID="add-extra-time"
          icon={ClockPlusIcon}
          label={t('live.extraTime')}
          onPress={() => closeAndRun(onExtraTime)}
          style={layout.wrappingButton}
        />
        <Button
          testID="start-shootout"
          icon={TargetIcon}
          label={t('live.shootout')}
          onPress={() => closeAndRun(onShootout)}
          style={layout.wrappingButton}
        />
      </View>
      <View style={[layout.box, layout.attached]} />
    </>
  );
}

/** The question at the end of the match, or of a half that ran over. */
export function EndDialog({ match, isFinal, overtime, tieBreak, onConfirm }: EndDialogProps) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  const lengthSec = getHalfLengthSec(match);
  const length = formatClock(lengthSec);
  const elapsed = formatClock(overtime?.elapsedSec ?? 0);
  const count = match.events.filter(
    (event) => event.half === match.currentHalf && event.clockSec > lengthSec,
  ).length;
  const overtimeLines = [
    t('live.overtimeQuestion', { elapsed, length }),
    count > 0 && t('live.eventsAfterLength', { count, length }),
    isFinal && t(overtime?.isOverrun ? 'live.trimEndsMatch' : 'live.eitherEndsMatch', { length }),
  ];
  return (
    <Sheet
      isDialog
      title={t(isFinal && !overtime?.isOverrun ? 'live.endTitle' : 'live.overtimeTitle')}
      caption={joinParts(getMatchTitle(t, match), getHalfLabel(t, match, match.currentHalf))}
    >
      {tieBreak && <TieBreakButtons {...tieBreak} />}
      <Confirmation
        message={overtime ? overtimeLines.filter(Boolean).join('\n\n') : t('live.endMessage')}
        confirmLabel={overtime ? t('live.endAt', { time: length }) : t('live.endMatch')}
        cancelLabel={overtime && t('live.keepTime', { time: elapsed })}
        onConfirm={() => closeAndRun(onConfirm)}
        onCancel={() => closeAndRun(overtime?.onKeep)}
      />
    </Sheet>
  );
}
