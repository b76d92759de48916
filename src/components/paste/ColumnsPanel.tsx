import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Table } from '@/domain/squadList/columns';
import type { ColumnSelection } from '@/domain/squadList/draft';
import { joinParts } from '@/locales/formatters';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { fieldStyles } from '../ui/Field';
import { ChevronDownIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Select } from '../ui/SelectField';

const SAMPLE_COUNT = 3;
const UNDECIDED_INDEX = -2;
const FIELDS = [
  ['name', 'common.name', 'name-column-picker'],
  ['lastName', 'paste.lastName', 'last-name-column-picker'],
  ['number', 'paste.shirtNumber', 'number-column-picker'],
] as const;

interface ColumnsPanelProps {
  table: Table;
  onSelect(tableKey: string, changes: ColumnSelection): void;
}

export function ColumnsPanel({ table: { key, columns, selection }, onSelect }: ColumnsPanelProps) {
  const { t } = useLocale();
  const createOption = (value: number, title: string, sample = '') => ({
    value,
    title,
    sample,
    label: joinParts(title, sample),
  });
  const columnOptions = columns.flatMap(({ header, values }, index) => {
    const title = header || t('paste.column', { number: index + 1 });
    return values.length > 0
      ? createOption(index, title, values.slice(0, SAMPLE_COUNT).join(', '))
      : [];
  });
  return (
    <Panel
      title={t('paste.columns')}
      caption={t('paste.columnCount', { count: columnOptions.length })}
    >
      {FIELDS.map(([field, labelKey, testID]) => {
        const value = selection[field] ?? UNDECIDED_INDEX;
        const isUndecided = value === UNDECIDED_INDEX;
        const options = [
          ...(isUndecided ? [createOption(value, t('paste.chooseColumn'))] : []),
          ...(field === 'name' ? [] : [createOption(-1, t('paste.noColumn'))]),
          ...columnOptions,
        ];
        const selected = options.find((option) => option.value === value);
        return (
          <View key={field} style={layout.row}>
            <AppText variant="caption" style={styles.label}>
              {t(labelKey)}
            </AppText>
            <View style={layout.fill}>
              <Select
                testID={testID}
                label={t(labelKey)}
                value={value}
                options={options}
                onChange={(index) => index !== UNDECIDED_INDEX && onSelect(key, { [field]: index })}
                renderValue={() => (
                  <View style={[fieldStyles.input, layout.row, isUndecided && styles.undecided]}>
                    <View style={styles.value}>
                      <AppText
                        numberOfLines={isUndecided ? 2 : 1}
                        color={isUndecided ? 'warning' : 'textPrimary'}
                      >
                        {selected?.title}
                      </AppText>
                      {!!selected?.sample && (
                        <AppText variant="caption" numberOfLines={1}>
                          {selected.sample}
                        </AppText>
                      )}
                    </View>
                    <ChevronDownIcon size={sizes.smallIcon} color={colors.textPrimary} />
                  </View>
                )}
              />
            </View>
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  label: { width: '29%' },
  value: { flex: 1, paddingVertical: spacing.tiny },
  undecided: { borderColor: colors.warning },
});
