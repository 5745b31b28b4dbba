import { CHROME, RUBBER, WHITE, type Material } from '../materials';
import {
  drawCircle,
  drawRect,
  getPolarPoint,
  getPolygonPath,
  repeatShape,
  transformShapes,
  type Point,
} from '../shapes';
import { drawBolt, drawPlate, drawRing, drawTube } from '../solids';

function drawWrench(paint: Material): string {
  const ringOpening = getPolygonPath(
    Array.from({ length: 24 }, (_, index) => {
      const [x, y] = getPolarPoint(index % 2 === 0 ? 33 : 28, index * 15);
      return [x, y + 290];
    }),
  );
  const outline =
    'M-20-210C-24-236-62-246-62-290Q-60-330-34-348L-26-292Q0-270 28-296L22-354Q64-334 64-288C62-246 24-236 20-210V226Q22 242 32 252A50 50 0 1 1-32 252Q-22 242-20 226Z';
  return [
    drawPlate(outline + ringOpening, 9, CHROME),
    drawRect([-10, -170, 20, 360], 10, CHROME.vertical),
    drawRect([-20, 150, 41, 30], 2, paint.vertical),
  ].join('');
}

export function drawWrenchSet(paint: Material): string {
  return transformShapes(
    'rotate(10)',
    repeatShape(6, index =>
      transformShapes(
        `translate(${-262 + index * 138 - index * index * 5} ${10 + index * 14}) scale(${1 - index * 0.085})`,
        drawWrench(paint),
      ),
    ),
  );
}

function drawStandWheel(center: Point): string {
  return transformShapes(
    `translate(${center.join()}) scale(.86 1)`,
    drawCircle([16, -4], 56, RUBBER.dark),
    drawCircle([0, 0], 44, WHITE.convex),
    drawRing([0, 0], 44, 24, RUBBER),
    drawBolt([0, 0], 13),
  );
}

function drawStandUpright(paint: Material): string {
  return [
    drawTube('M26-190L190-50', 24, paint),
    drawTube('M0 0L38-290', 36, paint),
    drawTube('M-4-304L76-276', 24, CHROME),
    drawPlate('M10-300L-8-372L14-378L36-326L66-372L86-360L58-290Z', 7, RUBBER),
    drawBolt([36, -282], 13),
    drawStandWheel([-6, 14]),
  ].join('');
}

export function drawPaddockStand(paint: Material): string {
  return transformShapes(
    'translate(0 24)',
    drawTube('M170 6L300-130', 34, paint),
    drawTube('M280-110L348-180', 44, RUBBER),
    drawTube(
      'M-296 70L10-12Q60-24 110-12L200 22Q290 80 250 150Q236 172 190 184L-50 250',
      36,
      paint,
    ),
    transformShapes('translate(-296 70)', drawStandUpright(paint)),
    transformShapes('translate(-50 250) scale(1.06)', drawStandUpright(paint)),
  );
}
