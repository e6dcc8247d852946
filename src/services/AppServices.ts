import type { ComponentType } from 'react';

/** Stores one secret string: the serialized auth session. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Haptics {
  trigger(type: 'selection' | 'impact' | 'success' | 'error'): void;
}

export interface DatePickerProps {
  isVisible: boolean;
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: Date): void;
  onCancel(): void;
}

/** Everything that only a device provides. The entry point passes it to `App`. */
export interface AppServices {
  /** Base URL of the HTTP API and the Socket.IO endpoint, without a trailing slash. */
  apiUrl: string;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  networkStatus: NetworkStatus;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** Themes what the system draws, such as dialogs and the navigation bar. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  keepAwake: KeepAwake;
  shareSheet: ShareSheet;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
}
