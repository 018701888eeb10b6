import { AppError } from '../errors';
import type { Media, MediaHost } from '../ports';

interface Publication {
  itemId: string | null;
  /** Served straight from a plain file, which locking removes. */
  direct: boolean;
  /** A phone gives everyone the same URL for one file. */
  count: number;
}

/** One window's media URLs. */
export class Publications {
  private readonly byUrl = new Map<string, Publication>();

  constructor(
    private readonly host: MediaHost,
    private readonly mayRead: (itemId: string | null) => boolean,
  ) {}

  async publish(itemId: string | null, media: Media): Promise<string> {
    const check = (): void => {
      if (!this.mayRead(itemId)) throw new AppError('lock.needsGrant', { id: itemId ?? '' });
    };
    check();
    const url = await this.host.publish({
      ...media,
      async *stream(start, end) {
        check();
        for await (const piece of media.stream(start, end)) {
          // A backup belongs to no item, and once begun it finishes under the app lock.
          if (itemId !== null) check();
          yield piece;
        }
      },
    });
    this.byUrl.set(url, {
      itemId,
      direct: media.path !== undefined,
      count: (this.byUrl.get(url)?.count ?? 0) + 1,
    });
    return url;
  }

  async withdraw(url: string): Promise<void> {
    const publication = this.byUrl.get(url);
    if (!publication || --publication.count > 0) return;
    this.byUrl.delete(url);
    await this.host.withdraw(url);
  }

  /** Returns the URLs that it withdrew. */
  async withdrawWhere(matches: (publication: Publication) => boolean): Promise<string[]> {
    const urls = [...this.byUrl].filter(([, publication]) => matches(publication)).map(([url]) => url);
    for (const url of urls) this.byUrl.delete(url);
    await Promise.all(urls.map((url) => this.host.withdraw(url)));
    return urls;
  }
}
