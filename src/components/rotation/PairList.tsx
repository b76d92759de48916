import { StyleSheet, Text, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { sumValues } from '@/domain/math';
import type { Pair } from '@/domain/rotation/rotationSettings';
import type { RotationView } from '@/domain/rotation/rotationView';
import { getRosterNames } from '@/domain/match/rosterNames';
import { useMatchValue } from '@/hooks/useMatch';
import { useRotationValue } from '@/hooks/useRotation';
import { colors, fonts } from '@/theme';

import { AppText } from '../ui/AppText';

const ROW_HEIGHT = 18;
const NAME_ROW_HEIGHT = 14;
/** The mean advance of a character of Inter at the list's size. */
const CHARACTER_WIDTH = 6.5;

interface PairNames {
  name: string;
  /** With the outgoing player's name, with their shirt number, and without them. */
  texts: [string, string, string];
}

/** A change that cannot be made yet, as before Start, is still listed. */
function getListedPairs({ match, replay, pairs, proposal, nextChange }: RotationView): Pair[] {
  const isPending = proposal?.match === match && nextChange?.half === match.currentHalf;
  // A pair names whom the coach now sees in its slot, also if that player moves into goal first.
  return (pairs.length === 0 && isPending ? nextChange.pairs : pairs).map((pair) => ({
    ...pair,
    outId: replay.lineup[pair.slotId] ?? null,
  }));
}

/** Returns the pairs of the next change, in words. */
export function usePairNames(matchId: string): PairNames[] {
  const { t } = useLocale();
  const roster = useMatchValue(matchId, (match) => match.roster);
  const names = useMatchValue(matchId, getRosterNames);
  // Every tick makes new pair objects, whereas their JSON changes only with their contents.
  const pairsJson = useRotationValue(matchId, (view) => JSON.stringify(getListedPairs(view)));
  return (JSON.parse(pairsJson) as Pair[]).map(({ inId, outId, slotId }) => {
    const name = names.get(inId)!;
    const outgoing = roster.find(({ playerId }) => playerId === outId);
    if (slotId === 'goalkeeper' || !outgoing) {
      const text = t(slotId === 'goalkeeper' ? 'rotation.pairInGoal' : 'rotation.pairEmptySlot', {
        name,
      });
      return { name, texts: [text, text, slotId === 'goalkeeper' ? text : name] };
    }
    const describePair = (outName: string | number) => t('rotation.pair', { name, outName });
    return {
      name,
      texts: [describePair(names.get(outId!)!), describePair(outgoing.shirtNumber), name],
    };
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
  const textIndex = [0, 1].find((index) => {
    const lengths = columns.map(
      (column) => 1 + Math.max(...column.map(({ texts }) => texts[index]!.length)),
    );
    return (sumValues(lengths) - 1) * CHARACTER_WIDTH <= width;
  });

  const renderTexts = (items: PairNames[], index: number, separator: string) =>
    items.flatMap((item, itemIndex) => {
      // In a running list, a line may break only between two pairs.
      const joinWords = (words: string) =>
        separator === '\n' ? words : words.replaceAll(' ', '\u00A0');
      const [name, text] = [joinWords(item.name), joinWords(item.texts[index]!)];
      return [
        (itemIndex > 0 ? separator : '') + text.slice(0, text.indexOf(name)),
        <Text key={itemIndex} style={styles.incoming}>
          {name}
        </Text>,
        text.slice(text.indexOf(name) + name.length),
      ];
    });

  if (textIndex === undefined) {
    const lineCount = Math.max(1, Math.floor(height / NAME_ROW_HEIGHT));
    const length = sumValues(pairs.map(({ texts }) => texts[1].length + 4));
    return (
      <AppText
        testID="next-change-names"
        variant="caption"
        color="textPrimary"
        numberOfLines={lineCount}
        allowFontScaling={false}
        style={styles.names}
      >
        {renderTexts(pairs, length * CHARACTER_WIDTH <= lineCount * width ? 1 : 2, ', ')}
      </AppText>
    );
  }
  return (
    <View testID="next-change-names" style={styles.columns}>
      {columns.map((column, columnIndex) => (
        <AppText key={columnIndex} allowFontScaling={false} style={styles.column}>
          {renderTexts(column, textIndex, '\n')}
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
