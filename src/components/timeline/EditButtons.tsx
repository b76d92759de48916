import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Command } from '@/domain/match/commands';
import type { MatchEvent } from '@/domain/match/events';

import { Button } from '../ui/Button';
import { TrashIcon } from '../ui/icons';
import { layout } from '../ui/layout';

interface EditButtonsProps {
  /** The edited events; empty while one is being added. */
  events: MatchEvent[];
  onDelete(command: Command): void;
  onSave(): void;
}

export function EditButtons({ events, onDelete, onSave }: EditButtonsProps) {
  const { t } = useLocale();
  return (
    <View style={layout.columns}>
      {events.length > 0 && (
        <Button
          testID="delete-event"
          variant="danger"
          icon={TrashIcon}
          label={t('common.delete')}
          onPress={() => onDelete({ type: 'deleteEvents', eventIds: events.map(({ id }) => id) })}
          style={layout.fill}
        />
      )}
      <Button
        testID="save-event"
        variant="primary"
        label={t('common.save')}
        onPress={onSave}
        style={layout.fill}
      />
    </View>
  );
}
