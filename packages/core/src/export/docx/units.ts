export function convertToTwips(points: number): number {
  return Math.ceil(points * 20);
}

export function convertToHalfPoints(points: number): number {
  return Math.floor(points * 2);
}
