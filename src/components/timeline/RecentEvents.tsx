import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import type { Match } from '@/domain/match/match';
import type { MatchReplay } from '@/domain/match/replay';
import { sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { PanelHeader } from '../ui/Panel';
import { EventRow } from './EventRow';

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
  const rowCount = Math.floor((rect.height - sizes.touchTarget) / sizes.row);
  if (rowCount < 1) return null;
  const entries = replay.entries.slice(-rowCount).reverse();
  return (
    <View style={[styles.panel, rect]}>
      <PanelHeader title={t('timeline.title')} />
      {entries.map((entry) => (
        <EventRow key={entry.event.id} match={match} entry={entry} />
      ))}
      <View style={[layout.box, layout.attached, layout.fill]}>
        {entries.length === 0 && (
          <AppText color="textSecondary" style={layout.panelPadding}>
            {t('timeline.emptyTitle')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { position: 'absolute', overflow: 'hidden' } });
