import { CHROME, GLASS, GOLD, IRON, RUBBER, SMOKE, type Material } from '../materials';
import {
  clipShapes,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawStitches,
  getCirclePath,
  repeatShape,
  transformShapes,
} from '../shapes';
import {
  drawBody,
  drawBolt,
  drawHighlight,
  drawPlate,
  drawRing,
  drawShade,
  drawTube,
} from '../solids';

export function drawFuelTank(paint: Material): string {
  const stripe = 'M-350 30C-220-70 20-40 360 96';
  return transformShapes(
    'rotate(-6) translate(-16 6) scale(1.02 1.1)',
    drawRect([40, 160, 26, 56], 4, CHROME.vertical),
    drawTube('M53 208h44', 13, CHROME),
    drawBolt([53, 206], 15),
    drawPlate(`M310 116H356a20 20 0 0 1 0 40H310Z${getCirclePath([356, 136], 8)}`, 5, IRON),
    drawRect([-150, -212, 76, 36], 4, IRON.vertical),
    drawBody('M-172-204Q-170-232-112-232T-52-204Z', CHROME),
    drawTube('M-270 150Q-20 192 320 156', 16, CHROME),
    drawBody(
      'M-338 10C-344-120-250-194-110-192C60-190 210-90 306 30Q346 90 326 150Q0 184-260 148Q-334 130-338 10Z',
      paint,
      drawLine(stripe, '#f8f2e2', 46),
      transformShapes('translate(0 42)', drawLine(stripe, GOLD.base, 11)),
      transformShapes('translate(0 -36)', drawLine(stripe, GOLD.base, 4)),
      drawShade([0, 190], [460, 110], 0, 0.6),
      drawHighlight([-130, -132], [190, 42], -4, 0.6),
      drawPath('M-286-70C-240-164-100-178 30-142C-90-154-210-146-286-70Z', '#fffb'),
      drawHighlight([170, -40], [120, 12], 40, 0.6),
    ),
    drawBody(
      'M70 40Q74 14 104 18L236 64Q270 84 260 116Q254 132 226 132H104Q72 130 70 100Z',
      RUBBER,
      repeatShape(5, index => drawLine(`M70 ${42 + index * 18}H270`, '#0008', 4)),
    ),
  );
}

export function drawSeat(paint: Material): string {
  const piping = 'M-360 56C-260 70-180 66-60 54S150 0 366 6';
  const drawPleat = (index: number) => {
    const x = -270 + index * 54;
    const seam = `M${x + 44}-170Q${x - 10}-60 ${x} 80`;
    return (
      drawHighlight([x + 34, -40 - index * 4], [20, 76], 10, 0.26) +
      drawLine(seam, '#0007', 6) +
      drawStitches(seam)
    );
  };
  return transformShapes(
    'rotate(-14) scale(1.03 1.16)',
    drawPlate(`M190 100H260L250 160H200Z${getCirclePath([225, 142], 8)}`, 5, IRON),
    drawPlate('M-300 90H-388V116H-300Z', 5, IRON),
    drawBody(
      'M-362 70C-366 0-330-62-260-70C-160-78-90-56 0-80S150-146 270-138Q366-128 370-20Q374 70 340 104Q0 142-320 132Q-360 124-362 70Z',
      paint,
      clipShapes(`${piping}V-200H-360Z`, repeatShape(12, drawPleat)),
      drawPath(`${piping}H400V200H-400Z`, '#0003'),
      drawTube(piping, 10, paint),
    ),
    repeatShape(10, index =>
      drawCircle([-290 + index * 66, 112 - index * index * 0.34], 7, CHROME.convex),
    ),
  );
}

export function drawCowl(paint: Material): string {
  const sideDetails = [
    drawPath('M150-120L330-70V-30L120-70Z', '#f4f5f8'),
    drawPath('M36 130L110 40L292-14L262 96L120 176Z', RUBBER.dark),
    drawBody('M58 128L120 54L274 6L250 88L120 160Z', GLASS),
    drawCircle([140, 104], 28, GLASS.convex),
    drawRing([140, 104], 29, 8, CHROME),
    drawCircle([212, 66], 22, GLASS.convex),
    drawRing([212, 66], 23, 7, CHROME),
    drawPath('M130 214L256 138L236 196L150 244Z', RUBBER.flat),
  ].join('');
  return transformShapes(
    'translate(0 24) scale(1.04)',
    drawBody(
      'M0-130L170-200L250-130L340-96L300 70L250 200L190 320L130 256L0 226L-130 256L-190 320L-250 200L-300 70L-340-96L-250-130L-170-200Z',
      paint,
      drawPath('M-90-20L0 230L90-20Z', '#ffffff24'),
      drawHighlight([-190, -40], [130, 24], 14, 0.5),
      sideDetails,
      transformShapes('scale(-1 1)', sideDetails),
      drawPath('M-50 44H50L0 122Z', RUBBER.dark),
    ),
    drawBody(
      'M0 6L-84-24L-176-180L-132-320Q0-364 132-320L176-180L84-24Z',
      SMOKE,
      drawPath('M-120-270Q-90-316-40-320Q-84-190-56-50Q-130-140-120-270Z', '#fff4'),
    ),
    [-1, 1].map(side => drawBolt([side * 152, -180], 7) + drawBolt([side * 88, -52], 7)).join(''),
  );
}

function drawMirror(paint: Material): string {
  return [
    drawTube('M0-100L56 130Q62 160 62 190V290', 22, paint),
    drawRect([51, 290, 22, 50], 3, CHROME.vertical),
    repeatShape(5, index => drawLine(`M52 ${306 + index * 7}h20`, '#0007', 2)),
    drawRect([38, 252, 48, 44], 6, paint.vertical),
    drawCircle([0, -150], 142, GLASS.convex),
    clipShapes(
      getCirclePath([0, -150], 142),
      drawPath('M-150-90L40-300H110L-150-10Z', '#fff8'),
      drawPath('M-110-10L140-290H160L-90-10Z', '#fff6'),
    ),
    drawRing([0, -150], 144, 20, paint),
  ].join('');
}

export function drawMirrors(paint: Material): string {
  const mirror = transformShapes('translate(-176 -6) rotate(-6)', drawMirror(paint));
  return transformShapes('rotate(6)', mirror, transformShapes('scale(-1 1)', mirror));
}
