import { type ChordShape, MUTED } from '@standlight/core/diagrams';
import { range } from 'es-toolkit';

/** SVG path data in the coordinates of `DIAGRAM_SIZE`. */
interface DiagramPaths {
  fretboard: string;
  nut: string;
  /** Circles for open strings and crosses for muted ones. */
  markers: string;
  /** Filled dots and barres. */
  fingers: string;
}

export const DIAGRAM_SIZE = { width: 74, height: 64 };
export const FRETBOARD = { x: 15, y: 12, width: 44, height: 48 };
const MARKER_Y = 5;
const MARKER_RADIUS = 2.5;
const FINGER_RADIUS = 4;

/** Returns a rounded bar between two centers, which is a circle if they are equal. */
function buildCapsulePath(startX: number, endX: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${startX} ${y - radius}H${endX}${arc} ${2 * radius}H${startX}${arc} ${-2 * radius}Z`;
}

function buildCrossPath(x: number): string {
  const side = 2 * MARKER_RADIUS;
  return `M${x - MARKER_RADIUS} ${MARKER_Y - MARKER_RADIUS}l${side} ${side}m0 ${-side}l${-side} ${side}`;
}

export function buildDiagramPaths({ frets, fretCount, barres }: ChordShape): DiagramPaths {
  const { x, y, width, height } = FRETBOARD;
  const getStringX = (index: number): number => x + (index * width) / Math.max(1, frets.length - 1);
  const getFretY = (fret: number): number => y + (fret * height) / fretCount;
  const buildFingerPath = (fret: number, first: number, last: number): string =>
    buildCapsulePath(getStringX(first), getStringX(last), getFretY(fret - 0.5), FINGER_RADIUS);

  const markers = frets.map((fret, index) => {
    const stringX = getStringX(index);
    if (fret === MUTED) return buildCrossPath(stringX);
    return fret === 0 ? buildCapsulePath(stringX, stringX, MARKER_Y, MARKER_RADIUS) : '';
  });
  return {
    fretboard: [
      ...frets.map((_, index) => `M${getStringX(index)} ${y}v${height}`),
      ...range(fretCount + 1).map((fret) => `M${x} ${getFretY(fret)}h${width}`),
    ].join(''),
    nut: `M${x - 0.5} ${y}h${width + 1}`,
    markers: markers.join(''),
    fingers: [
      ...barres.map((barre) => buildFingerPath(barre.fret, barre.firstString, barre.lastString)),
      ...frets.map((fret, index) => (fret > 0 ? buildFingerPath(fret, index, index) : '')),
    ].join(''),
  };
}
