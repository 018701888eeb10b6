import type { Size } from '../drawing/points';
import type { Placement } from './placement';

/** A PDF is signed whole, in memory. */
export const MAX_PDF_MB = 100;

export interface SealRequest {
  /** The PDF in Files; it is left untouched. */
  itemId: string;
  signatureId: string;
  /** From 0. */
  page: number;
  placement: Placement;
  /** The sealed copy's. */
  title: string;
  /** The PDF's own, where it has one. */
  password?: string;
}

export interface PdfFacts {
  /** Each page's size in points as a reader shows it: cropped, then rotated. */
  pages: Size[];
  /** Readers will report any ink as a change made after that signature. */
  digitallySigned: boolean;
}

/** A PDF that cannot be signed fails with `seal.damaged`, `seal.wrongPassword` or `seal.tooLarge`. */
export interface SealApi {
  inspect(itemId: string, password?: string): Promise<PdfFacts>;
  /** Returns the id of the sealed copy, which lies beside the original and is protected as that is. */
  seal(request: SealRequest): Promise<string>;
  /** Reads and hashes a sealed copy's stored bytes; true when they are those on its receipt. */
  verify(itemId: string): Promise<boolean>;
}
