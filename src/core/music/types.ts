export interface MusicApi {}
