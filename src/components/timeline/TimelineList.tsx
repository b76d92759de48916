import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Match } from '@/domain/match/match';
import { formatScore, type MatchReplay } from '@/domain/match/replay';
import { getTimelineRows, type TimelineRow } from '@/domain/reports/timelineRows';
import { getMatchResult } from '@/domain/stats/matchSummary';
import { formatClock } from '@/domain/time';
import { joinParts } from '@/locales/formatters';
import { spacing } from '@/theme';

import { TimeSheet } from '../match/TimeSheet';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { PencilIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { List } from '../ui/List';
import { PanelHeader } from '../ui/Panel';
import { EventRow, SubstitutionGroupRow } from './EventRow';

function HalfHeader({ match, row }: { match: Match; row: Extract<TimelineRow, { kind: 'half' }> }) {
  const { t } = useLocale();
  const { openOverlay, runCommand, showUndoToast } = useActions();
  const { half, durationSec, score } = row;
  const title = t('match.half', { half });
  if (durationSec === null)
    return <PanelHeader title={title} caption={t(`phases.${match.state}`)} />;
  const label = t('timeline.halfDuration', { half });

  function saveDuration(totalSec: number): void {
    if (!runCommand(match.id, { type: 'setHalfDuration', half, durationSec: totalSec })) return;
    showUndoToast(match.id, { message: joinParts(label, formatClock(totalSec)) });
  }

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
                onSave={saveDuration}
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
  header?: ReactElement;
}

export function TimelineList({ match, replay, order, header }: TimelineListProps) {
  const { t } = useLocale();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const rows = useMemo(
    () => getTimelineRows(match, replay, order, expandedKeys),
    [match, replay, order, expandedKeys],
  );

  // Below a header the rows start off screen, so they follow the first frame.
  const areRowsVisible = useDeferredValue(true, !header);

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
            isExpanded={row.isExpanded}
            onPress={() => toggleGroup(row.key)}
          />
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
      data={areRowsVisible ? rows : null}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.panel } });
