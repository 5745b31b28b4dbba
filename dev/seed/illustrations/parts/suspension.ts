import { ALUMINUM, CHROME, GOLD, IRON, RED, RUBBER, type Material } from '../materials';
import {
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  getCirclePath,
  repeatShape,
  transformShapes,
} from '../shapes';
import { drawBody, drawBolt, drawPlate, drawRing, drawTube } from '../solids';

function drawShockAbsorber(paint: Material): string {
  return [
    drawRing([0, -312], 27, 24, ALUMINUM),
    drawRing([0, -312], 15, 8, RUBBER),
    drawRing([0, 312], 27, 24, ALUMINUM),
    drawRing([0, 312], 15, 8, RUBBER),
    drawRect([78, -240, 76, 170], 16, GOLD.vertical),
    drawRect([78, -180, 76, 50], 0, RUBBER.vertical),
    drawBody('M-36-284H40L140-268Q158-264 158-244V-224H40V-200H-36Z', ALUMINUM),
    drawBolt([116, -246], 12),
    repeatShape(8, index =>
      drawLine(`M52 ${-132 + index * 46}L-52 ${-108 + index * 46}`, paint.dark, 19),
    ),
    drawRect([-12, 0, 24, 250], 0, CHROME.vertical),
    drawRect([-36, -210, 72, 270], 8, ALUMINUM.vertical),
    drawRect([-28, 190, 56, 50], 12, RUBBER.vertical),
    repeatShape(9, index => drawTube(`M-54 ${-154 + index * 46}q50 22 108 22`, 22, paint)),
    drawRect([-66, -186, 132, 28], 5, IRON.vertical),
    drawPath('M-66 238H66V256L24 288H-24L-66 256Z', ALUMINUM.vertical),
  ].join('');
}

export function drawRearShocks(paint: Material): string {
  return transformShapes(
    'rotate(18)',
    transformShapes('translate(-165 30)', drawShockAbsorber(paint)),
    transformShapes('translate(110 -10)', drawShockAbsorber(paint)),
  );
}

function drawForkLeg(paint: Material): string {
  return [
    drawRect([-22, -392, 44, 24], 4, RED.vertical),
    drawRect([-26, 60, 52, 230], 0, CHROME.vertical),
    drawPath('M-33-374H33V-200L38-170V90H-38V-170L-33-200Z', paint.vertical),
    drawRect([-43, 70, 86, 50], 7, paint.vertical),
    drawRect([-36, 118, 72, 16], 5, RUBBER.vertical),
    drawPlate(
      `M20 280L76 214Q98 204 100 232L92 340L20 366Z${getCirclePath([82, 236], 8)}M48 296L72 270V326L48 332Z`,
      6,
      IRON,
    ),
    drawRect([-37, 268, 74, 124], 20, IRON.vertical),
    drawCircle([0, 352], 19, '#08090b'),
    drawRing([0, 352], 20, 8, CHROME),
  ].join('');
}

function drawTripleClamp(y: number): string {
  return transformShapes(
    `translate(0 ${y})`,
    drawPlate('M-166-20H-70L0-32L70-20H166V22H70L0 12L-70 22H-166Z', 9, ALUMINUM),
    drawBolt([-146, 1], 10),
    drawBolt([146, 1], 10),
  );
}

export function drawFrontFork(paint: Material): string {
  return transformShapes(
    'rotate(32) scale(.92)',
    drawRect([-18, -376, 36, 230], 6, IRON.vertical),
    transformShapes('translate(-115 0) scale(-1 1)', drawForkLeg(paint)),
    transformShapes('translate(115 0)', drawForkLeg(paint)),
    drawTripleClamp(-326),
    drawTripleClamp(-150),
  );
}
