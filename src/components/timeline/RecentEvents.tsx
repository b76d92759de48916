import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import type { Match } from '@/domain/match/match';
import type { MatchReplay } from '@/domain/match/replay';
import { getRosterNames } from '@/domain/match/rosterNames';
import { getTimelineRows } from '@/domain/reports/timelineRows';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { PanelHeader } from '../ui/Panel';
import { EventRow, SubstitutionGroupRow } from './EventRow';

/** Shows as many of the latest events as fit in rect. */
export function RecentEvents({
  match,
  replay,
  rect,
}: {
  match: Match;
  replay: MatchReplay;
  rect: Rect;
}) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const rowCount = Math.floor((rect.height - sizes.touchTarget) / sizes.row);
  if (rowCount < 1) return null;
  const rows = getTimelineRows(match, replay, { order: 'newestFirst' })
    .filter((row) => row.kind === 'event' || row.kind === 'group')
    .slice(0, rowCount);
  return (
    <View style={[styles.panel, rect]}>
      <PanelHeader title={t('timeline.title')} />
      {rows.map((row) =>
        row.kind === 'event' ? (
          <EventRow key={row.key} match={match} entry={row.entry} />
        ) : (
          <SubstitutionGroupRow
            key={row.key}
            match={match}
            entries={row.entries}
            shortNames={getRosterNames(match)}
            isExpanded={false}
            onPress={() => navigation.navigate('Timeline', { matchId: match.id })}
          />
        ),
      )}
      <View style={[layout.box, layout.attached, layout.fill]}>
        {rows.length === 0 && (
          <AppText color="textSecondary" style={layout.panelPadding}>
            {t('timeline.emptyTitle')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { position: 'absolute', overflow: 'hidden' } });
