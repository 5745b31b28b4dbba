import type { Material } from './materials';
import { drawBrakeCaliper, drawBrakeDisc, drawLevers } from './parts/brakes';
import { drawBattery, drawHeadlight, drawIndicators, drawMeter } from './parts/electrical';
import { drawCarburetor, drawCylinderHead, drawPiston, drawSprocket } from './parts/engine';
import { drawFullExhaust, drawSlipOnExhaust } from './parts/exhaust';
import { drawCowl, drawFuelTank, drawMirrors, drawSeat } from './parts/exterior';
import { drawFullFaceHelmet, drawGloves, drawJacket, drawJetHelmet } from './parts/gear';
import { drawSaddlebag, drawTopCase } from './parts/luggage';
import { drawFrontFork, drawRearShocks } from './parts/suspension';
import { drawPaddockStand, drawWrenchSet } from './parts/tools';
import { drawTire, drawWheel } from './parts/wheels';
import type { Point } from './shapes';

export interface PartDrawing {
  /** Returns SVG shapes centred on the origin, within about 400 units of it. */
  draw: (paint: Material) => string;
  closeUpCenter: Point;
  /** A drawing that contains text is never mirrored. */
  hasText?: boolean;
}

export const PART_DRAWINGS = {
  battery: { draw: drawBattery, closeUpCenter: [-110, -50], hasText: true },
  brakeCaliper: { draw: drawBrakeCaliper, closeUpCenter: [-130, 40] },
  brakeDisc: { draw: drawBrakeDisc, closeUpCenter: [150, -140] },
  carburetor: { draw: drawCarburetor, closeUpCenter: [130, -20] },
  cowl: { draw: drawCowl, closeUpCenter: [140, 70] },
  cylinderHead: { draw: drawCylinderHead, closeUpCenter: [70, -90] },
  frontFork: { draw: drawFrontFork, closeUpCenter: [-110, 170] },
  fuelTank: { draw: drawFuelTank, closeUpCenter: [-150, -50] },
  fullExhaust: { draw: drawFullExhaust, closeUpCenter: [-170, -110] },
  fullFaceHelmet: { draw: drawFullFaceHelmet, closeUpCenter: [-100, -10] },
  gloves: { draw: drawGloves, closeUpCenter: [180, -70] },
  headlight: { draw: drawHeadlight, closeUpCenter: [110, -90] },
  indicators: { draw: drawIndicators, closeUpCenter: [170, -170] },
  jacket: { draw: drawJacket, closeUpCenter: [70, -140] },
  jetHelmet: { draw: drawJetHelmet, closeUpCenter: [-130, -60] },
  levers: { draw: drawLevers, closeUpCenter: [-170, 80] },
  meter: { draw: drawMeter, closeUpCenter: [-170, -10], hasText: true },
  mirrors: { draw: drawMirrors, closeUpCenter: [-150, -130] },
  paddockStand: { draw: drawPaddockStand, closeUpCenter: [-130, 100] },
  piston: { draw: drawPiston, closeUpCenter: [110, -150] },
  rearShocks: { draw: drawRearShocks, closeUpCenter: [110, -140] },
  saddlebag: { draw: drawSaddlebag, closeUpCenter: [130, 60] },
  seat: { draw: drawSeat, closeUpCenter: [170, -50] },
  slipOnExhaust: { draw: drawSlipOnExhaust, closeUpCenter: [180, -110] },
  sprocket: { draw: drawSprocket, closeUpCenter: [150, 150] },
  tire: { draw: drawTire, closeUpCenter: [150, -70] },
  topCase: { draw: drawTopCase, closeUpCenter: [-70, 0] },
  wheel: { draw: drawWheel, closeUpCenter: [110, -120] },
  wrenchSet: { draw: drawWrenchSet, closeUpCenter: [-80, -190] },
} satisfies Record<string, PartDrawing>;

export type PartName = keyof typeof PART_DRAWINGS;
