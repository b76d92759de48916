import type { TFunction } from 'i18next';

import { formatPlayer, MAX_NAME_LENGTH } from '@/domain/squad/player';
import type { RowEdit } from '@/domain/squadList/draft';
import type { ReviewedRow } from '@/domain/squadList/reviewSquadList';

const EXCLUSION_KEYS = {
  title: 'paste.skippedText',
  header: 'paste.skippedHeader',
  noNumber: 'paste.skippedNoNumber',
  otherColumn: 'paste.skippedOtherColumn',
  staff: 'paste.skippedStaff',
  user: 'paste.skippedByUser',
} as const;

export function describeRow(t: TFunction, row: ReviewedRow): string {
  const { action, error, player, numberText: number, isDuplicate } = row;
  if (error)
    return t(`errors.${error}`, { number, name: row.holderName ?? '', limit: MAX_NAME_LENGTH });
  if (action === 'excluded') return t(EXCLUSION_KEYS[row.skipReason ?? 'user']);
  if (player) {
    const newPlayer = formatPlayer({ shirtNumber: Number(number), name: row.name });
    const values = { player: formatPlayer(player), newPlayer, oldNumber: player.shirtNumber };
    if (player.deleted) return t('paste.former');
    if (action === 'existing')
      return row.isAbbreviated ? t('paste.existingAs', values) : t('paste.inSquad');
    return t(row.isAbbreviated ? 'paste.updated' : 'paste.renumbered', { ...values, number });
  }
  if (isDuplicate) return t(action === 'repeated' ? 'paste.repeated' : 'paste.sameName');
  if (row.edit.isNamesake) return t('paste.namesake');
  return row.proposedNumber ? t('paste.proposedNumber') : '';
}

/** Returns the correction that the row offers for one tap. */
export function getSuggestion(
  t: TFunction,
  row: ReviewedRow,
): { label: string; edit: RowEdit } | null {
  const isNumberIgnored =
    row.isCounted && row.action === 'existing' && row.numbers[0] !== row.numberText;
  const number = row.error ? row.proposedNumber : isNumberIgnored && row.numbers[0];
  if (number) return { label: t('paste.useNumber', { number }), edit: { numberText: `${number}` } };
  if (row.action === 'update' || row.action === 'repeated' || row.isAbbreviated) {
    return { label: t('paste.addAsNew'), edit: { isNamesake: true } };
  }
  return row.edit.isNamesake ? { label: t('paste.samePlayer'), edit: { isNamesake: false } } : null;
}
