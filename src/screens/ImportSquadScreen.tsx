import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnsPanel } from '@/components/paste/ColumnsPanel';
import { ImportRow } from '@/components/paste/ImportRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field, FormError } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { PanelHeader } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Input } from '@/components/ui/TextField';
import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { ScreenProps } from '@/context/routes';
import { isUndecided } from '@/domain/squadList/columns';
import type { ColumnSelection, RowEdit, SquadListDraft } from '@/domain/squadList/draft';
import { MAX_LINE_COUNT, parseSquadList } from '@/domain/squadList/parseSquadList';
import { type ReviewedRow, reviewSquadList } from '@/domain/squadList/reviewSquadList';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useSquad } from '@/hooks/useTeam';
import { joinParts } from '@/locales/formatters';
import { spacing } from '@/theme';

const EMPTY_DRAFT: SquadListDraft = { text: '', selections: {}, edits: {} };

interface PreviewListProps {
  rows: ReviewedRow[];
  header: ReactElement;
  onEdit(rowKey: string, changes: RowEdit): void;
}

function PreviewList({ rows, header, onEdit }: PreviewListProps) {
  return (
    <List
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => <ImportRow row={item} onEdit={onEdit} />}
      ListHeaderComponent={header}
    />
  );
}

export function ImportSquadScreen({ navigation }: ScreenProps<'ImportSquad'>) {
  const { t } = useLocale();
  const { applySquadChanges, showToast, getDraft, setDraft } = useActions();
  const players = useSquad();
  const [draft, setLocalDraft] = useState(() => getDraft('squadList') ?? EMPTY_DRAFT);
  const { text, selections, edits } = draft;
  const parsedText = useDeferredValue(text);
  // Parsing is the slow step, and must not repeat for each key typed in a row.
  const parsed = useMemo(() => parseSquadList(parsedText, selections), [parsedText, selections]);
  const { rows, additions, updates, errorCount } = reviewSquadList(parsed.rows, edits, players);
  const count = additions.length;
  const changeCount = updates.length;
  const summary = joinParts(
    t('paste.newCount', { count }),
    changeCount > 0 && t('paste.changedCount', { count: changeCount }),
  );
  const errorMessage = parsed.tables.some(isUndecided)
    ? t('paste.columnsUndecided')
    : errorCount > 0
      ? t('paste.errorCount', { count: errorCount })
      : undefined;
  const confirmLabel =
    count > 0
      ? t(changeCount > 0 ? 'paste.confirmBoth' : 'paste.confirm', { count, changeCount })
      : changeCount > 0
        ? t('paste.confirmChanges', { count: changeCount })
        : t('paste.confirmNone');

  function saveDraft(nextDraft: SquadListDraft): void {
    setDraft('squadList', nextDraft);
    setLocalDraft(nextDraft);
  }

  function changeText(nextText: string): void {
    saveDraft(nextText ? { ...draft, text: nextText } : EMPTY_DRAFT);
  }

  function saveCorrection<Kind extends 'selections' | 'edits'>(
    kind: Kind,
    key: string,
    changes: SquadListDraft[Kind][string],
  ): void {
    saveDraft({ ...draft, [kind]: { ...draft[kind], [key]: { ...draft[kind][key], ...changes } } });
  }

  const editRow = useStableCallback((key: string, changes: RowEdit) =>
    saveCorrection('edits', key, changes),
  );
  const selectColumns = useStableCallback((key: string, changes: ColumnSelection) =>
    saveCorrection('selections', key, changes),
  );

  function importPlayers(): void {
    if (!navigation.isFocused()) return;
    const { undo } = applySquadChanges({ additions, updates });
    setDraft('squadList', null);
    navigation.goBack();
    const message =
      changeCount > 0
        ? t('paste.imported', { summary })
        : t('squad.added', { player: t('common.playerCount', { count }) });
    showToast({ message, onUndo: undo });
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
          isInvalid={!!parsed.error}
          onChangeText={changeText}
          style={[styles.textArea, parsed.tables.length > 0 && styles.shortTextArea]}
        />
      </Field>
      {parsed.error && (
        <FormError message={t(`paste.${parsed.error}`, { limit: MAX_LINE_COUNT })} />
      )}
      {parsed.tables.map((table) => (
        <ColumnsPanel key={table.key} table={table} onSelect={selectColumns} />
      ))}
      {rows.length > 0 ? (
        <PanelHeader title={t('paste.preview')} caption={summary} />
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
          <FormError message={errorMessage} />
          <Button
            testID="confirm-import"
            variant="primary"
            label={confirmLabel}
            disabled={count + changeCount === 0 || !!errorMessage}
            onPress={importPlayers}
          />
        </>
      }
    >
      <PreviewList rows={rows} header={listHeader} onEdit={editRow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  textArea: { height: 124, paddingVertical: spacing.panel, textAlignVertical: 'top' },
  shortTextArea: { height: 72 },
});
