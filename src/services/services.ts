import type { ComponentType } from 'react';
import type { View } from 'react-native';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'text/plain' | 'application/json';
  text: string;
}

export interface PictureOptions {
  /** The file name, with its .png extension. */
  name: string;
  widthPx: number;
}

/** Android does not report what the user did in the share sheet, so its result is "unknown". */
export type ShareResult = 'shared' | 'cancelled' | 'unknown';

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface DatePickerProps {
  /** A local YYYY-MM-DD date, as is the argument of onSelect. */
  date: string;
  label: string;
  language: string;
  /** The buttons of Android's dialog, whose other text is in the system's language. */
  confirmLabel: string;
  cancelLabel: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** What a browser or a test cannot do as a phone does. The entry point supplies it. */
export interface Services {
  storage: KeyValueStorage;
  shareFile(file: SharedFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
  /** Shares view as a PNG of the same aspect ratio. view needs collapsable={false}. */
  sharePicture(view: View, options: PictureOptions): Promise<ShareResult>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  DatePicker: ComponentType<DatePickerProps>;
}
