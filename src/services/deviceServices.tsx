import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, StyleSheet, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { formatLocalDate } from '@/domain/time';
import { colors } from '@/theme';

import type {
  DatePickerProps,
  PickedFile,
  PictureOptions,
  Services,
  ShareResult,
} from './services';

// Save Image needs NSPhotoLibraryAddUsageDescription, and can terminate an app that lacks that key.
const SHARE_OPTIONS = { excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'] };

async function openShareSheet(
  content: { url: string } | { message: string },
): Promise<ShareResult> {
  const { action } = await Share.share(content, SHARE_OPTIONS);
  if (Platform.OS === 'android') return 'unknown';
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}

async function shareCacheFile(
  name: string,
  mimeType: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<ShareResult> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  // expo-sharing does not report a dismissal, and React Native's Share takes no file on Android.
  if (Platform.OS === 'ios') return openShareSheet({ url: file.uri });
  await shareAsync(file.uri, { mimeType });
  return 'unknown';
}

async function sharePicture(view: View, { name, widthPx }: PictureOptions): Promise<ShareResult> {
  const aspectRatio = await new Promise<number>((resolve) =>
    view.measure((_x, _y, width, height) => resolve(width / height)),
  );
  // captureRef needs both dimensions, in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const content = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: widthPx / pixelsPerUnit,
    height: Math.round(widthPx / aspectRatio) / pixelsPerUnit,
  });
  return shareCacheFile(name, 'image/png', content, 'base64');
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail and chat apps often save JSON as application/octet-stream.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}

function DatePicker({
  date,
  label,
  language,
  confirmLabel,
  cancelLabel,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  return (
    <DateTimePicker
      value={dayjs(date).toDate()}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={language}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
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

export const deviceServices: Services = {
  storage: AsyncStorage,
  shareFile: ({ name, mimeType, text }) => shareCacheFile(name, mimeType, text, 'utf8'),
  shareText: (message) => openShareSheet({ message }),
  sharePicture,
  pickFile,
  DatePicker,
};
