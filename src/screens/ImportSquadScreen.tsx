import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportRow } from '@/components/squad/ImportRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field, FormError } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { PanelHeader } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Input } from '@/components/ui/TextField';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getActivePlayers } from '@/domain/squad/player';
import { MAX_LINE_COUNT, parseSquadList } from '@/domain/squadList/parseSquadList';
import {
  type ReviewedRow,
  reviewSquadList,
  type RowEdit,
} from '@/domain/squadList/reviewSquadList';
import type { ScreenProps } from '@/context/routes';
import { spacing } from '@/theme';

export function ImportSquadScreen({ navigation }: ScreenProps<'ImportSquad'>) {
  const { t } = useLocale();
  const { addPlayers, showToast, getDraft } = useActions();
  const players = useData((state) => state.players);
  const [text, setText] = useState(getDraft('squadList')?.text ?? '');
  const [edits, setEdits] = useState<Record<string, RowEdit>>({});
  const parsedText = useDeferredValue(text);
  const parsed = useMemo(() => parseSquadList(parsedText), [parsedText]);
  const rows = useMemo(
    () => (parsed.ok ? reviewSquadList(parsed.rows, edits, getActivePlayers(players)) : []),
    [parsed, edits, players],
  );
  const newPlayers = rows.flatMap(({ name, status }) =>
    status.kind === 'new' ? { name, shirtNumber: status.shirtNumber } : [],
  );
  const errorCount = rows.filter(({ status }) => status.kind === 'error').length;

  const renderRow = useCallback(
    ({ item: row }: { item: ReviewedRow }) => (
      <ImportRow
        row={row}
        edit={edits[row.key]}
        onEdit={(changes) => setEdits({ ...edits, [row.key]: { ...edits[row.key], ...changes } })}
      />
    ),
    [edits],
  );

  function changeText(nextText: string): void {
    setText(nextText);
  }

  function importPlayers(): void {
    if (!navigation.isFocused()) return;
    addPlayers(newPlayers);
    navigation.goBack();
    showToast({
      message: t('squad.added', { player: t('common.playerCount', { count: newPlayers.length }) }),
    });
  }

  const listHeader = (
    <View style={layout.sections}>
      <Field label={t('paste.inputLabel')}>
        <Input
          testID="import-text-input"
          label={t('paste.inputLabel')}
          placeholder={t('paste.example')}
          multiline
          autoFocus={text === ''}
          value={text}
          isInvalid={!parsed.ok}
          onChangeText={changeText}
          style={styles.textArea}
        />
      </Field>
      {!parsed.ok && <FormError message={t(`paste.${parsed.reason}`, { limit: MAX_LINE_COUNT })} />}
      {rows.length > 0 ? (
        <PanelHeader
          title={t('paste.preview')}
          caption={t('common.playerCount', { count: newPlayers.length })}
        />
      ) : (
        <AppText color="textSecondary">{t('paste.hint')}</AppText>
      )}
    </View>
  );

  return (
    <Screen
      title={t('paste.title')}
      footer={
        <>
          {errorCount > 0 && <FormError message={t('paste.errorCount', { count: errorCount })} />}
          <Button
            testID="confirm-import"
            variant="primary"
            label={
              newPlayers.length > 0
                ? t('paste.confirm', { count: newPlayers.length })
                : t('paste.confirmNone')
            }
            disabled={newPlayers.length === 0 || errorCount > 0}
            onPress={importPlayers}
          />
        </>
      }
    >
      <List
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={renderRow}
        ListHeaderComponent={listHeader}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  textArea: { height: 124, paddingVertical: spacing.panel, textAlignVertical: 'top' },
});
