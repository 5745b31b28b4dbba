import { CHROME, RUBBER, type Material } from '../materials';
import {
  clipShapes,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  getCirclePath,
  getPolarPoint,
  repeatShape,
  transformShapes,
} from '../shapes';
import { drawBody, drawBolt, drawHighlight, drawRing, drawTube } from '../solids';

export function drawWheel(paint: Material): string {
  const drawSpoke = (index: number) => {
    const degrees = index * 72 - 90;
    const fork = getPolarPoint(150, degrees).join();
    const branches = `M${getPolarPoint(300, degrees - 14).join()}L${fork}L${getPolarPoint(300, degrees + 14).join()}`;
    return drawTube(`M0 0L${fork}${branches}`, 30, paint);
  };
  return [
    drawLine(getCirclePath([12, 16], 322), paint.dark, 50),
    repeatShape(5, drawSpoke),
    drawRect([-6, 252, 12, 44], 3, CHROME.vertical),
    drawRing([0, 0], 312, 50, paint),
    drawRing([0, 0], 340, 14, CHROME),
    drawCircle([0, 0], 98, paint.convex),
    drawRing([0, 0], 94, 10, paint),
    repeatShape(6, index => drawBolt(getPolarPoint(68, index * 60), 10)),
    drawCircle([0, 0], 38, RUBBER.dark),
    drawRing([0, 0], 38, 11, CHROME),
    drawRing([0, 0], 19, 8, CHROME),
  ].join('');
}

export function drawTire(paint: Material): string {
  const opening = 'M-200 0a130 226 0 1 0 260 0a130 226 0 1 0-260 0Z';
  const farOpening = 'M-90 0a130 226 0 1 0 260 0a130 226 0 1 0-260 0Z';
  const sidewall = 'M-290 0a220 346 0 1 0 440 0a220 346 0 1 0-440 0Z';
  const getTreadPoint = (degrees: number, offsetX: number) => {
    const [x, y] = getPolarPoint(1, degrees);
    return `${x * 220 - 70 + offsetX} ${y * 348}`;
  };
  const drawGroove = (index: number) => {
    const degrees = -96 + index * 12;
    const groove = `M${getTreadPoint(degrees + 13, 14)}Q${getTreadPoint(degrees + 10, 54)} ${getTreadPoint(degrees, 76)}M${getTreadPoint(degrees + 6, 96)}Q${getTreadPoint(degrees + 16, 120)} ${getTreadPoint(degrees + 19, 156)}`;
    return (
      transformShapes('translate(1 4)', drawLine(groove, '#ffffff28', 10)) +
      drawLine(groove, '#030304', 10)
    );
  };
  return transformShapes(
    'rotate(14) translate(-10 0)',
    clipShapes(
      opening,
      drawPath(`M-300-300H200V300H-300Z${farOpening}`, RUBBER.dark),
      drawLine(farOpening, RUBBER.base, 18),
    ),
    drawBody(
      `M-70-346Q10-362 90-346A220 346 0 0 1 90 346Q10 362-70 346A220 346 0 0 1-70-346Z${opening}`,
      RUBBER,
      drawHighlight([190, -130], [70, 260], -16, 0.34),
      repeatShape(15, drawGroove),
    ),
    drawPath(sidewall + opening, RUBBER.convex),
    drawLine(sidewall, '#ffffff20', 3),
    drawLine('M-252 0a182 296 0 1 0 364 0a182 296 0 1 0-364 0', '#0007', 3),
    drawLine('M-232-60A166 274 0 0 1-110-266M92 60A166 274 0 0 1-30 266', paint.base, 13),
    drawTube(opening, 16, RUBBER),
  );
}
