export interface AudioApi {}

export type AudioEvent = { type: 'audio' };
