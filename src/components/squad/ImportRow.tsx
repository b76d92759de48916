import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { MAX_NAME_LENGTH } from '@/domain/squad/player';
import type { ReviewedRow, RowEdit } from '@/domain/squadList/reviewSquadList';
import { joinParts } from '@/locales/formatters';
import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { SquareCheckIcon, SquareIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Input } from '../ui/TextField';

const EXCLUSION_KEYS = {
  title: 'paste.skippedTitle',
  header: 'paste.skippedHeader',
  user: 'paste.skippedByUser',
} as const;

function describeStatus(t: TFunction, { status, numberText }: ReviewedRow): string {
  switch (status.kind) {
    case 'new':
      return status.isNumberProposed ? t('paste.proposedNumber') : '';
    case 'existing':
      return t('paste.existing');
    case 'excluded':
      return t(EXCLUSION_KEYS[status.reason]);
    case 'error':
      return status.reason === 'numberTaken'
        ? t('errors.numberTaken', { number: numberText, name: status.holderName })
        : t(`errors.${status.reason}`, { limit: MAX_NAME_LENGTH });
  }
}

interface ImportRowProps {
  row: ReviewedRow;
  edit: RowEdit | undefined;
  onEdit(changes: RowEdit): void;
}

export function ImportRow({ row, edit, onEdit }: ImportRowProps) {
  const { t } = useLocale();
  const { status, lineNumber } = row;
  const line = t('paste.line', { number: lineNumber });
  const isIncluded = status.kind !== 'excluded';
  const isError = status.kind === 'error';
  const isNameError = isError && status.reason.startsWith('name');
  const statusText = describeStatus(t, row);
  return (
    <View testID={`import-row-${lineNumber}`} style={[layout.box, layout.attached, styles.row]}>
      <IconButton
        role="checkbox"
        aria-checked={isIncluded}
        icon={isIncluded ? SquareCheckIcon : SquareIcon}
        color={status.kind === 'new' ? 'accent' : 'textSecondary'}
        label={joinParts(line, t('paste.include'))}
        onPress={() => onEdit({ isIncluded: !isIncluded })}
      />
      <View style={styles.content}>
        {isIncluded && (
          <View style={layout.columns}>
            <Input
              label={joinParts(line, t('squad.number'))}
              inputMode="numeric"
              selectTextOnFocus
              value={edit?.numberText ?? row.numberText}
              placeholder={row.numberText}
              isInvalid={isError && !isNameError}
              onChangeText={(numberText) => onEdit({ numberText })}
              style={[styles.input, styles.numberInput]}
            />
            <Input
              label={joinParts(line, t('common.name'))}
              autoCapitalize="words"
              value={edit?.name ?? row.name}
              isInvalid={isNameError}
              onChangeText={(name) => onEdit({ name })}
              style={[styles.input, layout.fill]}
            />
          </View>
        )}
        {(isError || !isIncluded) && (
          <AppText variant={isError ? 'caption' : 'body'} numberOfLines={2}>
            {joinParts(isError && line, row.sourceText)}
          </AppText>
        )}
        {!!statusText && (
          <AppText
            testID={isError ? 'import-error' : undefined}
            variant="caption"
            color={isError ? 'errorText' : 'textSecondary'}
          >
            {statusText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 6, paddingRight: spacing.small },
  content: { flex: 1, justifyContent: 'center', gap: spacing.tiny },
  input: { minHeight: sizes.touchTarget, minWidth: 0 },
  numberInput: { width: 58, paddingHorizontal: spacing.tiny, textAlign: 'center' },
});
