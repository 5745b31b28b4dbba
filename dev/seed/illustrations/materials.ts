/** Three tones of one surface, and the SVG fills that shade it for each geometry. */
export interface Material {
  dark: string;
  base: string;
  light: string;
  /** Fill for a cylinder whose axis is horizontal. */
  horizontal: string;
  /** Fill for a cylinder whose axis is vertical. */
  vertical: string;
  flat: string;
  convex: string;
  gradientDefinitions: string;
}

function formatStops(colorsByPercent: Record<number, string>): string {
  return Object.entries(colorsByPercent)
    .map(([percent, color]) => `<stop offset="${percent}%" stop-color="${color}"/>`)
    .join('');
}

function createMaterial(id: string, dark: string, base: string, light: string): Material {
  const cylinderStops = formatStops({ 0: dark, 9: base, 26: light, 48: base, 84: dark, 100: base });
  const flatStops = formatStops({ 0: base, 22: light, 45: base, 62: base, 100: dark });
  const convexStops = formatStops({ 0: light, 38: base, 100: dark });
  return {
    dark,
    base,
    light,
    horizontal: `url(#${id}-horizontal)`,
    vertical: `url(#${id}-vertical)`,
    flat: `url(#${id}-flat)`,
    convex: `url(#${id}-convex)`,
    gradientDefinitions: `
      <linearGradient id="${id}-horizontal" x2="0" y2="1">${cylinderStops}</linearGradient>
      <linearGradient id="${id}-vertical">${cylinderStops}</linearGradient>
      <linearGradient id="${id}-flat" y2="1">${flatStops}</linearGradient>
      <radialGradient id="${id}-convex" cx=".34" cy=".2" r=".95">${convexStops}</radialGradient>`,
  };
}

export const CHROME = createMaterial('chrome', '#39414d', '#b4bec9', '#ffffff');
export const ALUMINUM = createMaterial('aluminum', '#69717b', '#b8bec5', '#f1f3f5');
export const IRON = createMaterial('iron', '#1f242b', '#4d555f', '#98a1ac');
export const RUBBER = createMaterial('rubber', '#0a0b0d', '#202227', '#494d55');
export const GOLD = createMaterial('gold', '#7a4d08', '#d9a128', '#ffeaa6');
export const AMBER = createMaterial('amber', '#a83a00', '#f7860f', '#ffd27a');
export const GLASS = createMaterial('glass', '#4f7696', '#b7d6ea', '#ffffff');
export const SMOKE = createMaterial('smoke', '#070a14', '#1d2947', '#6c8cc4');
export const RED = createMaterial('red', '#5e070d', '#cf1a22', '#ff7466');
export const WHITE = createMaterial('white', '#9aa1ad', '#eceef1', '#ffffff');

/** The main colours that a listing can give its part. */
export const PAINTS = {
  black: createMaterial('black', '#060709', '#22252b', '#6a717d'),
  blue: createMaterial('blue', '#0a1a5c', '#1c4fd1', '#7fb0ff'),
  brown: createMaterial('brown', '#331708', '#82461f', '#c98a52'),
  gold: GOLD,
  green: createMaterial('green', '#17490b', '#4fae1e', '#b8f273'),
  ivory: createMaterial('ivory', '#9c8b68', '#eadfc3', '#fffdf4'),
  orange: AMBER,
  red: RED,
  silver: CHROME,
  titanium: createMaterial('titanium', '#4a443f', '#a89f94', '#f6f0e6'),
  white: WHITE,
};

export type PaintName = keyof typeof PAINTS;

export const HIGHLIGHT_FILL = 'url(#highlight)';
export const SHADE_FILL = 'url(#shade)';
export const HEAT_TINT_FILL = 'url(#heat-tint)';

const ALL_MATERIALS = [ALUMINUM, IRON, RUBBER, GLASS, SMOKE, ...Object.values(PAINTS)];

export const GRADIENT_DEFINITIONS = `
  ${ALL_MATERIALS.map(material => material.gradientDefinitions).join('')}
  <radialGradient id="highlight">${formatStops({ 0: '#ffff', 45: '#fff7', 100: '#fff0' })}</radialGradient>
  <radialGradient id="shade">${formatStops({ 0: '#000f', 45: '#0008', 100: '#0000' })}</radialGradient>
  <linearGradient id="heat-tint">
    ${formatStops({ 0: '#1f6fffaa', 30: '#4b2fd699', 55: '#a83a9c77', 78: '#e0a03066', 100: '#e0a03000' })}
  </linearGradient>`;
