import { useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { PanelHeader } from '../ui/Panel';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 50;

export interface ChangeListProps<Item> {
  testID: string;
  title: string;
  warning?: string;
  items: readonly Item[];
  getRow(item: Item): ListRowProps;
}

/** A panel that shows its first rows, and the others on request. It is omitted when empty. */
export function ChangeList<Item>({ testID, title, warning, items, getRow }: ChangeListProps<Item>) {
  const { t } = useLocale();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  // The button is as tall as the one row that it would hide.
  const rowCount = items.length > rowLimit + 1 ? rowLimit : items.length;
  return (
    <View testID={testID}>
      <PanelHeader title={title} caption={String(items.length)} />
      {!!warning && (
        <AppText color="errorText" style={[layout.box, layout.attached, layout.panelPadding]}>
          {warning}
        </AppText>
      )}
      {items.slice(0, rowCount).map((item, index) => (
        <ListRow key={index} {...getRow(item)} />
      ))}
      {rowCount < items.length && (
        <Button
          testID={`${testID}-more`}
          variant="link"
          label={t('backup.showMore', {
            number: Math.min(PAGE_ROW_COUNT, items.length - rowCount),
          })}
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
          style={[layout.box, layout.attached]}
        />
      )}
    </View>
  );
}
