const FONT_FAMILIES = {
  latin: ['noto-sans', 'NotoSans'],
  devanagari: ['noto-sans-devanagari', 'NotoSansDevanagari'],
  telugu: ['noto-sans-telugu', 'NotoSansTelugu'],
};

const SCRIPT_RUN =
  /(?<devanagari>[\u0900-\u097f][\u0900-\u097f\u200c\u200d ,.:”]*)|(?<telugu>[\u0c00-\u0c7f][\u0c00-\u0c7f\u200c\u200d ,.:”]*)|[^\u0900-\u097f\u0c00-\u0c7f]+/g;

/** Leaves room for Telugu's marks above and below the line. */
const LINE_HEIGHT_RATIO = 1.6;
const BASELINE_RATIO = 1.1;

interface TextBox {
  x: number;
  width: number;
  /** Works for text in one script only. */
  align?: 'center';
}

interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
}

function getFontPath(script: keyof typeof FONT_FAMILIES, isBold = false): string {
  const [packageName, family] = FONT_FAMILIES[script];
  const weight = isBold ? '700Bold' : '400Regular';
  return require.resolve(`@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`);
}

/** Writes wrapped text from `document.y` down. PDFKit has no font fallback, so each script is a run. */
export function writeText(
  document: PDFKit.PDFDocument,
  text: string,
  { size, color, isBold }: TextStyle,
  { x, width, align }: TextBox,
): void {
  document.fontSize(size).fillColor(color);
  for (const paragraph of text.split(/\s*\n\s*/)) {
    const runs = [...paragraph.replace(/\s/g, ' ').matchAll(SCRIPT_RUN)];
    document.x = x;
    runs.forEach(({ 0: run, groups }, index) => {
      const script = (['devanagari', 'telugu'] as const).find(name => groups?.[name]) ?? 'latin';
      document.font(getFontPath(script, isBold));
      document.text(run, {
        width,
        align,
        continued: index < runs.length - 1,
        baseline: -BASELINE_RATIO * size,
        lineGap: LINE_HEIGHT_RATIO * size - document.currentLineHeight(true),
      });
    });
  }
}
