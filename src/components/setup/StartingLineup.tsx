import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getCourtPreviewLayout, getSlotRect } from '@/domain/board/courtLayout';
import type { Formation, Slot, SlotId } from '@/domain/formations/formation';
import { findSlotId, moveInLineup } from '@/domain/match/lineup';
import type { Lineup } from '@/domain/match/match';
import type { MatchPlayer } from '@/domain/match/setup';
import { formatPlayer } from '@/domain/squad/player';
import { getShortNames } from '@/domain/squad/shortNames';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStableCallback } from '@/hooks/useStableCallback';
import { joinParts } from '@/locales/formatters';
import { spacing } from '@/theme';

import { CardFace } from '../court/CardFace';
import { CourtFloor } from '../court/CourtFloor';
import { EmptySlot } from '../court/EmptySlot';
import { getSlotLabel } from '@/locales/matchLabels';
import { PlayerPicker } from '../match/PlayerPicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';

const GOAL_DEPTH = 10;

interface StartingLineupProps {
  formation: Formation;
  players: MatchPlayer[];
  lineup: Lineup;
  onChange(lineup: Lineup): void;
}

/** The player's fields are undefined for an empty slot. */
interface LineupSlotProps extends Partial<MatchPlayer> {
  slot: Slot;
  court: ReturnType<typeof getCourtPreviewLayout>;
  shortName?: string;
  onSelect(slotId: SlotId): void;
}

function LineupSlot({
  slot,
  court,
  shirtNumber,
  name = '',
  shortName = name,
  onSelect,
}: LineupSlotProps) {
  const { t } = useLocale();
  const { slotId } = slot;
  const rect = getSlotRect(court, slot);
  const props = { testID: `setup-slot-${slotId}`, onPress: () => onSelect(slotId) };
  if (shirtNumber === undefined) return <EmptySlot slotId={slotId} rect={rect} {...props} />;
  return (
    <Tappable
      label={joinParts(getSlotLabel(t, slotId), formatPlayer({ shirtNumber, name }))}
      style={[styles.card, rect]}
      {...props}
    >
      <CardFace
        shirtNumber={shirtNumber}
        name={shortName}
        width={rect.width}
        height={rect.height}
        isGoalkeeper={slot.isGoalkeeper}
      />
    </Tappable>
  );
}

function LineupCourt({
  width,
  formation,
  players,
  lineup,
  onChange,
}: StartingLineupProps & { width: number }) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const court = getCourtPreviewLayout(width, formation);
  const shortNames = getShortNames(players);

  const openPicker = useStableCallback((slotId: SlotId) => {
    const options = players.map((player) => {
      const currentSlotId = findSlotId(lineup, player.playerId);
      return {
        ...player,
        caption: currentSlotId ? getSlotLabel(t, currentSlotId) : undefined,
        onSelect: () => onChange(moveInLineup(lineup, player.playerId, slotId)),
      };
    });
    openOverlay(
      <Sheet title={getSlotLabel(t, slotId)}>
        {players.length === 0 && (
          <AppText color="textSecondary">
            {t('errors.tooFewPlayers', { count: formation.slots.length })}
          </AppText>
        )}
        <PlayerPicker title={t('live.bench')} options={options.filter(({ caption }) => !caption)} />
        <PlayerPicker
          title={t('live.onCourt')}
          options={options.filter(({ caption }) => caption)}
        />
      </Sheet>,
    );
  });

  return (
    <View style={{ height: court.rect.height + GOAL_DEPTH }}>
      <CourtFloor rect={court.rect} goalDepth={GOAL_DEPTH} />
      {formation.slots.map((slot) => {
        const player = players.find(({ playerId }) => playerId === lineup[slot.slotId]);
        return (
          <LineupSlot
            key={slot.slotId}
            slot={slot}
            court={court}
            {...player}
            shortName={player && shortNames.get(player.playerId)}
            onSelect={openPicker}
          />
        );
      })}
    </View>
  );
}

export function StartingLineup({
  onFillSlots,
  ...props
}: StartingLineupProps & { onFillSlots(): void }) {
  const { t } = useLocale();
  const [size, handleLayout] = useLayoutSize();
  const width = useDeferredValue(size?.width);
  return (
    <Panel
      title={t('setup.startingLineup')}
      action={
        <Button
          testID="fill-slots"
          variant="link"
          label={t('setup.fillSlots')}
          onPress={onFillSlots}
          style={styles.action}
        />
      }
    >
      <View testID="setup-court" onLayout={handleLayout} style={styles.court}>
        {!!width && <LineupCourt width={width} {...props} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  court: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  card: { position: 'absolute' },
  action: { maxWidth: '50%', paddingHorizontal: spacing.panel },
});
