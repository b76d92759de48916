import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLocale } from '@/context/LocaleProvider';
import type { Match } from '@/domain/match/match';
import type { MatchReplay } from '@/domain/match/replay';
import { sumValues } from '@/domain/math';
import type { Change } from '@/domain/rotation/rotationSettings';
import { getTurns, type Turn } from '@/domain/rotation/turns';
import { formatPlayer } from '@/domain/squad/player';
import { getRosterNames } from '@/domain/match/rosterNames';
import { formatDuration } from '@/domain/time';
import { colors } from '@/theme';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';

const ROW_HEIGHT = 24;
const BAR_HEIGHT = 13;
const PLANNED_OPACITY = 0.45;

interface PlanChartProps {
  match: Match;
  replay: MatchReplay;
  changes: readonly Change[];
}

/** One bar a player, with the played turns solid and the planned ones faint. */
export function PlanChart({ match, replay, changes }: PlanChartProps) {
  const { t } = useLocale();
  const { turnsById, totalSec } = getTurns(match, replay, changes);
  const names = getRosterNames(match);
  const rows = replay.players
    .map(({ playerId, shirtNumber }) => {
      const turns = turnsById.get(playerId)!;
      return {
        turns,
        shirtNumber,
        player: formatPlayer({ shirtNumber, name: names.get(playerId)! }),
        time: formatDuration(sumValues(turns.map((turn) => turn.endSec - turn.startSec))),
        goalStartSec: turns.find((turn) => turn.isGoalkeeper)?.startSec ?? totalSec,
      };
    })
    .sort((left, right) => left.goalStartSec - right.goalStartSec);
  const height = rows.length * ROW_HEIGHT;

  const getBarsPath = (selectTurns: (turns: Turn[]) => Pick<Turn, 'startSec' | 'endSec'>[]) =>
    rows
      .flatMap(({ turns }, rowIndex) => {
        const top = rowIndex * ROW_HEIGHT + (ROW_HEIGHT - BAR_HEIGHT) / 2;
        return selectTurns(turns).map(
          ({ startSec, endSec }) => `M${startSec} ${top}H${endSec}v${BAR_HEIGHT}H${startSec}z`,
        );
      })
      .join('');

  const renderTurns = (isGoalkeeper: boolean, isPlanned: boolean) => (
    <Path
      d={getBarsPath((turns) =>
        turns.filter((turn) => turn.isGoalkeeper === isGoalkeeper && turn.isPlanned === isPlanned),
      )}
      fill={isGoalkeeper ? colors.goalkeeper : colors.accent}
      fillOpacity={isPlanned ? PLANNED_OPACITY : 1}
    />
  );

  return (
    <Panel title={t('rotation.plan')} caption={t('rotation.planCaption')}>
      <View
        testID="rotation-plan"
        accessible
        role="img"
        aria-label={rows
          .map(({ player, time }) => t('rotation.planRow', { player, time }))
          .join(', ')}
        style={layout.columns}
      >
        <View style={styles.names}>
          {rows.map(({ player }, rowIndex) => (
            <AppText key={rowIndex} numberOfLines={1} allowFontScaling={false} style={styles.text}>
              {player}
            </AppText>
          ))}
        </View>
        <View style={layout.fill}>
          <Svg
            width="100%"
            height={height}
            viewBox={`0 0 ${totalSec} ${height}`}
            preserveAspectRatio="none"
          >
            <Path d={getBarsPath(() => [{ startSec: 0, endSec: totalSec }])} fill={colors.border} />
            {renderTurns(false, false)}
            {renderTurns(false, true)}
            {renderTurns(true, false)}
            {renderTurns(true, true)}
          </Svg>
          {match.state !== 'setup' && (
            <View style={[styles.now, { left: `${(100 * replay.matchSec) / totalSec}%` }]} />
          )}
        </View>
        <AppText
          testID="planned-times"
          allowFontScaling={false}
          style={[styles.text, styles.times]}
        >
          {rows.map((row) => row.time).join('\n')}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  names: { maxWidth: '34%' },
  text: { fontSize: 13, lineHeight: ROW_HEIGHT },
  times: { textAlign: 'right' },
  now: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.textPrimary,
  },
});
