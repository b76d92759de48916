import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { selectTeamMatches } from '@/context/selectors';
import type { Match } from '@/domain/match/match';
import type { MatchReplay } from '@/domain/match/replay';
import { createGoalkeeperCommand, getGoalkeeperCandidates } from '@/domain/rotation/goalkeepers';
import { getRemainingHalves } from '@/domain/rotation/remainingHalves';
import { ROTATION_INTERVALS } from '@/domain/rotation/rotationSettings';
import { formatPlayer } from '@/domain/squad/player';
import { getRosterNames } from '@/domain/match/rosterNames';
import { type MatchProps, useMatch, useMatchValue, useReplay } from '@/hooks/useMatch';
import { joinParts } from '@/locales/formatters';
import { getHalfLabel } from '@/locales/matchLabels';
import { colors, sizes, spacing } from '@/theme';

import { PlayerPicker } from '../match/PlayerPicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Field, FieldValue } from '../ui/Field';
import { Grid } from '../ui/Grid';
import {
  ChevronDownIcon,
  ChevronRightIcon,
  SquareCheckIcon,
  SquareIcon,
  UserXIcon,
} from '../ui/icons';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { useEnableChangeSignal } from './ChangeButton';

export function IntervalField({ match }: { match: Match }) {
  const { t } = useLocale();
  const { runCommand } = useActions();
  const enableSignal = useEnableChangeSignal(match.id);
  // match is that of the latest plan, which is made after the tap's paint.
  const selectedInterval = useMatchValue(match.id, ({ rotation }) => rotation.interval);
  return (
    <Field label={t('rotation.interval')}>
      <View role="radiogroup" aria-label={t('rotation.interval')} style={styles.intervals}>
        {ROTATION_INTERVALS.map((interval) => {
          const isChecked = interval === selectedInterval;
          const minutes = typeof interval === 'number' && interval / 60;
          const label =
            typeof interval === 'number'
              ? t('rotation.intervalMinutes', { minutes: interval / 60 })
              : t(`rotation.${interval}`);
          return (
            <Choice
              key={interval}
              testID={`interval-${interval}`}
              role="radio"
              label={label}
              isChecked={isChecked}
              onPress={() => {
                if (!isChecked)
                  runCommand(match.id, {
                    type: 'setRotation',
                    changes: { interval, editedChange: null },
                  });
                enableSignal();
              }}
              style={[layout.centered, styles.interval]}
            >
              <AppText variant="label" color={isChecked ? 'accent' : 'textPrimary'}>
                {minutes ? `${minutes}′` : label}
              </AppText>
            </Choice>
          );
        })}
      </View>
    </Field>
  );
}

export function GoalkeeperFields({ match, replay }: { match: Match; replay: MatchReplay }) {
  const { t } = useLocale();
  const { getData, openOverlay, runCommand } = useActions();
  const names = getRosterNames(match);

  function openPicker(half: number, title: string): void {
    const state = getData();
    const candidates = getGoalkeeperCandidates(
      match,
      replay,
      selectTeamMatches(state, match.teamId),
      state.nowMs,
    );
    const options = candidates.map(({ player, turnCount }) => ({
      ...player,
      caption: t('rotation.goalkeeperTurns', { count: turnCount }),
      onSelect: () =>
        runCommand(match.id, createGoalkeeperCommand(match, replay, half, player.playerId)),
    }));
    openOverlay(
      <Sheet title={title}>
        <PlayerPicker options={options} />
      </Sheet>,
    );
  }

  const halves = getRemainingHalves(match, replay);
  return (
    <Grid columnCount={Math.min(halves.length, 2)}>
      {halves.map(({ half, goalkeeperId }) => {
        const label = t('rotation.goalkeeperOf', { half: getHalfLabel(t, match, half) });
        const name = names.get(goalkeeperId ?? '') ?? t('match.emptySlot');
        return (
          <Field key={half} label={label}>
            <Tappable
              testID={`half-goalkeeper-${half}`}
              label={joinParts(label, name)}
              onPress={() => openPicker(half, label)}
            >
              <FieldValue text={name} icon={ChevronDownIcon} />
            </Tappable>
          </Field>
        );
      })}
    </Grid>
  );
}

function ExclusionSheet({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { closeOverlay, runCommand } = useActions();
  const match = useMatch(matchId);
  const { players } = useReplay(match);
  const names = getRosterNames(match);
  const { excludedIds } = match.rotation;
  const saveIds = (playerIds: string[]) =>
    runCommand(matchId, {
      type: 'setRotation',
      changes: { excludedIds: playerIds, editedChange: null },
    });
  return (
    <Sheet title={t('rotation.leftOut')} caption={t('rotation.leftOutHint')}>
      <Grid columnCount={2}>
        {players.map(({ playerId, shirtNumber }) => {
          const isChecked = excludedIds.includes(playerId);
          const Icon = isChecked ? SquareCheckIcon : SquareIcon;
          const label = formatPlayer({ shirtNumber, name: names.get(playerId)! });
          return (
            <Choice
              key={playerId}
              testID={`exclude-player-${shirtNumber}`}
              role="checkbox"
              label={label}
              isChecked={isChecked}
              onPress={() =>
                saveIds(
                  isChecked
                    ? excludedIds.filter((id) => id !== playerId)
                    : [...excludedIds, playerId],
                )
              }
              style={[layout.row, styles.exclusion]}
            >
              <Icon size={sizes.icon} color={isChecked ? colors.accent : colors.textSecondary} />
              <AppText variant="label" style={layout.fill}>
                {label}
              </AppText>
            </Choice>
          );
        })}
      </Grid>
      <Button
        testID="close-exclusions"
        variant="primary"
        label={t('common.done')}
        onPress={closeOverlay}
      />
    </Sheet>
  );
}

export function ExclusionRow({ match }: { match: Match }) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const names = getRosterNames(match);
  const excludedNames = match.rotation.excludedIds.flatMap((playerId) => names.get(playerId) ?? []);
  return (
    <View style={styles.topBorder}>
      <ListRow
        testID="open-exclusions"
        icon={UserXIcon}
        title={t('rotation.leftOut')}
        caption={excludedNames.join(', ') || t('timeline.nobody')}
        trailing={<ChevronRightIcon size={sizes.icon} color={colors.textPrimary} />}
        onPress={() => openOverlay(<ExclusionSheet matchId={match.id} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  intervals: { flexDirection: 'row', flexWrap: 'wrap' },
  interval: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: spacing.tiny },
  exclusion: { paddingHorizontal: spacing.small },
  topBorder: { borderTopWidth: sizes.border, borderColor: colors.border },
});
