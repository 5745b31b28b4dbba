import { CHROME, HIGHLIGHT_FILL, IRON, SHADE_FILL, type Material } from './materials';
import {
  clipShapes,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  getCirclePath,
  getPolarPoint,
  getPolygonPath,
  repeatShape,
  transformShapes,
  type Point,
  type Radii,
} from './shapes';

export function drawHighlight(
  center: Point,
  radii: Radii,
  degrees: number,
  opacity: number,
): string {
  return `<g opacity="${opacity}" transform="rotate(${degrees} ${center.join()})">${drawEllipse(center, radii, HIGHLIGHT_FILL)}</g>`;
}

export function drawShade(center: Point, radii: Radii, degrees: number, opacity: number): string {
  return `<g opacity="${opacity}" transform="rotate(${degrees} ${center.join()})">${drawEllipse(center, radii, SHADE_FILL)}</g>`;
}

/** Draws a round tube along `path`. SVG gradients cannot follow a curve, so strokes are layered. */
export function drawTube(path: string, width: number, material: Material): string {
  const drawLayer = (color: string, widthRatio: number, offsetRatio: number) =>
    transformShapes(
      `translate(${-width * offsetRatio} ${-width * offsetRatio})`,
      drawLine(path, color, width * widthRatio),
    );
  return [
    drawLine(path, material.dark, width),
    repeatShape(6, index => drawLayer(`${material.base}60`, 0.92 - index * 0.07, index * 0.02)),
    repeatShape(5, index => drawLayer(`${material.light}50`, 0.42 - index * 0.08, 0.15)),
  ].join('');
}

export function drawRing(center: Point, radius: number, width: number, material: Material): string {
  return drawTube(getCirclePath(center, radius), width, material);
}

/** Draws `outline` as a flat piece of `thickness`, seen from slightly above. */
export function drawPlate(outline: string, thickness: number, material: Material): string {
  return [
    transformShapes(`translate(${thickness / 2} ${thickness})`, drawPath(outline, material.dark)),
    transformShapes(
      `translate(${thickness / 4} ${thickness / 2})`,
      drawPath(outline, material.dark),
    ),
    drawPath(outline, material.flat),
    drawLine(outline, `${material.light}b0`, 2),
  ].join('');
}

/** Draws `outline` as a rounded body, with `decorations` clipped to its surface. */
export function drawBody(outline: string, material: Material, ...decorations: string[]): string {
  return [
    drawPath(outline, material.convex),
    clipShapes(
      outline,
      ...decorations,
      repeatShape(8, index => drawLine(outline, '#00000009', 6 + index * 6)),
      transformShapes('translate(5 8)', drawLine(outline, '#ffffff30', 4)),
    ),
    drawLine(outline, material.dark, 2),
  ].join('');
}

export function drawBolt(center: Point, radius: number): string {
  const socketCorners = [0, 60, 120, 180, 240, 300].map(degrees =>
    getPolarPoint(radius / 2, degrees),
  );
  return transformShapes(
    `translate(${center.join()})`,
    drawCircle([1, 1], radius + 2, '#0007'),
    drawCircle([0, 0], radius, CHROME.convex),
    drawPath(getPolygonPath(socketCorners), IRON.dark),
  );
}
