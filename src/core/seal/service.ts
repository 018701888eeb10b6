import { AppError, hasCode } from '../errors';
import { titleFor } from '../files/names';
import type { Item } from '../library/types';
import { sha256Of } from '../media/blobs';
import type { BlobReader } from '../media/types';
import { bytesSource, piecesOf } from '../media/upload';
import type { Device, Service, Session } from '../workspace/service';
import { MAX_PDF_MB, type SealApi, type SealRequest } from './types';

export function createSealService({ ports, deviceId }: Device): Service<SealApi> {
  async function reading<Result>(
    session: Session,
    file: Item<'file'>,
    read: (reader: BlobReader) => Promise<Result>,
  ): Promise<Result> {
    const reader = await session.openAttachment(file.id, file.payload.attachmentId);
    try {
      return await read(reader);
    } finally {
      await reader.close();
    }
  }

  async function open(session: Session, itemId: string, password: string | undefined) {
    const file = await session.items.get(itemId, 'file');
    if (file.payload.size > MAX_PDF_MB * 1e6) throw new AppError('seal.tooLarge', { limit: MAX_PDF_MB });
    const bytes = await reading(session, file, (reader) => reader.read(0, reader.size));
    // pdf-lib is large, and most launches never need it.
    const { openPdf } = await import('./pdf');
    return { file, bytes, pdf: await openPdf(bytes, password) };
  }

  /** Only the last step writes a record, and it writes the copy and its receipt as one. */
  async function seal(session: Session, request: SealRequest): Promise<string> {
    const signature = await session.items.get(request.signatureId, 'signature');
    const { file, bytes, pdf } = await open(session, request.itemId, request.password);
    const originalSha256 = await sha256Of(ports, bytesSource(bytes));
    const signed = await pdf.sign(request.page, signature.payload, request.placement);

    const writer = await session.stage({ itemId: file.id, extension: 'pdf', size: signed.length });
    try {
      for await (const piece of piecesOf(bytesSource(signed))) await writer.append(piece);
      const { id: attachmentId, size, sha256: sealedSha256 } = await writer.finish();
      const receipt = {
        id: await session.items.newId(),
        itemId: file.id,
        originalSha256,
        sealedSha256,
        signedAt: ports.clock.now(),
        deviceId,
      };
      const copy = await session.items.create({
        kind: 'file',
        folderId: file.folderId,
        lockedLike: file.id,
        title: titleFor(request.title),
        payload: { ...file.payload, attachmentId, size, receipt },
      });
      return copy.id;
    } catch (error) {
      await writer.abort();
      throw error;
    }
  }

  async function verify(session: Session, itemId: string): Promise<boolean> {
    const file = await session.items.get(itemId, 'file');
    try {
      const sha256 = await reading(session, file, (reader) => sha256Of(ports, reader));
      return sha256 === file.payload.receipt?.sealedSha256;
    } catch (error) {
      // Encrypted bytes that were altered fail to decrypt, where plain ones only hash differently.
      if (hasCode(error, 'core.damagedMedia') || hasCode(error, 'core.missingMedia')) return false;
      throw error;
    }
  }

  return {
    connect: (session) => ({
      async inspect(itemId, password) {
        const { pages, digitallySigned } = (await open(session, itemId, password)).pdf;
        return { pages, digitallySigned };
      },
      seal: (request) => seal(session, request),
      verify: (itemId) => verify(session, itemId),
    }),
  };
}
