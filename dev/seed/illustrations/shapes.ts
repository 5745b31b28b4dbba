import { hash } from 'node:crypto';

export type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];
export type Radii = readonly [radiusX: number, radiusY: number];

export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

/** Returns path data for a circle. Appended to an outline, it cuts a hole. */
export function getCirclePath([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function getPolygonPath(points: Point[]): string {
  return `M${points.join('L')}Z`;
}

export function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawStitches(path: string): string {
  return `<path d="${path}" fill="none" stroke="#fff7" stroke-width="2" stroke-dasharray="8 6"/>`;
}

export function drawRect([x, y, width, height]: Box, cornerRadius: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function drawEllipse([x, y]: Point, [radiusX, radiusY]: Radii, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(center: Point, radius: number, fill: string): string {
  return drawEllipse(center, [radius, radius], fill);
}

export function drawText([x, y]: Point, text: string, fontSize: number, fill: string): string {
  return `<text x="${x}" y="${y}" dy=".35em" font-family="Helvetica, Arial, sans-serif" font-weight="bold" font-size="${fontSize}" text-anchor="middle" fill="${fill}">${text}</text>`;
}

export function transformShapes(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function clipShapes(outline: string, ...shapes: string[]): string {
  const id = `clip-${hash('sha1', outline)}`;
  return `<clipPath id="${id}"><path d="${outline}" clip-rule="evenodd"/></clipPath><g clip-path="url(#${id})">${shapes.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function repeatAroundOrigin(count: number, ...shapes: string[]): string {
  return repeatShape(count, index =>
    transformShapes(`rotate(${(index * 360) / count})`, ...shapes),
  );
}
