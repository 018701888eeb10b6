/** Cuts a stream that arrives in pieces of any size into the lengths that its reader asks for. */
export class ByteReader {
  private rest: Uint8Array = new Uint8Array(0);

  constructor(private readonly pull: () => Promise<Uint8Array>) {}

  /** Memory grows with what arrives, not with the length announced. The result may lie in `scratch`. */
  async read(length: number, scratch?: Uint8Array): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    let missing = length;
    while (missing > 0) {
      if (this.rest.length === 0) this.rest = await this.pull();
      const piece = this.rest.subarray(0, missing);
      this.rest = this.rest.subarray(piece.length);
      if (piece.length === length) return piece;
      if (piece.length > 0) pieces.push(piece);
      missing -= piece.length;
    }
    return join(pieces, scratch);
  }
}

/** Allocating costs more than copying, so the bytes of media go through a `scratch` buffer where they fit. */
export function join(pieces: Uint8Array[], scratch?: Uint8Array): Uint8Array {
  const length = pieces.reduce((total, piece) => total + piece.length, 0);
  const whole = scratch && scratch.length >= length ? scratch.subarray(0, length) : new Uint8Array(length);
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
