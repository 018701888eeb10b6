export const LOCAL_HEADER = 0x04034b50;
export const DATA_DESCRIPTOR = 0x08074b50;
export const CENTRAL_HEADER = 0x02014b50;
export const ZIP64_END = 0x06064b50;
export const ZIP64_LOCATOR = 0x07064b50;
export const END = 0x06054b50;
export const ZIP64_EXTRA = 1;
/** In a 32-bit field: the value is in the ZIP64 extra field. */
export const SEE_ZIP64 = 0xffffffff;
export const STORED = 0;
export const DEFLATED = 8;

export type Field = [bytes: 2 | 4 | 8, value: number];

/** Little-endian numbers, one after another. */
export function pack(...fields: Field[]): Uint8Array {
  return Uint8Array.from(
    fields.flatMap(([bytes, value]) =>
      Array.from({ length: bytes }, (_, index) => Math.floor(value / 256 ** index) % 256),
    ),
  );
}

export function numberAt(data: Uint8Array, offset: number, bytes: Field[0]): number {
  return data.subarray(offset, offset + bytes).reduceRight((value, byte) => value * 256 + byte, 0);
}
