export const DATABASE_FILE = 'library.db';

/** Advertised as `_creativenotes._tcp`. */
export const SERVICE_TYPE = 'creativenotes';
