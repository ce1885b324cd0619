/** What an edit costs. Spellings of one Indian name differ mostly in their vowels. */
export const COST = { slight: 1, similar: 2, swap: 3, different: 4 } as const;

const VOWELS = 'aeiou';
const SLIGHT_PAIRS = 'ei ie ou uo';
const SIMILAR_PAIRS = 'mn nm td dt kg gk bv vb js sj dr rd Cs sC Ck kC';

export function replaceCost(a: string, b: string): number {
  if (a === b) return 0;
  if (VOWELS.includes(a) && VOWELS.includes(b)) {
    return SLIGHT_PAIRS.includes(a + b) ? COST.slight : COST.similar;
  }
  return SIMILAR_PAIRS.includes(a + b) ? COST.swap : COST.different;
}

function gapCost(sound: string): number {
  if (sound === 'a') return COST.slight;
  return sound === 'h' || VOWELS.includes(sound) ? COST.similar : COST.different;
}

export interface SoundDistance {
  whole: number;
  /** To the closest beginning of the name, for text that is still being typed. */
  start: number;
}

const TOO_FAR: SoundDistance = { whole: Infinity, start: Infinity };

/** The weighted edit distance between two phonetic keys. Anything over `budget` is Infinity. */
export function soundDistance(typed: string, name: string, budget: number): SoundDistance {
  let twoAbove: number[] = [];
  let above: number[] = [];
  let bestAbove = 0;
  for (let i = 0; i <= typed.length; i++) {
    const sound = typed.charAt(i - 1);
    const row: number[] = [];
    let best = Infinity;
    for (let j = 0; j <= Math.min(name.length, i + budget); j++) {
      const other = name.charAt(j - 1);
      const up = above[j] ?? Infinity;
      const left = j > 0 ? (row[j - 1] ?? Infinity) : Infinity;
      const diagonal = j > 0 ? (above[j - 1] ?? Infinity) : Infinity;
      let cost = i + j === 0 ? 0 : Infinity;
      if (up < budget) cost = up + gapCost(sound);
      if (left < budget) cost = Math.min(cost, left + gapCost(other));
      if (diagonal <= budget) cost = Math.min(cost, diagonal + replaceCost(sound, other));
      if (i > 1 && j > 1 && sound === name[j - 2] && other === typed[i - 2]) {
        cost = Math.min(cost, (twoAbove[j - 2] ?? Infinity) + COST.swap);
      }
      if (cost > budget) cost = Infinity;
      row.push(cost);
      best = Math.min(best, cost);
    }
    if (best > budget && bestAbove + COST.swap > budget) return TOO_FAR;
    twoAbove = above;
    above = row;
    bestAbove = best;
  }
  return { whole: above[name.length] ?? Infinity, start: bestAbove };
}
