import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { limitOvertime } from '@/domain/match/clock';
import { replayMatch } from '@/domain/match/replay';
import type { MatchConflict } from '@/domain/merge/mergeMatches';
import type { CopySource } from '@/domain/merge/mergeTypes';
import { formatDuration } from '@/domain/time';
import { joinParts } from '@/locales/formatters';
import { getMatchTitle, getPhaseLabel } from '@/locales/matchLabels';
import { colors, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { CircleDotIcon, CircleIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { formatKeptScore } from './MatchList';

const COPY_SOURCES = ['device', 'file'] as const;

interface ConflictChoiceProps {
  conflict: MatchConflict;
  nowMs: number;
  onSelect(source: CopySource): void;
}

/** Shows the two copies of a match side by side. */
export function ConflictChoice({ conflict, nowMs, onSelect }: ConflictChoiceProps) {
  const { t, formatDate } = useLocale();
  const getTitle = (source: CopySource) =>
    joinParts(
      getMatchTitle(t, conflict[source]),
      formatDate(conflict[source].date),
      conflict[source].startTime ?? '',
    );
  const title = getTitle('device');

  function renderCopy(source: CopySource) {
    const match = conflict[source];
    const isChecked = source === conflict.selectedSource;
    const Icon = isChecked ? CircleDotIcon : CircleIcon;
    const label = t(`backup.${source}Copy`);
    const score = formatKeptScore(match, nowMs);
    const { matchSec } = replayMatch(limitOvertime(match, nowMs), nowMs);
    const details = [
      getTitle(source) === title ? '' : getTitle(source),
      joinParts(getPhaseLabel(t, match), match.state === 'setup' ? '' : formatDuration(matchSec)),
      match.state === 'setup'
        ? t('common.playerCount', { count: match.roster.length })
        : t('backup.eventCount', { count: match.events.length }),
    ].filter(Boolean);
    return (
      <Choice
        key={source}
        testID={`keep-${source}-copy`}
        role="radio"
        isChecked={isChecked}
        label={joinParts(label, score, ...details)}
        onPress={() => onSelect(source)}
        style={[layout.fill, layout.panelPadding]}
      >
        <View style={layout.row}>
          <Icon size={sizes.smallIcon} color={isChecked ? colors.accent : colors.textSecondary} />
          <AppText variant="smallLabel" style={layout.shrink}>
            {label}
          </AppText>
        </View>
        {!!score && <AppText variant="title">{score}</AppText>}
        <AppText variant="caption">{details.join('\n')}</AppText>
      </Choice>
    );
  }

  return (
    <View testID="match-conflict" role="radiogroup" aria-label={title} style={layout.stack}>
      <AppText variant="label">{title}</AppText>
      <View style={layout.columns}>{COPY_SOURCES.map(renderCopy)}</View>
    </View>
  );
}
