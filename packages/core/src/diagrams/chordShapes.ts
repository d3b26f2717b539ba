import { uniqBy } from 'es-toolkit';

import type { ChordDefinition } from '../chart';
import type { Notation } from '../chords';
import type { Instrument } from '../library/instrument';
import { type ChordTones, getChordId, getChordTones } from './chordTones';
import { findCommonVoicing } from './commonVoicings';
import { findDatabaseVoicings } from './databaseVoicings';
import { listDefinedVoicings } from './definedVoicings';
import { searchVoicings } from './searchVoicings';
import { type Barre, getFingering, type Voicing } from './voicing';

/** A chord diagram as it is drawn. Its frets, those of barres included, count rows from 1. */
export interface ChordShape {
  /** One value per string, left to right: -1 is muted and 0 is open. */
  frets: number[];
  /** The fret of the first row; 1 means that the diagram starts at the nut. */
  baseFret: number;
  /** The number of rows to draw. */
  fretCount: number;
  barres: Barre[];
}

export interface ChordShapeOptions {
  instrument: Instrument;
  notation?: Notation;
  /** The song's result of `marksMinorByLowercase`. */
  isCaseSignificant?: boolean;
  /** The song's `{define}` directives. */
  definitions?: readonly ChordDefinition[];
  isLeftHanded?: boolean;
}

const MIN_FRET_COUNT = 4;
const MAX_SEARCHED_VOICINGS = 4;
const FOOTNOTE_MARK_PATTERN = /[*'’†]$/;

const voicingCache = new Map<string, Voicing[]>();

function computeVoicings(tones: ChordTones, instrument: Instrument): Voicing[] {
  // Only the guitar has a bass register; on the others a slash chord is played without its bass.
  if (tones.bass !== null && instrument !== 'guitar') return [];
  const commonVoicing = findCommonVoicing(tones, instrument);
  const databaseVoicings = findDatabaseVoicings(tones, instrument);
  const alternatives =
    databaseVoicings.length > 0
      ? databaseVoicings
      : searchVoicings(tones, instrument).slice(0, MAX_SEARCHED_VOICINGS);
  return commonVoicing ? [commonVoicing, ...alternatives] : alternatives;
}

function getStandardVoicings(tones: ChordTones, instrument: Instrument): Voicing[] {
  const cacheKey = `${instrument} ${getChordId(tones)}`;
  const voicings = voicingCache.get(cacheKey) ?? computeVoicings(tones, instrument);
  voicingCache.set(cacheKey, voicings);
  return voicings;
}

function listVoicings(
  symbol: string,
  tones: ChordTones | null,
  options: ChordShapeOptions,
): Voicing[] {
  const { instrument, notation = 'letter', isCaseSignificant, definitions = [] } = options;
  const ownDefinitions = definitions.filter(({ name }) => {
    const definedTones = getChordTones(name, notation, isCaseSignificant);
    // A marked name, such as G*, is a second shape that only its own spelling refers to.
    if (!tones || !definedTones || FOOTNOTE_MARK_PATTERN.test(name)) return name === symbol;
    return getChordId(definedTones) === getChordId(tones);
  });
  const exactDefinitions = ownDefinitions.filter(({ name }) => name === symbol);
  const voicings = [
    ...listDefinedVoicings([...ownDefinitions, ...exactDefinitions], instrument, notation),
    ...(tones ? getStandardVoicings(tones, instrument) : []),
  ];
  if (voicings.length > 0 || !tones || tones.bass === null) return voicings;
  return listVoicings(symbol, { ...tones, bass: null }, options);
}

function createShape(voicing: Voicing): ChordShape {
  const highestFret = Math.max(...voicing);
  const baseFret =
    highestFret > MIN_FRET_COUNT ? Math.min(...voicing.filter((fret) => fret > 0)) : 1;
  const frets = voicing.map((fret) => (fret > 0 ? fret - baseFret + 1 : fret));
  const fretCount = Math.max(MIN_FRET_COUNT, ...frets);
  return { frets, baseFret, fretCount, barres: getFingering(frets).barres };
}

function mirrorShape(shape: ChordShape): ChordShape {
  const lastIndex = shape.frets.length - 1;
  return {
    ...shape,
    frets: [...shape.frets].reverse(),
    barres: shape.barres.map(({ fret, firstString, lastString }) => ({
      fret,
      firstString: lastIndex - lastString,
      lastString: lastIndex - firstString,
    })),
  };
}

/**
 * Returns the diagrams of a chord: the song's own definition first, then the usual shape, then
 * alternatives. The result is empty for `N.C.` and for an unknown chord that is not defined.
 */
export function getChordShapes(symbol: string, options: ChordShapeOptions): ChordShape[] {
  const tones = getChordTones(symbol, options.notation, options.isCaseSignificant);
  const voicings = listVoicings(symbol, tones, options);
  const shapes = uniqBy(voicings, String).map(createShape);
  return options.isLeftHanded ? shapes.map(mirrorShape) : shapes;
}
