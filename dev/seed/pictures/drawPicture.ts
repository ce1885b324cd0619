import { type Chance, createChance } from './chance';
import { drawApartmentBlock } from './scenes/apartmentBlock';
import { drawBalcony } from './scenes/balcony';
import { drawBedroom } from './scenes/bedroom';
import { drawHouse } from './scenes/house';
import { drawKitchen } from './scenes/kitchen';
import { drawLayoutPlan } from './scenes/layoutPlan';
import { drawLivingRoom } from './scenes/livingRoom';
import { drawPlot } from './scenes/plot';
import { drawPool } from './scenes/pool';
import { drawTower } from './scenes/tower';
import { drawVilla } from './scenes/villa';
import type { Stage } from './stage';

export const SCENES = [
  'tower',
  'apartmentBlock',
  'villa',
  'house',
  'plot',
  'layoutPlan',
  'livingRoom',
  'bedroom',
  'kitchen',
  'balcony',
  'pool',
] as const;
export type Scene = (typeof SCENES)[number];

const PAINTERS: Record<Scene, (chance: Chance) => Stage> = {
  tower: drawTower,
  apartmentBlock: drawApartmentBlock,
  villa: drawVilla,
  house: drawHouse,
  plot: drawPlot,
  layoutPlan: drawLayoutPlan,
  livingRoom: drawLivingRoom,
  bedroom: drawBedroom,
  kitchen: drawKitchen,
  balcony: drawBalcony,
  pool: drawPool,
};

/** A 1200x800 SVG. The seed settles the viewpoint, the design, the colours and the hour. */
export function drawPicture(scene: Scene, seed: number): string {
  const chance = createChance(`${scene} ${seed}`);
  return PAINTERS[scene](chance).toSvg(chance.sometimes());
}
