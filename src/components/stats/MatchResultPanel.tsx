import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getFormatLabel } from '@/domain/formations/formation';
import type { Match } from '@/domain/match/match';
import { getPeriod } from '@/domain/match/periods';
import { formatScore, type MatchReplay } from '@/domain/match/replay';
import { getShootoutScore } from '@/domain/match/shootout';
import { getMatchResult, getTieBreakScore } from '@/domain/stats/matchSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinParts } from '@/locales/formatters';
import { getMatchTitle } from '@/locales/matchLabels';
import { colors, fontScaleLimits, sizes } from '@/theme';

import { ScoreFlowChart } from '../charts/ScoreFlowChart';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChevronRightIcon, ShareIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

export interface ReportProps {
  match: Match;
  replay: MatchReplay;
}

function FinalScore({ match, replay }: ReportProps) {
  const { t } = useLocale();
  const tieBreakScore = getTieBreakScore(match, replay);
  const regularScores = replay.halfScores.slice(0, match.halves).map(formatScore);
  const breakKey = getPeriod(match, 1).kind === 'half' ? 'halfTimeScore' : 'breakScores';
  return (
    <>
      <AppText testID="final-score" variant="display" style={[layout.centeredText, styles.score]}>
        <AppText variant="display" color="accent">
          {replay.ownScore}
        </AppText>
        –
        <AppText variant="display" color="opponent">
          {replay.oppScore}
        </AppText>
        {tieBreakScore && (
          <AppText
            variant="title"
            maxFontSizeMultiplier={fontScaleLimits.fixed}
          >{` (${formatScore(tieBreakScore)})`}</AppText>
        )}
      </AppText>
      {match.currentHalf > match.halves && (
        <AppText testID="extra-time-score" variant="smallLabel" style={layout.centeredText}>
          {t('summary.afterExtraTime', { score: regularScores.at(-1)! })}
        </AppText>
      )}
      {regularScores.length > 1 && (
        <AppText testID="half-time-score" variant="caption" style={layout.centeredText}>
          {t(`summary.${breakKey}`, { score: joinParts(...regularScores.slice(0, -1)) })}
        </AppText>
      )}
      {replay.ownScore + replay.oppScore > 0 && <ScoreFlowChart match={match} replay={replay} />}
    </>
  );
}

/** The head of the Summary. A match without a result has its title and Share only. */
export function MatchResultPanel({ match, replay }: ReportProps) {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  const hasResult = getMatchResult(match, replay) !== null;
  const title = getMatchTitle(t, match);
  const details = joinParts(formatDate(match.date), getFormatLabel(match.format));
  return (
    <View>
      <View style={[layout.box, layout.panelPadding, layout.centered]}>
        {!hasResult && (
          <AppText variant="metric" style={layout.centeredText}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" style={layout.centeredText}>
          {joinParts(hasResult && title, details)}
        </AppText>
        {hasResult && <FinalScore match={match} replay={replay} />}
      </View>
      {match.isScoreKept && match.shootout && (
        <ListRow
          testID="open-shootout"
          title={t('summary.shootout', { score: formatScore(getShootoutScore(match.shootout)) })}
          caption={replay.ownScore === replay.oppScore ? '' : t('summary.shootoutIgnored')}
          trailing={<ChevronRightIcon size={sizes.icon} color={colors.textPrimary} />}
          onPress={() => navigation.navigate('Shootout', { matchId: match.id })}
        />
      )}
      <Button
        testID="open-share"
        icon={ShareIcon}
        label={t('summary.share')}
        onPress={() => navigation.navigate('Share', { matchId: match.id })}
        style={layout.attached}
      />
    </View>
  );
}

const styles = StyleSheet.create({ score: { letterSpacing: 2 } });
