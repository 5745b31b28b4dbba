import { ALUMINUM, CHROME, GOLD, IRON, RUBBER, WHITE, type Material } from '../materials';
import {
  clipShapes,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  getCirclePath,
  getPolarPoint,
  repeatShape,
  transformShapes,
} from '../shapes';
import { drawBody, drawBolt, drawPlate, drawRing, drawShade, drawTube } from '../solids';

function drawCarburetorBody(paint: Material): string {
  return [
    drawRect([-16, 215, 32, 40], 5, GOLD.vertical),
    drawBody('M-104 120H104L94 200Q90 226 60 228H-60Q-90 226-94 200Z', ALUMINUM),
    drawRect([-12, -268, 24, 50], 4, GOLD.vertical),
    drawRect([-84, -200, 168, 320], 14, ALUMINUM.vertical),
    repeatShape(3, index => drawLine(`M${-40 + index * 40}-170v60`, '#0003', 5)),
    drawBody('M-98-172V-206Q-98-238-60-238H60Q98-238 98-206V-172Z', RUBBER),
    drawBolt([-70, -198], 10),
    drawBolt([70, -198], 10),
    drawRect([-116, 118, 232, 22], 6, ALUMINUM.horizontal),
    drawBolt([-66, 180], 11),
    drawCircle([62, 184], 13, GOLD.convex),
    drawShade([10, 24], [160, 160], 0, 0.8),
    drawCircle([0, 0], 112, paint.convex),
    transformShapes('rotate(180)', drawCircle([0, 0], 100, paint.convex)),
    drawRing([0, 0], 110, 22, paint),
    drawCircle([0, 0], 66, '#07080a'),
    clipShapes(
      getCirclePath([0, 0], 62),
      drawPath('M-70-70H70V6Q0-26-70 6Z', IRON.vertical),
      drawTube('M0-8V70', 7, GOLD),
    ),
  ].join('');
}

export function drawCarburetor(paint: Material): string {
  return transformShapes(
    'rotate(-9) translate(-10 20) scale(1.08)',
    drawTube('M0 70C0 240 20 310 190 296', 22, RUBBER),
    drawRect([-270, -150, 580, 20], 8, CHROME.horizontal),
    drawRect([-270, 70, 540, 26], 8, GOLD.horizontal),
    repeatShape(7, index => drawTube(`M${-38 + index * 12}-162l5 44`, 8, CHROME)),
    drawRect([268, -205, 24, 130], 10, GOLD.vertical),
    transformShapes('translate(-146 0)', drawCarburetorBody(paint)),
    transformShapes('translate(146 0)', drawCarburetorBody(paint)),
  );
}

export function drawPiston(paint: Material): string {
  const skirt = 'M-160-300H160V-60Q150-30 104-24Q84-84 0-84T-104-24Q-150-30-160-60Z';
  return [
    repeatShape(3, index =>
      drawRing([-205 + index * 22, -130 - index * 34], 128, 9, index === 1 ? GOLD : IRON),
    ),
    transformShapes(
      'translate(30 6) rotate(28) scale(.98)',
      drawPlate(
        `M-36-110H36L44 110Q50 160 104 184H122V290H100A112 112 0 0 1-100 290H-122V184H-104Q-50 160-44 110Z${getCirclePath([0, 244], 70)}`,
        14,
        paint,
      ),
      drawPath('M-14-70H14L20 130Q0 146-20 130Z', '#0005'),
      drawRing([0, 244], 72, 12, GOLD),
      drawLine('M-122 244H-80M80 244H122', '#000a', 3),
      drawRect([-124, 290, 30, 30], 4, CHROME.vertical),
      drawRect([96, 290, 30, 30], 4, CHROME.vertical),
      drawPath(skirt, ALUMINUM.vertical),
      clipShapes(
        skirt,
        repeatShape(3, index => {
          const groove = `M-160 ${-276 + index * 24}a160 40 0 0 0 320 0`;
          return drawLine(groove, '#fff9', 12) + drawLine(groove, IRON.dark, 8);
        }),
      ),
      drawEllipse([0, -300], [160, 42], CHROME.flat),
      drawEllipse([0, -302], [132, 31], ALUMINUM.convex),
      drawEllipse([-56, -302], [42, 15], '#0003'),
      drawEllipse([56, -302], [42, 15], '#0003'),
      drawCircle([0, -132], 34, IRON.dark),
      drawRing([0, -132], 32, 15, CHROME),
    ),
  ].join('');
}

function drawCoolingFin(index: number, paint: Material): string {
  const halfWidth = 215 + Math.min(index, 6) * 13;
  const y = 220 - index * 36;
  const frontEdge = `M${-halfWidth} ${y}q0 30 50 34H${halfWidth - 50}q50-4 50-34`;
  return [
    transformShapes('translate(0 17) scale(.94 1)', drawLine(frontEdge, '#000b', 24)),
    drawPath(`${frontEdge}l-50-70H${50 - halfWidth}Z`, paint.flat),
    drawTube(frontEdge, 11, ALUMINUM),
  ].join('');
}

export function drawCylinderHead(paint: Material): string {
  return transformShapes(
    'rotate(-8) translate(0 -6)',
    drawRect([-130, 230, 260, 96], 22, CHROME.vertical),
    repeatShape(10, index => drawCoolingFin(index, paint)),
    transformShapes(
      'translate(205 -125) rotate(24)',
      drawRect([-7, -170, 14, 30], 5, CHROME.vertical),
      drawRect([-16, -146, 32, 110], 10, WHITE.vertical),
      repeatShape(4, index => drawLine(`M-14 ${-132 + index * 12}h28`, WHITE.dark, 3)),
      drawRect([-26, -46, 52, 46], 5, CHROME.vertical),
    ),
    drawBody('M-200-104V-170Q-196-250-120-262H80Q150-250 156-170V-104Q-20-84-200-104Z', ALUMINUM),
    drawCircle([-22, -180], 66, CHROME.convex),
    drawRing([-22, -180], 66, 10, CHROME),
    repeatShape(4, index => drawTube(`M-62 ${-210 + index * 20}h80`, 7, IRON)),
    drawBolt([-158, -140], 16),
    drawBolt([114, -140], 16),
    drawPlate(
      'M-140 40Q-140 16-70-14Q0-66 70-14Q140 16 140 40T70 94Q0 146-70 94Q-140 64-140 40Z',
      12,
      ALUMINUM,
    ),
    drawCircle([0, 40], 58, '#08090b'),
    drawRing([0, 40], 58, 12, GOLD),
    drawBolt([-106, 40], 15),
    drawBolt([106, 40], 15),
  );
}

function getSprocketOutline(toothCount: number, radius: number): string {
  const pitchDegrees = 360 / toothCount;
  const getToothPoint = (height: number, position: number) =>
    getPolarPoint(radius + height, position * pitchDegrees).join();
  const teeth = repeatShape(
    toothCount,
    index =>
      `L${getToothPoint(0, index + 0.16)}C${getToothPoint(-36, index + 0.3)} ${getToothPoint(-36, index + 0.86)} ${getToothPoint(0, index + 1)}`,
  );
  return `M${getToothPoint(0, 0)}${teeth}Z`;
}

export function drawSprocket(paint: Material): string {
  const rearHoles = [
    getCirclePath([0, 0], 84),
    repeatShape(10, index => getCirclePath(getPolarPoint(208, index * 36), 46)),
    repeatShape(5, index => getCirclePath(getPolarPoint(122, 18 + index * 72), 14)),
  ].join('');
  return [
    transformShapes(
      'translate(-40 -44)',
      drawPlate(getSprocketOutline(42, 326) + rearHoles, 10, paint),
      drawLine(getCirclePath([0, 0], 278) + getCirclePath([0, 0], 150), `${paint.dark}80`, 3),
    ),
    transformShapes(
      'translate(262 270)',
      drawPlate(getSprocketOutline(15, 122) + getSprocketOutline(8, 50), 12, CHROME),
    ),
  ].join('');
}
