import { createEmitter } from '../../src/utils/emitter';

const CITY_HALL = { lat: 1.2931, lng: 103.852 };

/** A null position is a phone without a fix. */
export function createFakeLocation() {
  const moves = createEmitter();
  let position = CITY_HALL;
  return {
    async getCurrentPosition() {
      if (!position) {
        throw new Error('No position is available');
      }
      return position;
    },
    setPosition(value) {
      position = value;
      return moves.emit(value);
    },
    onMove: moves.subscribe,
  };
}
