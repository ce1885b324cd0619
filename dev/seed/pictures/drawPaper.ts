/** A4 at 150 dots an inch. */
const WIDTH = 1240;
const HEIGHT = 1754;
const MARGIN = 140;
const BODY = { top: 520, height: 860 };
const INK = '#23302b';
const GREEN = '#2f6b57';

const escapeXml = (text: string): string =>
  text.replace(/[<>&"']/g, character => `&#${character.charCodeAt(0)};`);

/** SVG text doesn't wrap, so long lines are set smaller. A letter is about 0.62 of its size wide. */
function sizeToFit(texts: string[], largest: number): number {
  return Math.min(largest, ...texts.map(text => (WIDTH - 2 * MARGIN) / (text.length * 0.62)));
}

/** A deed, an ID or a certificate that nobody could take for a real one. */
export function drawPaper(heading: string, lines: string[]): string {
  const centre = WIDTH / 2;
  const leading = Math.min(84, BODY.height / lines.length);
  const body = lines.map(
    (line, index) =>
      `<text x="${MARGIN}" y="${BODY.top + index * leading}">${escapeXml(line)}</text>`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-family="Georgia, serif" fill="${INK}">
  <rect width="${WIDTH}" height="${HEIGHT}" fill="#fcfaf3"/>
  <g fill="none" stroke="${GREEN}" stroke-width="2">
    <rect x="56" y="56" width="${WIDTH - 112}" height="${HEIGHT - 112}" stroke-width="6"/>
    <rect x="72" y="72" width="${WIDTH - 144}" height="${HEIGHT - 144}"/>
    <path d="M${MARGIN} 410H${WIDTH - MARGIN}M780 1560H${WIDTH - MARGIN}"/>
    <circle cx="250" cy="1520" r="104" stroke-width="5"/>
    <circle cx="250" cy="1520" r="90"/>
    <path d="M810 1535c60-130 70-40 30 0s70-80 80-30 40-50 60-10 60-10 90-20" stroke="#2c4a8a" stroke-width="4"/>
  </g>
  <rect x="${MARGIN}" y="130" width="${WIDTH - 2 * MARGIN}" height="110" fill="${GREEN}"/>
  <g text-anchor="middle" font-weight="bold">
    <text x="${centre}" y="199" font-size="38" fill="#ffffff">SAMPLE: NOT A REAL DOCUMENT</text>
    <text x="${centre}" y="360" font-size="${sizeToFit([heading], 72) * 0.8}">${escapeXml(heading)}</text>
    <text transform="translate(${centre + 40} 1020) rotate(-32)" font-size="230" fill="#b5382f" fill-opacity="0.14">SAMPLE</text>
    <text x="250" y="1531" font-size="32" fill="${GREEN}">SAMPLE</text>
  </g>
  <g font-size="${sizeToFit(lines, leading * 0.45)}">${body.join('')}</g>
</svg>`;
}
