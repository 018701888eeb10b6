import {
  PDFArray,
  PDFBool,
  PDFContext,
  PDFDict,
  PDFHexString,
  PDFInvalidObject,
  PDFName,
  PDFNumber,
  PDFObjectStreamParser,
  PDFRawStream,
  PDFSecurity,
  PDFStream,
  PDFString,
  type PDFDocument,
  type PDFObject,
  type SecurityOptions,
} from '@cantoo/pdf-lib';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { AppError } from '../errors';

/*
 * pdf-lib cannot append to an encrypted file, so such a file is decrypted, signed and encrypted again.
 * Left to itself, the library would then garble its strings (form values, links, bookmarks): it writes
 * them unencrypted, and holds those that it decrypted as bare bytes but all others with their escapes.
 */

function permissionsFrom(flags: number): SecurityOptions['permissions'] {
  const allows = (bit: number): boolean => (flags & (1 << (bit - 1))) !== 0;
  return {
    printing: allows(3) && (allows(12) ? 'highResolution' : 'lowResolution'),
    modifying: allows(4),
    copying: allows(5),
    annotating: allows(6),
    fillingForms: allows(9),
    contentAccessibility: allows(10),
    documentAssembly: allows(11),
  };
}

function isStreamOf(type: string, object: PDFObject | undefined): object is PDFRawStream {
  return object instanceof PDFRawStream && object.dict.lookup(PDFName.of('Type')) === PDFName.of(type);
}

/** The objects inside object streams, whose strings were decrypted with the stream and not one by one. */
async function packedObjects(context: PDFContext): Promise<PDFContext> {
  const packed = PDFContext.create();
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (!isStreamOf('ObjStm', object)) continue;
    const copy = PDFRawStream.of(object.dict.clone(packed), object.contents);
    await PDFObjectStreamParser.forStream(copy).parseIntoContext();
  }
  return packed;
}

function mapStrings(object: PDFObject, change: (text: PDFString | PDFHexString) => PDFObject): PDFObject {
  if (object instanceof PDFString || object instanceof PDFHexString) return change(object);
  if (object instanceof PDFStream) mapStrings(object.dict, change);
  if (object instanceof PDFDict) {
    for (const [key, value] of object.entries()) object.set(key, mapStrings(value, change));
  }
  if (object instanceof PDFArray) {
    object.asArray().forEach((value, index) => object.set(index, mapStrings(value, change)));
  }
  return object;
}

/** Readies a decrypted document to be saved, without object streams, under the password and restrictions it had. */
export async function encryptLike(
  decrypted: PDFDocument,
  stored: PDFDocument,
  password: string,
): Promise<void> {
  const { context } = decrypted;
  const formerRef = stored.context.trailerInfo.Encrypt;
  const former = stored.context.lookup(formerRef, PDFDict);
  // A cross-reference stream is never encrypted, so decrypting has spoilt it and what it named.
  context.trailerInfo.Info = stored.context.trailerInfo.Info;
  // Metadata that was stored in the clear has been "decrypted" into noise.
  if (former.lookup(PDFName.of('EncryptMetadata')) === PDFBool.False) {
    decrypted.catalog.delete(PDFName.of('Metadata'));
  }

  const packed = await packedObjects(context);
  const objects = context.enumerateIndirectObjects().map(([ref, object]) => {
    const escaped = !(object instanceof PDFStream) && packed.lookup(ref)?.toString() === object.toString();
    return { ref, object, escaped };
  });
  const security = PDFSecurity.create(context, {
    userPassword: password,
    // The original's is not known, and no one needs this one.
    ownerPassword: bytesToHex(randomBytes(16)),
    permissions: permissionsFrom(former.lookup(PDFName.of('P'), PDFNumber).asNumber()),
  });
  context.security = security.encrypt();

  for (const { ref, object, escaped } of objects) {
    if (ref === formerRef || isStreamOf('XRef', stored.context.lookup(ref))) {
      context.delete(ref);
      continue;
    }
    // It is still under the old key, and would be lost.
    if (object instanceof PDFInvalidObject) throw new AppError('seal.damaged');
    const encrypt = security.getEncryptFn(ref.objectNumber, ref.generationNumber);
    const encrypted = mapStrings(object, (text) => {
      const bytes = text instanceof PDFString && !escaped ? strToU8(text.asString(), true) : text.asBytes();
      return PDFHexString.of(bytesToHex(encrypt(bytes)));
    });
    context.assign(ref, encrypted);
  }
}
