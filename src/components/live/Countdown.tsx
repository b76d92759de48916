import { StyleSheet, View } from 'react-native';

import type { MatchReplay } from '@/domain/match/replay';
import { formatDuration } from '@/domain/time';
import { type MatchProps, useReplayValue } from '@/hooks/useMatch';
import { colors, sizes } from '@/theme';

import { CardText } from '../court/CardFace';

interface CountdownProps extends MatchProps {
  fontSize: number;
  testID: string;
  selectRemainingSec(replay: MatchReplay): number | undefined;
}

/** Covers the bottom of a card or empty slot while a suspension's countdown runs. */
export function Countdown({ matchId, fontSize, testID, selectRemainingSec }: CountdownProps) {
  const remainingSec = useReplayValue(matchId, selectRemainingSec);
  if (!remainingSec) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View style={styles.band}>
        <CardText testID={testID} variant="title" color="background" fontSize={fontSize + 1}>
          {formatDuration(remainingSec)}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', borderWidth: sizes.border, borderColor: colors.warning },
  band: { height: '31%', justifyContent: 'center', backgroundColor: colors.warning },
});
