import type { TurnDirection } from './navigation';

const DIRECTION_BY_KEY = new Map<string, TurnDirection>([
  ['ArrowRight', 1],
  ['ArrowDown', 1],
  ['PageDown', 1],
  ['Space', 1],
  ['ArrowLeft', -1],
  ['ArrowUp', -1],
  ['PageUp', -1],
]);

/** `keyCode` is a `KeyboardEvent.code` name. Returns `null` for a key that turns no page. */
export function getTurnDirection(keyCode: string): TurnDirection | null {
  return DIRECTION_BY_KEY.get(keyCode) ?? null;
}
