import type { HeldAttachment } from './cipher';

export interface Hold extends HeldAttachment {
  /** Null while it is staged for no item in particular. */
  itemId: string | null;
  /** No saved payload has named it yet. */
  staged: boolean;
}

/**
 * The attachments that one window may name in a save: those it staged, and those of the items it has
 * open. Their blobs stay meanwhile, so that undo, or a save after a delete elsewhere, finds them.
 */
export class Holds {
  private readonly byAttachment = new Map<string, Hold[]>();

  all(): Hold[] {
    return [...this.byAttachment.values()].flat();
  }

  find(itemId: string | null, attachmentId: string): Hold | undefined {
    return this.byAttachment.get(attachmentId)?.find((hold) => hold.staged || hold.itemId === itemId);
  }

  /** Replaces the hold on the same attachment for the same item. */
  add(hold: Hold): void {
    const { id } = hold.attachment;
    this.drop(this.find(hold.itemId, id));
    this.byAttachment.set(id, [...(this.byAttachment.get(id) ?? []), hold]);
  }

  drop(hold: Hold | undefined): void {
    if (!hold) return;
    hold.release();
    const others = this.byAttachment.get(hold.attachment.id)?.filter((other) => other !== hold) ?? [];
    if (others.length > 0) this.byAttachment.set(hold.attachment.id, others);
    else this.byAttachment.delete(hold.attachment.id);
  }

  dropWhere(matches: (hold: Hold) => boolean): void {
    for (const hold of this.all()) if (matches(hold)) this.drop(hold);
  }
}
