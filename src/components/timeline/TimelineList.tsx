import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Match } from '@/domain/match/match';
import { getPeriod } from '@/domain/match/periods';
import { formatScore, type MatchReplay } from '@/domain/match/replay';
import { getRosterNames } from '@/domain/match/rosterNames';
import { getTimelineRows, type TimelineRow } from '@/domain/reports/timelineRows';
import { getMatchResult } from '@/domain/stats/matchSummary';
import { formatClock } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinParts } from '@/locales/formatters';
import { getHalfLabel, getPhaseLabel } from '@/locales/matchLabels';
import { colors, sizes, spacing } from '@/theme';

import { useTimeCorrection } from '../clock/useTimeCorrection';
import { TimeSheet } from '../match/TimeSheet';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { ChevronRightIcon, PencilIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { List } from '../ui/List';
import { PanelHeader } from '../ui/Panel';
import { Tappable } from '../ui/Tappable';
import { EventRow, SubstitutionGroupRow } from './EventRow';

function HalfHeader({ match, row }: { match: Match; row: Extract<TimelineRow, { kind: 'half' }> }) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const correctTime = useTimeCorrection(match.id);
  const { half, durationSec, score } = row;
  const title = getHalfLabel(t, match, half);
  if (durationSec === null) return <PanelHeader title={title} caption={getPhaseLabel(t, match)} />;
  const label =
    getPeriod(match, half).kind === 'half'
      ? t('timeline.halfDuration', { half })
      : t('timeline.periodDuration', { name: title });

  return (
    <PanelHeader
      title={title}
      caption={joinParts(
        formatClock(durationSec),
        getMatchResult(match, score) && formatScore(score),
      )}
      action={
        <IconButton
          testID={`edit-half-${half}`}
          icon={PencilIcon}
          color="textSecondary"
          label={label}
          onPress={() =>
            openOverlay(
              <TimeSheet
                isHalfDuration
                title={label}
                initialSec={durationSec}
                onSave={(totalSec) =>
                  correctTime({ type: 'setHalfDuration', half, durationSec: totalSec })
                }
              />,
            )
          }
        />
      }
    />
  );
}

interface TimelineListProps {
  match: Match;
  replay: MatchReplay;
  order: 'newestFirst' | 'oldestFirst';
  isReview?: boolean;
  header?: ReactElement;
}

export function TimelineList({ match, replay, order, isReview, header }: TimelineListProps) {
  const { t } = useLocale();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const navigation = useAppNavigation();
  const rows = getTimelineRows(match, replay, { order, expandedKeys, isReview });
  const shortNames = getRosterNames(match);

  function toggleGroup(key: string): void {
    setExpandedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }

  function renderRow({ item: row, index }: { item: TimelineRow; index: number }) {
    switch (row.kind) {
      case 'half':
        return (
          <View style={(index > 0 || !!header) && styles.section}>
            <HalfHeader match={match} row={row} />
          </View>
        );
      case 'event':
        return <EventRow match={match} entry={row.entry} isNested={row.isNested} />;
      case 'group':
        return (
          <SubstitutionGroupRow
            match={match}
            entries={row.entries}
            shortNames={shortNames}
            isExpanded={row.isExpanded}
            onPress={() => toggleGroup(row.key)}
          />
        );
      case 'shootout':
        return (
          <View style={index > 0 && styles.section}>
            <Tappable
              testID="timeline-shootout"
              label={joinParts(t('live.shootout'), formatScore(row.score))}
              onPress={() => navigation.navigate('Shootout', { matchId: match.id })}
              style={[layout.box, layout.row, layout.panelPadding, styles.shootout]}
            >
              <AppText variant="panelTitle" style={layout.fill}>
                {t('live.shootout')}
              </AppText>
              <AppText variant="label">{formatScore(row.score)}</AppText>
              <ChevronRightIcon size={sizes.smallIcon} color={colors.textPrimary} />
            </Tappable>
          </View>
        );
      case 'empty':
        return (
          <AppText color="textSecondary" style={[layout.box, layout.attached, layout.panelPadding]}>
            {t('timeline.noEvents')}
          </AppText>
        );
    }
  }

  return (
    <List
      testID="timeline"
      data={rows}
      startsOffscreen={!!header}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.panel },
  shootout: { minHeight: sizes.row },
});
