import { ChordType, Interval, Key as Keys, Note } from 'tonal';
import { MAX_CHORDS, PITCHES, type Chord, type Key, type Pitch, type Sequence } from './sequence';

const C2 = 36;
const G3 = 55;

/** I–V–vi–IV and i–VI–III–VII, in semitones above the tonic. */
const STARTER_CHORDS: Record<Key['mode'], [number, Chord['quality']][]> = {
  major: [
    [0, 'M'],
    [7, 'M'],
    [9, 'm'],
    [5, 'M'],
  ],
  minor: [
    [0, 'm'],
    [8, 'M'],
    [3, 'M'],
    [10, 'M'],
  ],
};

function transpose(pitch: Pitch, semitones: number): Pitch {
  return PITCHES[(PITCHES.indexOf(pitch) + semitones + 12) % 12]!;
}

/** Sharps or flats, whichever gives the key the shorter signature. */
function usesFlats({ tonic, mode }: Key): boolean {
  const sharps = (mode === 'major' ? Keys.majorKey(tonic) : Keys.minorKey(tonic)).alteration;
  return sharps <= 0 || sharps > 6;
}

export function pitchName(pitch: Pitch, key: Key): string {
  return (usesFlats(key) ? Note.enharmonic(pitch) : pitch).replace('#', '♯').replace('b', '♭');
}

export function chordName({ root, quality }: Pick<Chord, 'root' | 'quality'>, key: Key): string {
  return pitchName(root, key) + (quality === 'M' ? '' : quality);
}

export function chordNames({ chords, key }: Sequence): string[] {
  return chords.map((chord) => chordName(chord, key));
}

/** A new tonic carries the chords with it. */
export function changeKey(sequence: Sequence, key: Key): Sequence {
  const semitones = PITCHES.indexOf(key.tonic) - PITCHES.indexOf(sequence.key.tonic);
  const chords = sequence.chords.map((chord) => ({ ...chord, root: transpose(chord.root, semitones) }));
  return { ...sequence, key, chords };
}

/** Adds a chord that belongs to the key, while there is room. */
export function addChord(sequence: Sequence): Sequence {
  const { key, chords } = sequence;
  if (chords.length === MAX_CHORDS) return sequence;
  const starters = STARTER_CHORDS[key.mode];
  const [semitones, quality] = starters[chords.length % starters.length]!;
  return { ...sequence, chords: [...chords, { root: transpose(key.tonic, semitones), quality, beats: 4 }] };
}

/** In Hz: the root in the bass, then every tone folded into one octave, so that changes move by small steps. */
export function voicing({ root, quality }: Chord): number[] {
  const bass = C2 + PITCHES.indexOf(root);
  const tones = ChordType.get(quality).intervals.map(
    (name) => G3 + ((bass + Interval.semitones(name) + 24 - G3) % 12),
  );
  return [bass, ...tones].map((midi) => 440 * 2 ** ((midi - 69) / 12));
}
