import type { ListingDetails } from '../../../domain/listing/details';
import type { Chance } from '../pictures/chance';
import type { Scene } from '../pictures/drawPicture';

export interface Picture {
  scene: Scene;
  seed: number;
}

/** Drawing is the slow part of seeding, so listings share this many versions of each scene. */
const VERSIONS: Record<Scene, number> = {
  tower: 10,
  apartmentBlock: 9,
  villa: 6,
  house: 5,
  plot: 4,
  layoutPlan: 2,
  livingRoom: 6,
  bedroom: 3,
  kitchen: 2,
  balcony: 2,
  pool: 2,
};

function scenesOf({ type, mode, floor, isNewLaunch }: ListingDetails): [Scene, ...Scene[]] {
  if (type === 'plot') return ['plot', 'layoutPlan', 'plot'];
  if (type === 'villa') return ['villa', 'livingRoom', 'bedroom', 'pool', 'kitchen'];
  if (type === 'house') return ['house', 'livingRoom', 'bedroom', 'kitchen'];
  if (isNewLaunch) return ['tower', 'pool', 'livingRoom', 'balcony', 'bedroom'];
  const building = floor && floor > 4 ? 'tower' : 'apartmentBlock';
  return mode === 'rent'
    ? ['livingRoom', building, 'bedroom', 'kitchen', 'balcony']
    : [building, 'livingRoom', 'bedroom', 'kitchen', 'balcony'];
}

/** Gives each listing three to five fitting pictures. Covers take turns, so neighbours' differ. */
export function createGallery(
  chance: Chance,
): (details: ListingDetails) => [Picture, ...Picture[]] {
  const turns = new Map<Scene, number>();
  return details => {
    const [cover, ...others] = scenesOf(details);
    const turn = (turns.get(cover) ?? chance.integer(0, 99)) + 1;
    turns.set(cover, turn);
    const version = (scene: Scene, step: number): Picture => ({
      scene,
      seed: (turn + step) % VERSIONS[scene],
    });
    const rest = others.slice(0, chance.integer(2, 4)).map(scene => version(scene, 1));
    return [version(cover, 0), ...rest];
  };
}
