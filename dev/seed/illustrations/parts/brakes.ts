import { CHROME, GOLD, IRON, PAINTS, RED, RUBBER, type Material } from '../materials';
import {
  clipShapes,
  drawCircle,
  drawLine,
  drawRect,
  getCirclePath,
  getPolarPoint,
  getPolygonPath,
  repeatAroundOrigin,
  repeatShape,
  transformShapes,
  type Point,
} from '../shapes';
import { drawBody, drawBolt, drawHighlight, drawPlate, drawRing, drawTube } from '../solids';

export function drawBrakeDisc(paint: Material): string {
  const drilledHoles = repeatShape(60, index =>
    getCirclePath(getPolarPoint(262 + (index % 3) * 27, index * 6), 8),
  );
  const rotor = getCirclePath([0, 0], 342) + getCirclePath([0, 0], 232) + drilledHoles;
  const carrierWindows = repeatShape(10, index =>
    getPolygonPath([
      getPolarPoint(128, index * 36 + 12),
      getPolarPoint(196, index * 36 + 8),
      getPolarPoint(200, index * 36 + 19),
      getPolarPoint(196, index * 36 + 30),
      getPolarPoint(128, index * 36 + 32),
    ]),
  );
  const boltHoles = repeatShape(5, index => getCirclePath(getPolarPoint(96, index * 72), 11));
  return [
    drawPlate(rotor, 7, CHROME),
    clipShapes(
      rotor,
      repeatShape(12, index => drawLine(getCirclePath([0, 0], 244 + index * 8), '#00000016', 1.5)),
      drawHighlight([205, -205], [130, 70], -45, 0.9),
      drawHighlight([-205, 205], [130, 70], -45, 0.7),
    ),
    drawPlate(
      getCirclePath([0, 0], 222) + getCirclePath([0, 0], 66) + carrierWindows + boltHoles,
      8,
      paint,
    ),
    repeatShape(10, index => {
      const center = getPolarPoint(227, index * 36);
      return drawCircle(center, 14, IRON.dark) + drawRing(center, 15, 11, CHROME);
    }),
  ].join('');
}

function drawBrakePad(): string {
  return [
    drawPlate(
      `M-124-24Q-70-52-26-54Q0-104 26-54Q70-52 124-24L108 58Q0 34-108 58Z${getCirclePath([0, -58], 9)}`,
      8,
      PAINTS.brown,
    ),
    drawPlate('M-108-16Q0-58 108-16L96 40Q0 18-96 40Z', 8, IRON),
    drawLine('M-36-32L-32 30M36-32L32 30', IRON.dark, 5),
  ].join('');
}

export function drawBrakeCaliper(paint: Material): string {
  const drawPistonBore = (center: Point) =>
    drawRing(center, 60, 12, paint) + drawCircle(center, 53, paint.flat);
  const drawMountingBoss = (x: number) =>
    drawRect([x - 13, 100, 26, 70], 3, CHROME.vertical) +
    drawRect([x - 23, -116, 46, 44], 6, CHROME.vertical) +
    drawRect([x - 36, -80, 72, 210], 10, paint.vertical);
  return transformShapes(
    'rotate(-20) translate(0 -30)',
    drawRect([141, -226, 18, 80], 6, CHROME.vertical),
    drawRect([135, -240, 30, 30], 10, RUBBER.vertical),
    drawRect([130, -184, 40, 40], 3, CHROME.vertical),
    transformShapes(
      'translate(6 -40)',
      drawBody(
        'M-290-30L-230-104Q0-190 230-104L290-30Z',
        paint,
        drawRect([-110, -150, 220, 60], 8, RUBBER.dark),
        drawTube('M-110-128H110', 10, CHROME),
      ),
    ),
    drawBody(
      'M-350 40L-320-30L-226-94Q0-176 226-94L320-30L350 40L310 96H220Q0 30-220 96H-310Z',
      paint,
      drawHighlight([-70, -104], [190, 20], -7, 0.8),
      drawLine('M-220 66Q0 2 220 66', '#0004', 8),
    ),
    drawPistonBore([-136, -26]),
    drawPistonBore([0, -44]),
    drawPistonBore([136, -26]),
    drawMountingBoss(-262),
    drawMountingBoss(262),
    drawTube('M-226-10Q0-80 226-10', 34, paint),
    drawBolt([-68, -98], 13),
    drawBolt([68, -98], 13),
    transformShapes('translate(-140 260) rotate(-5)', drawBrakePad()),
    transformShapes('translate(136 264) rotate(7)', drawBrakePad()),
  );
}

function drawLeverBlade(paint: Material): string {
  return [
    drawBody(
      'M-190-44C-110-50-80-4-10-8C110-20 200-34 310-14V18C200 4 120 28 0 38C-90 44-120 20-190 26Z',
      paint,
      drawLine('M-10 12C110 2 170-14 270-4', '#0005', 9),
      drawHighlight([90, -10], [190, 8], -5, 0.8),
    ),
    drawCircle([322, 4], 28, paint.convex),
    drawPlate(
      `M-330-30Q-326-64-290-62L-170-50Q-146-10-170 32L-226 40L-246 104Q-270 120-286 98L-284 30Q-332 16-330-30Z${getCirclePath([-290, -22], 15)}`,
      12,
      IRON,
    ),
    drawRing([-290, -22], 17, 8, GOLD),
    transformShapes(
      'translate(-214 -52)',
      repeatAroundOrigin(12, drawRect([-6, -42, 12, 16], 3, RED.dark)),
      drawCircle([0, 0], 35, RED.convex),
      drawBolt([0, 0], 12),
    ),
    drawBolt([-186, 8], 13),
  ].join('');
}

export function drawLevers(paint: Material): string {
  return transformShapes(
    'rotate(-22) scale(1.04)',
    transformShapes('translate(10 -120)', drawLeverBlade(paint)),
    transformShapes('translate(-10 110)', drawLeverBlade(paint)),
  );
}
