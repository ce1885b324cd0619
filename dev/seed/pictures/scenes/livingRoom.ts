import type { Chance } from '../chance';
import { around } from '../geometry';
import {
  drawContactShadow,
  drawLamp,
  drawLegs,
  drawPendants,
  drawPrints,
  drawRoundTable,
  drawRug,
  drawSofa,
} from '../parts/furniture';
import { drawPotPlant } from '../parts/plants';
import { createRoom, drawFeatureWall, drawSunlight, LINEN } from '../parts/room';
import type { Stage } from '../stage';

export function drawLivingRoom(chance: Chance): Stage {
  const room = createRoom(chance, 0.06);
  const { stage, decor } = room;
  const centre = chance.between(2.6, 3);
  const sofa = around(centre, chance.between(2.4, 2.9));

  drawFeatureWall(room, around(centre, 4));
  drawPrints(room, centre, [1.3, 2.15]);
  drawRug(room, [around(centre, 3.3), [-2.7, -0.75]]);
  drawSunlight(room);
  drawPotPlant(stage, [0.65, 0, -0.6], chance.between(1.5, 2));
  drawSofa(room, sofa, -0.15, 3);
  if (chance.sometimes()) {
    drawLamp(stage, [sofa[1] + 0.45, 0, -0.45], 1.7);
  } else {
    drawRoundTable(stage, [sofa[1] + 0.5, 0.52, -0.55], 0.26, decor.wood);
    drawPendants(stage, [
      [sofa[1] + 0.35, 1.85, -0.5],
      [sofa[1] + 0.65, 1.5, -0.55],
    ]);
  }
  if (chance.sometimes()) {
    drawRoundTable(stage, [centre, 0.38, -1.8], 0.5, chance.pick([LINEN, decor.wood]));
  } else {
    drawLegs(stage, [around(centre, 1.15), [0, 0.33], [-2.1, -1.5]], decor.wood);
    stage.box([around(centre, 1.2), [0.33, 0.38], [-2.1, -1.5]], decor.wood);
  }
  stage.box([around(centre - 0.2, 0.3), [0.38, 0.42], [-1.95, -1.72]], decor.feature);
  stage.box([around(centre - 0.2, 0.24), [0.42, 0.45], [-1.92, -1.74]], LINEN);
  drawPotPlant(stage, [centre + 0.22, 0.38, -1.8], 0.42);
  const pouffe = around(centre + chance.pick([-1.4, 1.3]), 0.45);
  drawContactShadow(stage, [pouffe, [-2.1, -1.65]]);
  stage.softBox([pouffe, [0.04, 0.34], [-2.1, -1.65]], decor.accent);
  return stage;
}
