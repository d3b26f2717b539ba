import { memoize } from 'es-toolkit';

import type { Instrument } from '../library/instrument';
import { type ChordTones, getChordId, getChordTones } from './chordTones';
import { MUTED, type Voicing } from './voicing';

/**
 * The shapes that players expect first, one character per string. Guitar and ukulele list only
 * those that chords-db lacks or ranks below a rarer shape.
 */
const COMMON_VOICINGS: Record<Instrument, string> = {
  guitar: `
    C#=x46664 Eb=x68886 F=xx3211 Ab=466544 B=x24442 Cm=x35543 C#m=x46654 Ebm=x68876 Gm=355333
    Bm=x24432 C#7=x46464 Ab7=464544 Cm7=x35343 Ebm7=x68676 Bm7=x24232 Cmaj7=x32000 Ebmaj7=xx1333
    Bmaj7=x24342 C#sus2=x46644 Esus2=024400 Fsus2=xx3011 Bbsus2=x13311 Bsus2=x24422 C#sus4=x46674
    Gsus4=3x0013 Bsus4=x24452 C9=x32333 D9=x54555 G9=3x0201 A9=x02423
    C/E=032010 C/G=332010 C/B=x22010 D/F#=2x0232 D/A=x00232 G/B=x20003 G/D=xx0003 A/C#=x42220
    A/E=002220 F/A=x03211 F/C=x33211 Am/G=302210 Em/D=xx0000 E/G#=422100 Bdim=x2343x`,
  ukulele: `
    E=4442 Ab=5343 C#m=1104 Dsus2=2200`,
  mandolin: `
    C=0230 D=2002 Eb=0113 E=1220 F=5301 G=0023 Ab=1134 A=2245 Bb=3011 B=4122
    Cm=0133 C#m=1240 Dm=2001 Em=0220 Fm=1334 F#m=2445 Gm=0013 Am=2230 Bm=4022
    C7=3230 D7=2032 E7=1020 F7=2131 G7=0021 A7=2243 B7=2122
    Dm7=2031 Em7=0020 Am7=2233 Bm7=2022 Cmaj7=4230 Dmaj7=2042 Fmaj7=2330 Gmaj7=0022
    Dsus2=2000 Asus2=2220 Dsus4=2003 Gsus4=0033 Asus4=2000`,
  banjo: `
    C=02012 D=x4234 E=x2102 F=x3213 G=00000 Ab=x1111 A=x2222 Bb=x3333 B=x4444
    Cm=01011 C#m=x2122 Dm=x3233 Em=02002 Fm=x3113 F#m=x4224 Gm=05335 Am=x2212 Bm=x4434
    C7=02312 D7=x0210 E7=x2100 F7=x3211 G7=00003 A7=02022 B7=x1201
    Dm7=x3210 Em7=02000 Am7=02212 Gmaj7=00004 Gsus4=00010 Dsus4=00235`,
};

const indexVoicings = memoize((instrument: Instrument) => {
  const voicings = new Map<string, Voicing>();
  for (const [, symbol = '', frets = ''] of COMMON_VOICINGS[instrument].matchAll(/(\S+)=(\S+)/g)) {
    const tones = getChordTones(symbol);
    const voicing = Array.from(frets, (fret) => (fret === 'x' ? MUTED : Number(fret)));
    if (tones) voicings.set(getChordId(tones), voicing);
  }
  return voicings;
});

export function findCommonVoicing(tones: ChordTones, instrument: Instrument): Voicing | undefined {
  return indexVoicings(instrument).get(getChordId(tones));
}
