import { ALUMINUM, CHROME, GOLD, HEAT_TINT_FILL, IRON, RUBBER, type Material } from '../materials';
import {
  clipShapes,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  getCirclePath,
  repeatShape,
  transformShapes,
} from '../shapes';
import { drawBody, drawBolt, drawHighlight, drawPlate, drawTube } from '../solids';

function drawRetainingSpring(y: number): string {
  return [
    drawLine(`M-290 ${y}H-196`, IRON.base, 4),
    repeatShape(9, index => drawTube(`M${-272 + index * 7} ${y - 8}l3 16`, 5, CHROME)),
  ].join('');
}

export function drawSlipOnExhaust(paint: Material): string {
  const canister = 'M-160-78L230-100V100L-160 78Z';
  return transformShapes(
    'rotate(-28) translate(14 0)',
    drawTube('M-378 72C-320 72-320 0-240 0', 70, CHROME),
    drawRect([-420, 32, 52, 80], 8, CHROME.horizontal),
    drawEllipse([-418, 72], [11, 37], RUBBER.dark),
    drawBolt([-390, 26], 10),
    drawPath('M-250-39H-220L-160-78V78L-220 39H-250Z', CHROME.horizontal),
    drawPath('M-250-39H-220L-160-78V78L-220 39H-250Z', HEAT_TINT_FILL),
    drawRetainingSpring(-22),
    drawRetainingSpring(26),
    drawPath(canister, paint.horizontal),
    clipShapes(
      canister,
      drawRect([-160, -100, 190, 200], 0, HEAT_TINT_FILL),
      drawHighlight([60, -46], [230, 13], -2, 0.9),
    ),
    drawBody(
      'M226-101H300Q330-100 342-70L378 40Q384 70 350 80L226 101Z',
      RUBBER,
      drawHighlight([290, -55], [70, 20], 8, 0.4),
    ),
    transformShapes(
      'translate(352 -6) rotate(-17)',
      drawEllipse([0, 0], [27, 58], CHROME.flat),
      drawEllipse([2, 0], [19, 48], '#050506'),
    ),
    drawRect([-168, -81, 28, 162], 4, CHROME.horizontal),
    drawRect([208, -103, 28, 206], 4, CHROME.horizontal),
    repeatShape(
      4,
      index => drawBolt([-154, -57 + index * 38], 5) + drawBolt([222, -75 + index * 50], 5),
    ),
    drawPlate(
      `M52-88L58-160a22 22 0 0 1 44 0L104-88Z${getCirclePath([80, -156], 10)}`,
      5,
      ALUMINUM,
    ),
    drawRect([50, -97, 56, 194], 5, RUBBER.horizontal),
    drawRect([58, -98, 40, 196], 3, IRON.horizontal),
  );
}

function drawHeaderPipe(index: number, paint: Material): string {
  const [x, y] = [-250 + index * 68, -290 + index * 26];
  const bend = `M${x} ${y}C${x - 80} ${y + 10} ${-372 + index * 56} ${y + 100} ${-362 + index * 54} ${-20 - index * 8}`;
  const run = `C${-352 + index * 52} ${170 - index * 34} ${-270 + index * 40} ${280 - index * 42} -90 ${250 - index * 26}`;
  return [
    drawTube(bend + run, 46, paint),
    drawLine(bend, HEAT_TINT_FILL, 44),
    transformShapes(
      `translate(${x} ${y}) rotate(-18)`,
      drawRect([0, -26, 30, 52], 4, GOLD.horizontal),
      drawRect([-12, -40, 16, 80], 6, ALUMINUM.horizontal),
    ),
  ].join('');
}

export function drawFullExhaust(paint: Material): string {
  return transformShapes(
    'translate(-8 24) scale(.96)',
    repeatShape(4, index => drawHeaderPipe(index, paint)),
    transformShapes(
      'translate(-110 214) rotate(-18)',
      drawPath('M0-66L100-36H150V36H100L0 66Z', paint.horizontal),
      drawPath('M0-66L100-36H150V36H100L0 66Z', HEAT_TINT_FILL),
      drawPlate(
        `M290-50L316-120a18 18 0 0 1 34 0L370-50Z${getCirclePath([333, -112], 8)}`,
        4,
        ALUMINUM,
      ),
      drawPath('M140-38L220-62L470-76V76L220 62L140 38Z', paint.horizontal),
      drawHighlight([330, -34], [160, 10], -2, 0.9),
      drawRect([132, -42, 20, 84], 4, CHROME.horizontal),
      drawPath('M462-78H482L516-50V50L482 78H462Z', CHROME.horizontal),
      drawEllipse([516, 0], [17, 50], CHROME.flat),
      drawEllipse([517, 0], [11, 39], '#050506'),
      repeatShape(3, index => drawBolt([473, -48 + index * 48], 5)),
    ),
  );
}
