import type { ComponentType } from 'react';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface DatePickerProps {
  /** A local YYYY-MM-DD date, as is the argument of onSelect. */
  date: string;
  label: string;
  language: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** What a browser or a test cannot do as a phone does. The entry point supplies it. */
export interface Services {
  storage: KeyValueStorage;
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  DatePicker: ComponentType<DatePickerProps>;
}
