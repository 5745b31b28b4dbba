import { drawCircle, drawLine, drawRect, repeatShape } from './shapes';

export const PHOTO_SIZE = 900;

function fillCanvas(fill: string): string {
  return drawRect([0, 0, PHOTO_SIZE, PHOTO_SIZE], 0, fill);
}

function drawNoise(id: string, frequency: string, color: string, opacity: number): string {
  return `
    <filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  3 0 0 0 -1.1" result="noise"/>
      <feFlood flood-color="${color}" flood-opacity="${opacity}"/>
      <feComposite operator="in" in2="noise"/>
    </filter>
    <rect width="100%" height="100%" filter="url(#${id})"/>`;
}

function drawWood(baseColor: string, grainColor: string): string {
  return [
    fillCanvas(baseColor),
    drawNoise('grain', '0.003 0.085', grainColor, 0.5),
    repeatShape(2, index => drawRect([0, 130 + index * 440, PHOTO_SIZE, 220], 0, '#ffffff14')),
    repeatShape(4, index => drawLine(`M0 ${130 + index * 220}h${PHOTO_SIZE}`, grainColor, 3)),
  ].join('');
}

function drawConcrete(): string {
  return [
    fillCanvas('#dcd8d0'),
    drawNoise('stains', '0.007', '#a39d92', 0.4),
    drawNoise('aggregate', '0.22', '#7f7a72', 0.18),
    drawLine(`M0 790L${PHOTO_SIZE} 730M96 0L150 ${PHOTO_SIZE}`, '#6f6a6240', 4),
  ].join('');
}

function drawCuttingMat(): string {
  const drawGridLines = (offset: number, color: string, width: number) =>
    drawLine(`M${offset} 0v${PHOTO_SIZE}M0 ${offset}h${PHOTO_SIZE}`, color, width);
  return [
    fillCanvas('#2b8069'),
    repeatShape(25, index => drawGridLines(18 + index * 36, '#ffffff26', 1.2)),
    repeatShape(5, index => drawGridLines(90 + index * 180, '#ffffff48', 2)),
    drawLine('M90 810L810 90M90 450A360 360 0 0 1 450 810', '#f4e38a60', 2),
  ].join('');
}

function drawPegboard(): string {
  const drawHoleRow = (rowIndex: number) =>
    repeatShape(15, columnIndex =>
      drawCircle([30 + columnIndex * 60, 30 + rowIndex * 60], 5.5, '#8d7f6a90'),
    );
  return fillCanvas('#f1e9db') + repeatShape(15, drawHoleRow);
}

export const BACKDROPS = {
  concrete: drawConcrete(),
  cuttingMat: drawCuttingMat(),
  pegboard: drawPegboard(),
  plywood: drawWood('#ecd3a8', '#c39c63'),
  workbench: drawWood('#bd8650', '#7d4c24'),
  studioBlue: fillCanvas('#b1d2f2'),
  studioCoral: fillCanvas('#f5b9a4'),
  studioMint: fillCanvas('#bde3d2'),
  studioNavy: fillCanvas('#2f4473'),
  studioYellow: fillCanvas('#f8d35c'),
};

export type BackdropName = keyof typeof BACKDROPS;

/** Draws the surface under a part, lit from the top left. */
export function drawBackdrop(name: BackdropName): string {
  return `
    <radialGradient id="lighting" cx=".4" cy=".32" r=".9">
      <stop offset="0" stop-color="#ffffff40"/>
      <stop offset=".55" stop-color="#ffffff00"/>
      <stop offset=".55" stop-color="#00000000"/>
      <stop offset="1" stop-color="#00000030"/>
    </radialGradient>
    ${BACKDROPS[name]}${fillCanvas('url(#lighting)')}`;
}
