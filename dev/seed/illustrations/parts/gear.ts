import {
  CHROME,
  HEAT_TINT_FILL,
  IRON,
  PAINTS,
  RED,
  RUBBER,
  SMOKE,
  WHITE,
  type Material,
} from '../materials';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawStitches,
  repeatShape,
  transformShapes,
} from '../shapes';
import { drawBody, drawBolt, drawHighlight, drawRing, drawShade, drawTube } from '../solids';

export function drawFullFaceHelmet(paint: Material): string {
  const accent = paint === WHITE ? RED : WHITE;
  return transformShapes(
    'translate(14 4) rotate(-4) scale(1.04)',
    drawBody('M170-236L300-196L276-130Z', RUBBER),
    drawBody(
      'M-282-70C-250-220-120-296 20-292C190-286 306-160 304 0Q302 110 256 186Q20 250-226 286Q-280 270-330 150Q-316 40-282-70Z',
      paint,
      drawPath('M-170-250C20-250 200-170 310 10V-50C220-200 60-280-110-286Z', accent.base),
      drawPath('M-200 250C0 200 170 130 310 40V96C180 170 40 220-120 270Z', accent.base),
      drawPath('M-60 180C80 130 190 70 250-10C200 90 90 150-60 180Z', RUBBER.base),
      drawShade([170, 200], [300, 130], -20, 0.45),
      drawHighlight([-70, -210], [150, 42], -16, 0.85),
      drawPath('M-318 150L-236 166L-218 214L-292 210Z', RUBBER.flat),
      drawLine('M-300 170L-244 180M-292 190L-238 198', IRON.light, 4),
    ),
    drawTube('M-226 286Q20 250 256 186', 24, RUBBER),
    drawLine(
      'M-282-104Q-110-124 56-78Q100-40 62 14Q-90 122-322 102Q-318 0-282-104Z',
      RUBBER.dark,
      18,
    ),
    drawBody(
      'M-288-104Q-110-124 56-78Q100-40 62 14Q-90 118-330 98Q-326 0-288-104Z',
      SMOKE,
      drawRect([-340, -130, 420, 260], 0, HEAT_TINT_FILL),
      drawPath('M-270-80Q-150-96-40-74Q-190-56-292 20Z', '#fff6'),
    ),
    drawCircle([44, -32], 38, RUBBER.convex),
    drawBolt([44, -32], 14),
    drawBody('M-208-212Q-170-262-112-280L-98-258Q-150-240-184-200Z', RUBBER),
  );
}

export function drawJetHelmet(paint: Material): string {
  const faceTrim = 'M-282-70Q-150-84-96-40C-50 0-110 110-70 180Q-40 226 40 212L254 160';
  return transformShapes(
    'translate(20 -16) rotate(-4) scale(1.04)',
    drawBody(
      'M-270-70C-230 0-250 90-200 160Q-170 196-110 184L60 150V-90Z',
      RUBBER,
      drawStitches('M-236-50C-200 20-214 90-170 156'),
    ),
    drawLine('M-170 170C-170 330-40 360-10 200', PAINTS.brown.base, 28),
    drawStitches('M-170 190C-160 330-40 356-12 214'),
    drawRing([-76, 302], 21, 8, CHROME),
    drawRing([-98, 304], 21, 8, CHROME),
    drawBody(
      `${faceTrim}Q300 80 298-10C294-170 170-288 10-288C-140-288-256-200-282-70Z`,
      paint,
      drawLine('M-270-110C-170-290 200-330 286 90', RUBBER.base, 30),
      drawLine('M-240-82C-140-250 170-280 250 160', RED.base, 10),
      drawShade([190, 170], [260, 130], -24, 0.4),
      drawHighlight([-60, -170], [140, 46], -14, 0.8),
    ),
    drawTube(faceTrim, 22, PAINTS.brown),
    drawBody('M-104-76Q-180-130-268-122L-372-62Q-240-52-104-76Z', PAINTS.black),
    repeatShape(3, index =>
      drawCircle([-250 + index * 52, -106 + index * index * 5], 9, CHROME.convex),
    ),
    drawBolt([0, 140], 11),
  );
}

export function drawJacket(paint: Material): string {
  const sleeve = drawBody(
    'M150-262Q246-246 276-150Q336 10 334 110L318 280L240 276L236 110L176-50Z',
    paint,
    drawLine('M180-84L310-130', WHITE.base, 22),
    drawLine('M190-50L320-96', WHITE.base, 8),
    repeatShape(4, index => drawLine(`M244 ${56 + index * 18}q44 12 90-8`, '#0005', 4)),
    drawHighlight([276, 0], [18, 110], -14, 0.25),
    drawStitches('M238 244L322 248'),
    drawTube('M296 190L290 272', 6, CHROME),
  );
  const frontDetails = [
    drawLine('M0-150Q100-150 200-190M140-150Q120 60 150 240', '#0006', 4),
    drawStitches('M0-142Q100-142 200-182M0 252H190'),
    repeatShape(4, index => drawLine(`M90 ${-262 + index * 20}l110 26`, '#0005', 3)),
    drawTube('M44-84L126-92M92 90L116 190', 8, CHROME),
    drawTube('M122-90v26', 7, CHROME),
    drawHighlight([80, -10], [44, 130], 0, 0.16),
  ].join('');
  return transformShapes(
    'rotate(-4) translate(0 10) scale(1.06)',
    sleeve,
    transformShapes('scale(-1 1)', sleeve),
    drawBody(
      'M-76-292H76L196-250Q186-150 196-70Q176 100 186 290Q0 316-186 290Q-176 100-196-70Q-186-150-196-250Z',
      paint,
      drawRect([-200, 240, 400, 80], 0, '#0004'),
      frontDetails,
      transformShapes('scale(-1 1)', frontDetails),
    ),
    drawEllipse([0, -286], [76, 42], RED.dark),
    drawTube('M-12-232Q-84-250-80-304Q0-336 80-304Q84-250 12-232', 28, paint),
    drawLine('M0-226V300', IRON.dark, 16),
    repeatShape(58, index => drawLine(`M-4 ${-222 + index * 9}h8`, CHROME.base, 4)),
    drawRect([-8, -206, 16, 44], 6, CHROME.vertical),
    drawCircle([34, -238], 8, CHROME.convex),
  );
}

function drawGlove(paint: Material): string {
  const fingerPaths = ['M-66-60L-84-236', 'M-16-60L-18-270', 'M34-60L46-248', 'M76-40L106-184'];
  const protectorPaths = ['M-76-150l-3-32', 'M-17-166v-36', 'M41-156l2-32', 'M93-122l5-22'];
  return [
    drawTube('M-64 80Q-130 30-156-56', 60, RUBBER),
    drawTube('M-130 4l-12-26', 26, paint),
    ...fingerPaths.map(path => drawTube(path, 54, RUBBER) + drawStitches(path)),
    ...protectorPaths.map(path => drawTube(path, 28, paint)),
    drawBody(
      'M-98-90Q0-124 108-74Q120 50 84 150H-80Q-112 50-98-90Z',
      RUBBER,
      drawPath('M-104 30L116-6V40L-94 96Z', paint.flat),
      drawLine('M-94 108L116 54', WHITE.base, 8),
    ),
    drawBody('M-88-76Q0-108 98-62L94-12Q0-40-86-14Z', IRON),
    repeatShape(4, index =>
      drawEllipse([-60 + index * 43, -56 + (index - 1) ** 2 * 3], [17, 22], PAINTS.black.convex),
    ),
    drawBody('M-82 140H86L116 290Q0 322-108 290Z', paint, drawStitches('M-100 272Q0 302 110 272')),
    drawRect([-90, 128, 182, 44], 12, RUBBER.horizontal),
    drawRect([-46, 200, 100, 56], 18, RUBBER.convex),
  ].join('');
}

export function drawGloves(paint: Material): string {
  return [
    transformShapes('translate(-196 -14) scale(-1.04 1.04) rotate(6)', drawGlove(paint)),
    transformShapes('translate(196 20) scale(1.04) rotate(8)', drawGlove(paint)),
  ].join('');
}
