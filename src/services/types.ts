import type { ComponentType } from 'react';
import type { LocalDate } from '../domain/types';

export interface KeyValueStorage {
  /** Resolves with one entry per key; the value of a missing key is `null`. */
  getItems(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries atomically. Rejects with `StorageFullError` when the disk is full. */
  setItems(entries: Record<string, string>): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
}

export interface FileService {
  /** Writes UTF-8 `content` to the cache directory and resolves with the unencoded path. */
  writeCacheFile(fileName: string, content: string): Promise<string>;
}

/** Both methods also resolve when the user cancels the share sheet. */
export interface SharingService {
  shareCsvFile(path: string): Promise<void>;
  shareMessage(message: string): Promise<void>;
}

export interface HapticsService {
  triggerTick(): void;
}

export interface KeepAwakeService {
  activate(): void;
  deactivate(): void;
}

export interface DeviceLocale {
  /** ISO 639 language code, such as `de`. */
  languageCode: string;
  /** ISO 3166 or UN M49 region code, such as `CH` or `419`; empty when the locale has none. */
  regionCode: string;
}

/** Both methods return the device's values in order of preference. */
export interface LocaleService {
  getLocales(): DeviceLocale[];
  getCurrencies(): string[];
}

export interface DatePickerOptions {
  value: LocalDate;
  minimumDate?: LocalDate;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  accessibilityLabel: string;
  /** BCP 47 tag of the app's current locale. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(date: LocalDate): void;
}

/** Android presents a system dialog; iOS provides a view, which the app shows in a sheet. */
export type DatePickerService =
  | {
      kind: 'dialog';
      /** Resolves with `null` when the dialog is dismissed. */
      open(options: DatePickerOptions): Promise<LocalDate | null>;
    }
  | { kind: 'inline'; Picker: ComponentType<InlineDatePickerProps> };

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  files: FileService;
  sharing: SharingService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  locale: LocaleService;
  datePicker: DatePickerService;
  getCurrentTime(): Date;
  generateId(): string;
}
