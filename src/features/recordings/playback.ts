import { createStore } from 'zustand';
import { reportError } from '@/components/ui/feedback';
import type { Player } from '@/device/audio.types';
import { workspace } from '@/device/connection';
import { openPlayer } from '@/device/audioPlayer';

export interface PlaybackState {
  status: 'stopped' | 'loading' | 'playing';
  positionMs: number;
}

/** Only one thing is heard at a time. */
let audible: Playback | null = null;

/** Plays audio whose URL is asked for at the first press of Play, since a phone renders a file for it. */
export class Playback {
  readonly store = createStore<PlaybackState>(() => ({ status: 'stopped', positionMs: 0 }));
  private loaded: { url: string; player: Player } | null = null;
  private unloads = 0;

  constructor(private readonly openUrl: () => Promise<string>) {}

  toggle(): void {
    const { status } = this.store.getState();
    if (status === 'stopped') this.play().catch((error) => this.fail(error));
    else if (status === 'loading') this.unload();
    else {
      this.store.setState({ status: 'stopped' });
      this.loaded?.player.pause();
    }
  }

  seek(positionMs: number): void {
    this.store.setState({ positionMs });
    if (this.store.getState().status === 'playing') {
      this.loaded?.player.play(positionMs).catch((error) => this.fail(error));
    }
  }

  reads(urls: string[]): boolean {
    return urls.some((url) => url === this.loaded?.url);
  }

  /** Stops, and gives the URL back. It can play again. */
  unload(): void {
    this.unloads++;
    this.store.setState({ status: 'stopped' });
    if (!this.loaded) return;
    this.loaded.player.close();
    workspace.media.release(this.loaded.url).catch(reportError);
    this.loaded = null;
  }

  private async play(): Promise<void> {
    if (audible !== this) audible?.unload();
    audible = this;
    if (!this.loaded) {
      const { unloads } = this;
      this.store.setState({ status: 'loading' });
      const url = await this.openUrl();
      if (unloads !== this.unloads) return workspace.media.release(url);
      this.loaded = { url, player: this.open(url) };
    }
    this.store.setState({ status: 'playing' });
    await this.loaded.player.play(this.store.getState().positionMs);
  }

  private open(url: string): Player {
    return openPlayer(url, {
      onPosition: (positionMs) => this.store.setState({ positionMs }),
      onStopped: (atEnd) => this.store.setState({ status: 'stopped', ...(atEnd && { positionMs: 0 }) }),
      onError: (error) => this.fail(error),
    });
  }

  private fail(error: unknown): void {
    this.unload();
    reportError(error);
  }
}
