export interface DictationListener {
  /** Each guess at a phrase replaces the one before, until one is final. */
  onPhrase(text: string, isFinal: boolean): void;
  /** Called once. `error` is a Web Speech error code, which the phones use too. */
  onEnd(error: string | null): void;
}

/** Speech recognition that never leaves the device. */
export interface Recogniser {
  /** The locale to dictate `locale` in, or null unless it is confirmed to be recognised on the device. */
  findLocale(locale: string): Promise<string | null>;
  /** Takes a locale from `findLocale`. `stop` lets the last phrase finish; `abort` reports nothing more. */
  listen(locale: string, listener: DictationListener): { stop(): void; abort(): void };
}
