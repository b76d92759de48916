import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getElapsedSec } from '@/domain/match/clock';
import type { Match } from '@/domain/match/match';
import { replaceInPairs, resolvePairs } from '@/domain/rotation/pairs';
import { createEditCommand } from '@/domain/rotation/proposal';
import type { Change, Pair } from '@/domain/rotation/rotationSettings';
import { getRosterNames } from '@/domain/match/rosterNames';
import { formatDuration } from '@/domain/time';
import { useGetOwedOrder, useGetRotationView } from '@/hooks/useRotation';
import { joinParts } from '@/locales/formatters';
import { colors, sizes, spacing } from '@/theme';

import { PlayerPicker } from '../match/PlayerPicker';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { ChevronDownIcon, XIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { PanelHeader } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';

type Role = 'inId' | 'outId';

/** Lets the coach replace or drop a pair of the next change, or skip it. */
export function ChangeEditor({ match, change }: { match: Match; change: Change }) {
  const { t } = useLocale();
  const { openOverlay, runCommand, showUndoToast, syncTime } = useActions();
  const getView = useGetRotationView(match.id);
  const getOwedOrder = useGetOwedOrder(match.id);
  const names = getRosterNames(match);
  const savePairs = (pairs: Pair[]) =>
    runCommand(match.id, createEditCommand(match, change, pairs, syncTime()));
  const getRoleLabel = (role: Role) => t(role === 'inId' ? 'timeline.comesOn' : 'timeline.goesOff');

  function openPicker(pair: Pair, role: Role): void {
    const { replay } = getView();
    const delaySec = Math.max(0, change.clockSec - getElapsedSec(match, syncTime()));
    const replacePlayer = (playerId: string) => replaceInPairs(change.pairs, pair[role]!, playerId);
    const options = getOwedOrder()
      .filter(
        ({ playerId }) =>
          resolvePairs(replay, replacePlayer(playerId), delaySec).length === change.pairs.length,
      )
      .map((player) => ({
        ...player,
        caption: formatDuration(player.courtSec),
        onSelect: () => savePairs(replacePlayer(player.playerId)),
      }));
    openOverlay(
      <Sheet title={getRoleLabel(role)}>
        <PlayerPicker options={role === 'inId' ? options : options.reverse()} />
      </Sheet>,
    );
  }

  function renderPlayer(pair: Pair, role: Role) {
    const playerId = pair[role];
    if (playerId === null || (role === 'outId' && pair.slotId === 'goalkeeper')) {
      return (
        <AppText
          variant="label"
          color={playerId ? 'goalkeeperText' : 'textSecondary'}
          style={[layout.fill, layout.centeredText]}
        >
          {playerId
            ? joinParts(names.get(playerId), t('match.goalkeeperShort'))
            : t('match.emptySlot')}
        </AppText>
      );
    }
    const color = role === 'inId' ? 'accent' : 'textPrimary';
    return (
      <Tappable
        testID={role === 'inId' ? 'pair-incoming' : 'pair-outgoing'}
        label={joinParts(getRoleLabel(role), names.get(playerId))}
        onPress={() => openPicker(pair, role)}
        style={[layout.box, layout.centered, styles.player]}
      >
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={layout.shrink}
        >
          {names.get(playerId)}
        </AppText>
        <ChevronDownIcon size={sizes.smallIcon} color={colors[color]} />
      </Tappable>
    );
  }

  const startTitle = t(match.state === 'setup' ? 'rotation.starters' : 'rotation.nextLineup');
  return (
    <View>
      <PanelHeader
        title={
          change.clockSec === 0
            ? startTitle
            : t('rotation.changeAt', { time: formatDuration(change.clockSec) })
        }
        action={
          <Button
            testID="skip-change"
            disabled={change.pairs.every(({ outId }) => outId === null)}
            variant="link"
            ignoresDoubleTap
            label={t('rotation.skip')}
            onPress={() =>
              savePairs([]) && showUndoToast(match.id, { message: t('rotation.skipped') })
            }
            style={styles.skip}
          />
        }
      />
      {change.pairs.map((pair, pairIndex) => (
        <View key={pairIndex} style={[layout.box, layout.attached, styles.pair]}>
          {renderPlayer(pair, 'inId')}
          <AppText variant="caption" style={styles.link}>
            {t('rotation.pairLink')}
          </AppText>
          {renderPlayer(pair, 'outId')}
          <IconButton
            testID="drop-pair"
            disabled={pair.outId === null}
            ignoresDoubleTap
            icon={XIcon}
            label={t('rotation.dropPair', { name: names.get(pair.inId)! })}
            onPress={() => savePairs(change.pairs.filter((other) => other !== pair))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skip: { paddingHorizontal: spacing.panel },
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.tiny,
    paddingLeft: spacing.panel,
  },
  player: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.tiny,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.tiny,
  },
  link: { paddingHorizontal: spacing.small },
});
