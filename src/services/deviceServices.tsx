import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, StyleSheet } from 'react-native';

import { formatLocalDate } from '@/domain/time';
import { colors } from '@/theme';

import type { DatePickerProps, PickedFile, Services, SharedFile } from './services';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail and chat apps often save JSON as application/octet-stream.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}

function DatePicker({ date, label, language, onSelect, onDismiss }: DatePickerProps) {
  return (
    <DateTimePicker
      value={dayjs(date).toDate()}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={language}
      themeVariant="dark"
      accentColor={colors.accent}
      accessibilityLabel={label}
      onValueChange={(_event, value) => onSelect(formatLocalDate(value.getTime()))}
      onDismiss={onDismiss}
      style={styles.calendar}
    />
  );
}

// The iOS calendar sets its own width, so it does not stretch to the sheet's.
const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

export const deviceServices: Services = { storage: AsyncStorage, shareFile, pickFile, DatePicker };
