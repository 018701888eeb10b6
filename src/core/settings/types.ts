/** This device's own; never synced. The interface checks ids against its themes, typefaces and languages. */
export interface Settings {
  /** Null follows the system's light or dark. */
  theme: string | null;
  /** Null follows the theme. */
  typeface: string | null;
  /** Null follows the device. */
  language: string | null;
  firstLaunchDone: boolean;
}

/** Readable under the app lock, which is drawn in the user's theme and language. */
export interface SettingsApi {
  get(): Promise<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
}
