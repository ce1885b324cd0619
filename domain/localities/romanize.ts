// Unicode lays Telugu out like Devanagari, so one set of tables reads both.
const TELUGU_OFFSET = 0x300;

function table(lettersBySound: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(lettersBySound).flatMap(([sound, letters]) =>
      Array.from(letters, letter => [letter, sound] as const),
    ),
  );
}

// prettier-ignore
const SOUNDS = table({
  k: 'कख', g: 'गघ', ch: 'चछ', j: 'जझ', t: 'टठतथ', d: 'डढदध', n: 'ङञणनऩंँ', p: 'पफ', b: 'बभ',
  m: 'म', y: 'य', r: 'रऱ', l: 'लळऴ', v: 'व', s: 'शषस', h: 'हः', ri: 'ऋृ', '': '़्',
  a: 'अआा', i: 'इईिी', u: 'उऊुू', e: 'ऍऎएॅॆे', ai: 'ऐै', o: 'ऑऒओॉॊो', au: 'औौ',
});

// The last consonant gets no vowel: Hindi drops it, and someone still typing may add another.
const CONSONANT_WITH_UNWRITTEN_A = /[\u0915-\u0939]\u093c?(?![\u093c-\u094d]|$)/g;

/** Rough Latin letters for Hindi and Telugu, without vowel length or aspiration. */
export function romanize(text: string): string {
  return text
    .replace(/[\u0c00-\u0c7f]/g, letter =>
      String.fromCharCode(letter.charCodeAt(0) - TELUGU_OFFSET),
    )
    .replace(CONSONANT_WITH_UNWRITTEN_A, '$&a')
    .replace(/\u0902$/, 'm')
    .replace(/[\u0900-\u097f]/g, letter => SOUNDS.get(letter) ?? letter);
}
