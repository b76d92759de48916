import { ScrollView, StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getDefaultFormation } from '@/domain/formations/presets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSquad } from '@/hooks/useTeam';
import { colors, sizes, spacing } from '@/theme';

import { CourtFloor } from '../court/CourtFloor';
import { PlayerSheet } from '../squad/PlayerSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ClipboardPasteIcon, UserPlusIcon } from '../ui/icons';
import { layout } from '../ui/layout';

const COURT_RECT = { left: 0, top: 0, width: 280, height: 150 };
const GOAL_DEPTH = 10;

function CourtIllustration() {
  const { width, height } = COURT_RECT;
  return (
    <View aria-hidden style={{ width, height: height + GOAL_DEPTH }}>
      <CourtFloor rect={COURT_RECT} goalDepth={GOAL_DEPTH} />
      {getDefaultFormation(6).slots.map(({ slotId, x, y, isGoalkeeper }) => (
        <View
          key={slotId}
          style={[
            styles.marker,
            {
              left: x * width,
              top: height - (1 - y) * width,
              backgroundColor: isGoalkeeper ? colors.goalkeeper : colors.accent,
            },
          ]}
        />
      ))}
    </View>
  );
}

export function NoMatches() {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const hasSquad = useSquad().some((player) => !player.deleted);

  function addFirstPlayer(): void {
    navigation.navigate('Home', { screen: 'Squad' });
    openOverlay(<PlayerSheet />);
  }

  return (
    <ScrollView contentContainerStyle={[layout.centered, layout.pagePadding, styles.container]}>
      <CourtIllustration />
      <View style={[layout.stack, styles.column]}>
        <AppText role="heading" variant="metric" style={layout.centeredText}>
          {t('matches.emptyTitle')}
        </AppText>
        <AppText color="textSecondary" style={layout.centeredText}>
          {t(hasSquad ? 'matches.emptyMessage' : 'matches.emptySquadMessage')}
        </AppText>
      </View>
      {!hasSquad && (
        <View style={[layout.stack, styles.column]}>
          <Button
            testID="paste-first-squad"
            variant="solid"
            icon={ClipboardPasteIcon}
            label={t('paste.title')}
            onPress={() => navigation.navigate('ImportSquad')}
          />
          <Button
            testID="add-first-player"
            icon={UserPlusIcon}
            label={t('squad.addPlayer')}
            onPress={addFirstPlayer}
          />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.panel },
  column: { width: COURT_RECT.width },
  marker: {
    position: 'absolute',
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    margin: -sizes.smallIcon / 2,
    borderRadius: sizes.smallIcon / 2,
  },
});
