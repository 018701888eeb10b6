import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFParser,
  PDFRawStream,
  PDFStream,
  PDFString,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';

/*
 * pdf-lib decrypts a file, but can encrypt only under a new key, which would replace its owner password and
 * every signed byte. It does not export its ciphers either: they are caught on their way to its parser.
 */

type ParserArguments = ConstructorParameters<typeof PDFParser>;

const ciphersOf = new WeakMap<PDFContext, ParserArguments[5]>();

class KeyKeepingParser extends PDFParser {
  constructor(...options: ParserArguments) {
    super(...options);
    ciphersOf.set(this.context, options[5]);
  }

  /** The library holds a string that it has decrypted as bare bytes, and then reads it as if it had escapes. */
  protected override parseString(ref?: PDFRef): PDFString {
    const text = super.parseString(ref);
    return ref && ciphersOf.get(this.context)
      ? PDFString.of(text.asString().replace(/[\\()]/g, '\\$&'))
      : text;
  }
}

PDFParser.forBytesWithOptions = (...options) => new KeyKeepingParser(...options);

/** Changes dictionaries and arrays in place. */
function encrypted(object: PDFObject, encrypt: (bytes: Uint8Array) => Uint8Array): PDFObject {
  if (object instanceof PDFString || object instanceof PDFHexString)
    return PDFHexString.of(bytesToHex(encrypt(object.asBytes())));
  if (object instanceof PDFStream) return PDFRawStream.of(object.dict, encrypt(object.getContents()));
  if (object instanceof PDFDict) {
    for (const [key, value] of object.entries()) object.set(key, encrypted(value, encrypt));
  }
  if (object instanceof PDFArray) {
    object.asArray().forEach((value, index) => object.set(index, encrypted(value, encrypt)));
  }
  return object;
}

/**
 * Readies what changed in a decrypted document to be appended to the `stored` one, under that file's own key.
 * Only pages, the catalogue and new streams may have changed: the writer packs anything else, unencrypted.
 */
export function encryptChanges(decrypted: PDFContext, stored: PDFContext): void {
  const ciphers = ciphersOf.get(decrypted);
  if (!ciphers) throw new Error('The PDF was not decrypted');
  // A cross-reference stream is never encrypted, so decrypting has spoilt what it said.
  decrypted.trailerInfo = stored.trailerInfo;
  for (const [ref, object] of decrypted.enumerateIndirectObjects()) {
    if (!decrypted.snapshot?.shouldSave(ref.objectNumber)) continue;
    // A transform encrypts only with its cipher for strings, and streams may have another.
    const owner =
      object instanceof PDFStream ? Object.assign(Object.create(ciphers), { strf: ciphers.stmf }) : ciphers;
    const cipher = (owner as typeof ciphers).createCipherTransform(ref.objectNumber, ref.generationNumber);
    decrypted.assign(
      ref,
      encrypted(object, (bytes) => strToU8(cipher.encryptString(strFromU8(bytes, true)), true)),
    );
  }
}
