import { ALUMINUM, CHROME, GOLD, IRON, RED, RUBBER, type Material } from '../materials';
import {
  drawCircle,
  drawLine,
  drawRect,
  drawStitches,
  repeatShape,
  transformShapes,
} from '../shapes';
import { drawBody, drawHighlight, drawPlate, drawRing, drawShade, drawTube } from '../solids';

export function drawTopCase(paint: Material): string {
  return transformShapes(
    'rotate(-4) scale(1.04)',
    drawRect([-200, 210, 400, 44], 14, IRON.horizontal),
    drawBody(
      'M-330-10H330Q320 130 270 200Q250 228 200 228H-200Q-250 228-270 200Q-320 130-330-10Z',
      RUBBER,
      drawLine('M-220 90L-190 230M220 90L190 230', '#0007', 6),
    ),
    drawBody('M-336 0C-340-150-260-236-120-244H120C260-236 340-150 336 0Q0 40-336 0Z', RUBBER),
    drawBody(
      'M-270-110Q-240-214-110-222H110Q240-214 270-110Q0-66-270-110Z',
      paint,
      drawHighlight([-80, -180], [170, 24], -3, 0.8),
      drawLine('M-110-222L-140-90M110-222L140-90', '#0002', 4),
    ),
    drawBody(
      'M-300-70Q0-26 300-70L290-24Q0 16-290-24Z',
      RED,
      repeatShape(40, index => drawLine(`M${-292 + index * 15}-80v100`, '#fff3', 2)),
    ),
    drawTube('M-334 6Q0 46 334 6', 12, IRON),
    drawBody('M-76 14H76L62 116Q0 130-62 116Z', ALUMINUM),
    drawCircle([0, 68], 22, CHROME.convex),
    drawRing([0, 68], 23, 6, IRON),
    drawLine('M0 57V79', IRON.dark, 5),
    drawTube('M-110 150Q-106 182-70 182H70Q106 182 110 150', 20, IRON),
  );
}

export function drawSaddlebag(paint: Material): string {
  const drawStrap = (x: number) =>
    transformShapes(
      `translate(${x} 0)`,
      drawPlate('M-26-226H26V190L0 216L-26 190Z', 6, paint),
      drawStitches('M-18-222V186L0 204L18 186V-222'),
      repeatShape(3, index => drawCircle([0, 124 + index * 26], 4, '#000b')),
      drawTube('M-34 30H34V96H-34ZM0 30V76', 10, GOLD),
    );
  return transformShapes(
    'rotate(-6) translate(0 20) scale(1.04)',
    drawTube('M-90-220C-90-320 90-320 90-220', 28, paint),
    drawBody(
      'M-290-180H290L296 150Q290 256 180 260H-150Q-270 250-290 110Z',
      paint,
      drawShade([0, 60], [400, 90], 0, 0.7),
      drawStitches('M-270 0V110Q-252 232-150 240H180Q272 236 276 150V0'),
    ),
    drawBody(
      'M-300-180Q-300-226-250-226H250Q300-226 300-180V-30Q296 40 200 52Q0 76-200 52Q-296 40-300-30Z',
      paint,
      drawHighlight([-60, -170], [260, 36], 0, 0.25),
      drawStitches('M-280-200V-30Q-276 22-200 32Q0 56 200 32Q276 22 280-30V-200'),
    ),
    drawStrap(-150),
    drawStrap(150),
    drawCircle([0, 0], 19, GOLD.convex),
  );
}
