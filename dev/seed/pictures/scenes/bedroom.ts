import type { Chance } from '../chance';
import { around, divide, inset, middle, type Span } from '../geometry';
import {
  drawCabinet,
  drawCushion,
  drawLamp,
  drawLegs,
  drawPendants,
  drawPrints,
  drawRug,
} from '../parts/furniture';
import { drawPotPlant } from '../parts/plants';
import {
  BACK_WALL,
  createRoom,
  drawFeatureWall,
  drawSunlight,
  LINEN,
  type Room,
} from '../parts/room';
import type { Stage } from '../stage';

function drawBed({ stage, decor }: Room, across: Span): void {
  const { chance } = stage;
  const headboard = chance.between(1.1, 1.3);
  drawLegs(stage, [across, [0, 0.15], [-2.1, -0.1]], decor.wood);
  for (const pad of divide(inset(across, -0.12), chance.pick([1, 2, 7]), 0.04)) {
    stage.softBox([pad, [0.3, headboard], [-0.1, -0.04]], decor.fabric);
  }
  stage.box([inset(across, -0.05), [0.14, 0.32], [-2.15, -0.1]], decor.wood);
  stage.softBox([across, [0.35, 0.53], [-2.08, -0.15]], LINEN);
  for (const pillow of divide(across, 2, 0.13)) {
    stage.softBox([pillow, [0.6, 0.84], [-0.36, -0.28]], '#ffffff');
    drawCushion(stage, [middle(pillow), 0.55, -0.58], decor.accent);
  }
  stage.softBox(
    [inset(across, -0.02), [0.3, 0.56], [-2.1, chance.between(-1.5, -1.1)]],
    chance.pick([decor.accent, decor.feature]),
  );
}

export function drawBedroom(chance: Chance): Stage {
  const room = createRoom(chance, chance.pick([0.06, 0.6]));
  const { stage, decor } = room;
  const centre = chance.between(2.4, 2.8);
  const hasPendants = chance.sometimes();
  const drawBedside = (x: number): void => {
    drawLegs(stage, BACK_WALL.box(around(x, 0.5), [0, 0.2], 0.42), decor.wood);
    drawCabinet(stage, BACK_WALL.box(around(x, 0.5), [0.2, 0.52], 0.42), decor.wood, 0.4);
    if (hasPendants) {
      drawPotPlant(stage, [x, 0.52, -0.22], 0.36);
    } else {
      drawLamp(stage, [x, 0.52, -0.22], 0.55);
    }
  };

  drawFeatureWall(room, around(centre, 3.8));
  drawPrints(room, centre, [1.55, 2.3]);
  drawRug(room, [around(centre, 3.2), [-2.8, -0.9]]);
  drawSunlight(room);
  if (hasPendants) {
    drawPendants(
      stage,
      around(centre, 2.8).map(x => [x, 1.4, -0.25]),
    );
  }
  drawBedside(centre - 1.4);
  drawPotPlant(stage, [0.5, 0, -1], chance.between(1.1, 1.6));
  // From further right, only a sliver of the wardrobe would show.
  if (stage.camera.at[0] < 3.6) {
    drawCabinet(
      stage,
      BACK_WALL.box([4.85, 6], [0, 2.6], 0.5),
      chance.pick([decor.wood, LINEN]),
      1.1,
    );
  }
  drawBedside(centre + 1.4);
  drawBed(room, around(centre, 1.85));
  return stage;
}
