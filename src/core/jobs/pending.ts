/** Work that is under way, for something else to wait on. */
export class Pending {
  private readonly open = new Set<Promise<unknown>>();

  add<Result>(work: Promise<Result>): Promise<Result> {
    const forget = (): void => void this.open.delete(work);
    this.open.add(work);
    work.then(forget, forget);
    return work;
  }

  /** Also waits for work that is added meanwhile. */
  async finished(): Promise<void> {
    while (this.open.size > 0) await Promise.allSettled(this.open);
  }
}
