import {
  ALUMINUM,
  AMBER,
  CHROME,
  GLASS,
  GOLD,
  IRON,
  PAINTS,
  RED,
  RUBBER,
  WHITE,
  type Material,
} from '../materials';
import {
  clipShapes,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawText,
  getCirclePath,
  getPolarPoint,
  repeatAroundOrigin,
  repeatShape,
  transformShapes,
} from '../shapes';
import { drawBody, drawBolt, drawHighlight, drawPlate, drawRing, drawTube } from '../solids';

export function drawHeadlight(paint: Material): string {
  return transformShapes(
    'translate(-24 -16) rotate(-8)',
    drawTube('M160 200C200 330 280 350 320 290', 20, RUBBER),
    transformShapes(
      'translate(326 280) rotate(32)',
      drawRect([-24, -44, 48, 56], 6, WHITE.vertical),
    ),
    drawBody(
      'M0-286C220-290 356-150 360 0S220 290 0 286Z',
      paint,
      drawHighlight([240, -150], [130, 22], 50, 0.7),
    ),
    drawBolt([316, 6], 22),
    transformShapes(
      'translate(-20 0) scale(.94 1)',
      drawCircle([0, 0], 280, GLASS.convex),
      clipShapes(
        getCirclePath([0, 0], 270),
        repeatAroundOrigin(9, drawPath('M0 0L280-44V44Z', '#34506b30')),
        drawLine(getCirclePath([0, 0], 170), '#fff7', 14),
        drawRing([0, 0], 68, 24, CHROME),
        drawCircle([0, 0], 40, CHROME.convex),
        repeatShape(
          21,
          index =>
            drawLine(`M${-260 + index * 26}-280v560`, '#fff6', 4) +
            drawLine(`M${-255 + index * 26}-280v560`, '#23405c28', 3),
        ),
        drawLine('M-280-110H280M-280 110H280', '#fff8', 4),
        drawHighlight([-110, -130], [150, 70], -42, 0.95),
      ),
      drawLine(getCirclePath([0, 0], 258), IRON.dark, 8),
      drawRing([0, 0], 280, 40, CHROME),
    ),
  );
}

function drawGauge(labelStep: number, unit: string, paint: Material): string {
  const drawTick = (index: number) =>
    transformShapes(
      `rotate(${140 + index * 8.667})`,
      index % 5 === 0 ? drawLine('M132 0H152', '#fff', 5) : drawLine('M142 0H152', '#fffb', 2),
    );
  return [
    drawCircle([8, 30], 182, paint.convex),
    drawCircle([0, 0], 176, RUBBER.flat),
    drawLine(
      `M${getPolarPoint(147, -3).join()}A147 147 0 0 1 ${getPolarPoint(147, 40).join()}`,
      RED.base,
      14,
    ),
    repeatShape(31, drawTick),
    repeatShape(7, index =>
      drawText(getPolarPoint(102, 140 + index * 43.33), String(index * labelStep), 27, '#fff'),
    ),
    drawText([0, 116], unit, 19, '#fffb'),
    transformShapes('rotate(140)', drawPath('M-34-7L138-2V2L-34 7Z', AMBER.base)),
    drawCircle([0, 0], 20, CHROME.convex),
    drawPath('M-156 20A158 158 0 0 1 90-130Q-70-90-156 20Z', '#ffffff22'),
    drawRing([0, 0], 172, 22, CHROME),
  ].join('');
}

export function drawMeter(paint: Material): string {
  const lamps = [AMBER, PAINTS.green, PAINTS.blue, RED].map((lamp, index) => {
    const center = [-90 + index * 60, 196] as const;
    return drawCircle(center, 19, lamp.convex) + drawRing(center, 20, 6, CHROME);
  });
  return transformShapes(
    'rotate(-10) translate(0 -14)',
    drawPlate(
      `M-200 60H200L170 300H110L90 250H-90L-110 300H-170Z${getCirclePath([-140, 272], 12)}${getCirclePath([140, 272], 12)}`,
      8,
      ALUMINUM,
    ),
    drawBody('M-120 0H120L140 210Q140 240 110 240H-110Q-140 240-140 210Z', RUBBER),
    ...lamps,
    transformShapes('translate(-192 -60)', drawGauge(30, 'km/h', paint)),
    transformShapes('translate(192 -60)', drawGauge(2, '×1000 r/min', paint)),
  );
}

export function drawBattery(paint: Material): string {
  const drawTerminal = (x: number, collar: Material) =>
    drawEllipse([x, -166], [52, 20], collar.base) +
    drawRect([x - 28, -224, 56, 60], 6, ALUMINUM.vertical) +
    drawBolt([x, -196], 15);
  return transformShapes(
    'translate(-4 10)',
    drawPath('M200-110L310-196V170L200 264Z', RUBBER.dark),
    drawRect([-296, -110, 500, 374], 12, RUBBER.flat),
    repeatShape(3, index =>
      drawLine(`M${228 + index * 28} ${-70 - index * 22}v280`, RUBBER.base, 6),
    ),
    drawPath('M-304-136L-186-226H318L208-136Z', IRON.flat),
    drawPath('M208-136L318-226V-170L208-78Z', RUBBER.base),
    drawRect([-304, -138, 514, 60], 6, IRON.horizontal),
    drawTerminal(-196, RED),
    drawTerminal(160, RUBBER),
    drawLine('M-226-108h32M-210-124v32M124-108h32', '#fff', 7),
    drawRect([-262, -40, 432, 260], 12, paint.flat),
    drawPath('M-262 140H170V208q0 12-12 12H-250q-12 0-12-12Z', WHITE.base),
    drawText([-112, 52], '12V', 124, '#fff'),
    drawPath('M104-16L46 62H84L70 122L134 36H94Z', GOLD.light),
    drawText([-46, 180], 'MAINTENANCE FREE', 30, IRON.dark),
  );
}

function drawIndicator(paint: Material): string {
  return [
    drawLine('M-30 150C-30 200 20 190 40 216', RUBBER.base, 6),
    drawTube('M40 216l16 18', 10, GOLD),
    drawRect([-41, 110, 22, 54], 3, CHROME.vertical),
    drawRect([-50, 40, 40, 74], 8, paint.vertical),
    drawRect([-55, 118, 50, 18], 3, CHROME.vertical),
    drawBody(
      'M44-72C150-70 150 70 44 72Z',
      AMBER,
      repeatShape(7, index => drawLine(`M44 ${-54 + index * 18}h90`, '#fff4', 3)),
      drawHighlight([84, -30], [30, 18], 40, 0.95),
    ),
    drawBody(
      'M44-74C-50-80-130-40-150 0C-130 40-50 80 44 74Z',
      paint,
      drawHighlight([-30, -40], [84, 13], -14, 0.9),
    ),
    drawRect([34, -78, 20, 156], 8, CHROME.horizontal),
  ].join('');
}

export function drawIndicators(paint: Material): string {
  const rightColumn = repeatShape(2, index =>
    transformShapes(`translate(196 ${-240 + index * 350}) scale(1.06)`, drawIndicator(paint)),
  );
  return transformShapes(
    'rotate(-7) scale(.98)',
    rightColumn,
    transformShapes('scale(-1 1)', rightColumn),
  );
}
