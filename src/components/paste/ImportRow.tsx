import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { isDeepEqual } from '@/domain/equality';
import type { RowEdit } from '@/domain/squadList/draft';
import { isImported, type ReviewedRow } from '@/domain/squadList/reviewSquadList';
import { joinParts } from '@/locales/formatters';
import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { SquareCheckIcon, SquareIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Input } from '../ui/TextField';
import { describeRow, getSuggestion } from './rowLabels';

interface ImportRowProps {
  row: ReviewedRow;
  onEdit(rowKey: string, changes: RowEdit): void;
}

// Compared by value, because each edit makes reviewSquadList return new objects for all rows.
export const ImportRow = memo(function ImportRow({ row, onEdit }: ImportRowProps) {
  const { t } = useLocale();
  const editRow = (changes: RowEdit) => onEdit(row.key, changes);
  const { edit, error, lineNumber } = row;
  const line = t('paste.line', { number: lineNumber });
  const isChecked = isImported(row);
  const isNameError = error?.startsWith('name');
  const isWarning = isChecked && (row.player || row.isDuplicate);
  const isVerbatim = !isChecked && (row.skipReason === 'header' || row.skipReason === 'title');
  const statusText = describeRow(t, row);
  const suggestion = getSuggestion(t, row);
  const status = (
    <AppText
      testID={error && 'import-error'}
      variant="caption"
      color={error ? 'errorText' : isWarning ? 'warning' : 'textSecondary'}
      style={layout.shrink}
    >
      {statusText}
    </AppText>
  );
  return (
    <View testID={`import-row-${lineNumber}`} style={[layout.box, layout.attached, styles.row]}>
      <IconButton
        testID={`import-include-${lineNumber}`}
        role="checkbox"
        aria-checked={isChecked}
        icon={isChecked ? SquareCheckIcon : SquareIcon}
        color={isChecked ? 'accent' : 'textSecondary'}
        label={joinParts(line, t('paste.include'))}
        onPress={() =>
          editRow({ isIncluded: !isChecked, isNamesake: !isChecked && row.action !== 'excluded' })
        }
      />
      {isVerbatim ? (
        <View style={styles.verbatim}>
          <AppText numberOfLines={1}>{row.sourceText.replace(/\t+/g, ' · ')}</AppText>
          {status}
        </View>
      ) : (
        <View style={layout.fill}>
          <View style={layout.columns}>
            <Input
              label={joinParts(line, t('squad.number'))}
              inputMode="numeric"
              selectTextOnFocus
              value={edit.numberText ?? row.numberText}
              placeholder={row.numberText}
              isInvalid={!!error && !isNameError}
              onChangeText={(numberText) => editRow({ numberText })}
              style={[styles.input, styles.numberInput]}
            />
            <Input
              label={joinParts(line, t('common.name'))}
              autoCapitalize="words"
              value={edit.name ?? row.name}
              isInvalid={isNameError}
              onChangeText={(name) => editRow({ name })}
              style={[styles.input, layout.fill]}
            />
          </View>
          {error === 'ambiguous' && (
            <AppText variant="caption" numberOfLines={2} style={styles.note}>
              {row.sourceText}
            </AppText>
          )}
          {!!statusText && (
            <View style={[layout.row, suggestion ? styles.status : styles.note]}>
              {status}
              {suggestion && (
                <Button
                  testID={`import-suggestion-${lineNumber}`}
                  variant="link"
                  isCompact
                  ignoresDoubleTap
                  label={suggestion.label}
                  onPress={() => editRow(suggestion.edit)}
                  style={styles.suggestion}
                />
              )}
            </View>
          )}
        </View>
      )}
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.small,
    paddingRight: spacing.panel,
  },
  verbatim: { flex: 1, alignSelf: 'center' },
  input: { minHeight: sizes.touchTarget, minWidth: 0 },
  numberInput: { width: sizes.row, paddingHorizontal: spacing.tiny, textAlign: 'center' },
  note: { marginTop: spacing.tiny },
  status: { justifyContent: 'space-between', marginBottom: -spacing.tiny },
  suggestion: { minWidth: sizes.touchTarget, maxWidth: '45%' },
});
