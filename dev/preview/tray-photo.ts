import { createRandom } from '../sample-data/random';
import { encodeJpeg } from './jpeg';

const COLUMN_COUNT = 5;
const ROW_COUNT = 4;
const CELL_SIZE = 200;

/** A drawing of a seed tray from above, in place of a sample photograph. */
export function drawTrayPhoto(
  sproutedCount: number,
  heightMm: number
): Promise<Uint8Array> {
  const getRandom = createRandom(sproutedCount + heightMm);
  return encodeJpeg(
    COLUMN_COUNT * CELL_SIZE,
    ROW_COUNT * CELL_SIZE,
    context => {
      function fillEllipse(
        color: string,
        x: number,
        y: number,
        length: number,
        angle: number
      ): void {
        context.fillStyle = color;
        context.beginPath();
        context.ellipse(x, y, length, length * 0.55, angle, 0, 2 * Math.PI);
        context.fill();
      }

      context.fillStyle = '#1c1f22';
      context.fillRect(0, 0, COLUMN_COUNT * CELL_SIZE, ROW_COUNT * CELL_SIZE);
      const cellCount = COLUMN_COUNT * ROW_COUNT;
      for (let index = 0; index < cellCount; index += 1) {
        const x = (index % COLUMN_COUNT) * CELL_SIZE;
        const y = Math.floor(index / COLUMN_COUNT) * CELL_SIZE;
        context.fillStyle = '#4a3526';
        context.beginPath();
        context.roundRect(x + 10, y + 10, CELL_SIZE - 20, CELL_SIZE - 20, 22);
        context.fill();
        for (let grainIndex = 0; grainIndex < 70; grainIndex += 1) {
          const color = grainIndex % 12 === 0 ? '#cfc6b8' : '#35251a';
          fillEllipse(
            color,
            x + 20 + getRandom() * 160,
            y + 20 + getRandom() * 160,
            2 + getRandom() * 4,
            getRandom() * 3
          );
        }
        // 7 and the cell count are coprime, which scatters the sprouts over the tray.
        if ((index * 7) % cellCount >= sproutedCount) continue;
        const angle = getRandom() * Math.PI;
        const length = Math.min(44, 22 + heightMm * 0.6);
        for (const side of [-1, 1]) {
          const leafX = x + CELL_SIZE / 2 + side * Math.cos(angle) * length;
          const leafY = y + CELL_SIZE / 2 + side * Math.sin(angle) * length;
          fillEllipse(
            side < 0 ? '#7cc454' : '#5fae43',
            leafX,
            leafY,
            length,
            angle
          );
        }
      }
    }
  );
}
