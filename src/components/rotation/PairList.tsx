import { StyleSheet, Text, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Pair } from '@/domain/rotation/rotationSettings';
import type { RotationView } from '@/domain/rotation/rotationView';
import { getShortNames } from '@/domain/squad/shortNames';
import { useMatchValue } from '@/hooks/useMatch';
import { useRotationValue } from '@/hooks/useRotation';
import { colors, fonts } from '@/theme';

import { AppText } from '../ui/AppText';

const ROW_HEIGHT = 18;
const NAME_ROW_HEIGHT = 14;
/** The mean advance of a character of Inter at the list's size. */
const CHARACTER_WIDTH = 6.9;

interface PairNames {
  name: string;
  text: string;
}

/** A change that cannot be made yet, as before Start, is still listed. */
function getListedPairs({ match, pairs, proposal, nextChange }: RotationView): Pair[] {
  const isPending = proposal?.match === match && nextChange?.half === match.currentHalf;
  return pairs.length === 0 && isPending ? nextChange.pairs : pairs;
}

/** Returns the pairs of the next change, in words. */
export function usePairNames(matchId: string): PairNames[] {
  const { t } = useLocale();
  const names = getShortNames(useMatchValue(matchId, (match) => match.roster));
  // Every tick makes new pair objects, whereas their JSON changes only with their contents.
  const pairsJson = useRotationValue(matchId, (view) => JSON.stringify(getListedPairs(view)));
  return (JSON.parse(pairsJson) as Pair[]).map(({ inId, outId, slotId }) => {
    const name = names.get(inId)!;
    if (slotId === 'goalkeeper') return { name, text: t('rotation.pairInGoal', { name }) };
    if (outId === null) return { name, text: t('rotation.pairEmptySlot', { name }) };
    return { name, text: t('rotation.pair', { name, outName: names.get(outId)! }) };
  });
}

/** Lists who comes on for whom where that fits, and otherwise only who comes on. */
export function PairList({
  pairs,
  width,
  height,
}: {
  pairs: PairNames[];
  width: number;
  height: number;
}) {
  if (pairs.length === 0) return null;
  const rowCount = Math.max(1, Math.floor(height / ROW_HEIGHT));
  const columnCount = Math.ceil(pairs.length / rowCount);
  const columns = Array.from({ length: columnCount }, (_, columnIndex) =>
    pairs.filter((_, index) => index % columnCount === columnIndex),
  );
  const characterCount = columns.reduce(
    (total, column) => total + 1 + Math.max(...column.map(({ text }) => text.length)),
    -1,
  );
  if (characterCount * CHARACTER_WIDTH > width) {
    return (
      <AppText
        testID="next-change-names"
        variant="smallLabel"
        color="accent"
        numberOfLines={Math.max(1, Math.floor(height / NAME_ROW_HEIGHT))}
        style={styles.names}
        allowFontScaling={false}
      >
        {pairs.map((pair) => pair.name).join(', ')}
      </AppText>
    );
  }
  return (
    <View testID="next-change-names" style={styles.columns}>
      {columns.map((column, columnIndex) => (
        <AppText key={columnIndex} allowFontScaling={false} style={styles.column}>
          {column.flatMap(({ name, text }, rowIndex) => [
            (rowIndex > 0 ? '\n' : '') + text.slice(0, text.indexOf(name)),
            <Text key={rowIndex} style={styles.incoming}>
              {name}
            </Text>,
            text.slice(text.indexOf(name) + name.length),
          ])}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { lineHeight: NAME_ROW_HEIGHT },
  columns: { flexDirection: 'row', gap: CHARACTER_WIDTH },
  column: { flexGrow: 1, fontSize: 13, lineHeight: ROW_HEIGHT },
  incoming: { fontFamily: fonts.semiBold, color: colors.accent },
});
