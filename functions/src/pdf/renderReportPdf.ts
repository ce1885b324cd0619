import { buffer } from 'node:stream/consumers';
import { BASE_COLORS } from '../../../domain/baseColors';
import type { Language } from '../../../domain/language';
import { indianDay, type Millis } from '../../../domain/time';
import {
  REPORT_SECTIONS,
  SECTION_CHECKS,
  type ReportSection,
  type TitleCheck,
} from '../../../domain/titleReport/checks';
import type { Findings, ReportProperty } from '../../../domain/titleReport/findings';
import {
  computeTrustScore,
  countPoints,
  getScoreBand,
  MAX_TRUST_SCORE,
} from '../../../domain/titleReport/trustScore';
import { wordArea, wordSummary } from '../../../domain/wording/figures';
import {
  formatIsoDate,
  formatPoints,
  formatProvenance,
  formatScoreBasis,
} from '../../../domain/wording/reportText';
import { REPORT_VOCABULARY } from '../../../domain/wording/reportVocabulary';
import { writeText } from './writeText';

export interface ReportContent {
  reference: string;
  issuedAt: Millis;
  lang: Language;
  property: ReportProperty;
  findings: Findings;
}

type Pdf = PDFKit.PDFDocument;

const RESULT_COLORS = {
  clear: BASE_COLORS.green,
  concern: BASE_COLORS.amber,
  serious: BASE_COLORS.red,
  unverified: BASE_COLORS.amber,
  na: BASE_COLORS.muted,
};
const BAND_COLORS = { high: BASE_COLORS.green, medium: BASE_COLORS.amber, low: BASE_COLORS.red };

const HEADING = { size: 13, color: BASE_COLORS.ink, isBold: true };
const LABEL = { size: 10, color: BASE_COLORS.ink, isBold: true };
const BODY = { size: 10, color: BASE_COLORS.ink };
const CAPTION = { size: 8.5, color: BASE_COLORS.muted };

const MARGIN = 48;
const FULL_WIDTH = { x: MARGIN, width: 499 };
const MAIN_COLUMN = { x: MARGIN + 12, width: 305 };
const RESULT_COLUMN = { x: 380, width: 110 };
const POINTS_COLUMN = { x: 496, width: 50 };
const SUMMARY_COLUMN = { x: 176, width: 371 };

/** Starts a new page unless `height` points are left, so that a heading stays with its text. */
function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

function drawHeader(pdf: Pdf, { property, lang, issuedAt }: ReportContent): void {
  const words = REPORT_VOCABULARY[lang];
  pdf.rect(0, 0, pdf.page.width, 104).fill(BASE_COLORS.night);
  pdf.y = 24;
  writeText(pdf, 'Pakka', { ...HEADING, color: BASE_COLORS.brightGreen }, FULL_WIDTH);
  writeText(pdf, words.title, { size: 24, color: BASE_COLORS.slab, isBold: true }, FULL_WIDTH);

  const facts = [
    wordArea(property.areaSqft, lang),
    property.reraId && `RERA ${property.reraId}`,
    `${words.issuedOn}: ${formatIsoDate(indianDay(issuedAt))}`,
  ];
  pdf.y = 122;
  writeText(pdf, wordSummary(property, lang), { ...HEADING, size: 16 }, FULL_WIDTH);
  writeText(pdf, property.address.replace(/\s+/g, ' '), BODY, FULL_WIDTH);
  writeText(pdf, facts.filter(Boolean).join(' · '), CAPTION, FULL_WIDTH);
}

function drawScore(pdf: Pdf, { findings, lang }: ReportContent): void {
  const words = REPORT_VOCABULARY[lang];
  const score = computeTrustScore(findings);
  const band = getScoreBand(score);
  const radius = 46;
  const [centerX, centerY] = [MARGIN + radius + 6, pdf.y + radius + 22];
  const circumference = 2 * Math.PI * radius;

  pdf
    .save()
    .lineWidth(10)
    .rotate(-90, { origin: [centerX, centerY] });
  pdf.circle(centerX, centerY, radius).stroke(BASE_COLORS.divider);
  if (score > 0) {
    // PDFKit starts a circle at its left edge.
    pdf
      .rotate(180, { origin: [centerX, centerY] })
      .dash((circumference * score) / MAX_TRUST_SCORE, { space: circumference });
    pdf.circle(centerX, centerY, radius).stroke(BAND_COLORS[band]);
  }
  pdf.restore();

  const scoreBox = { x: centerX - radius, width: 2 * radius, align: 'center' } as const;
  pdf.y = centerY - 29;
  writeText(pdf, String(score), { ...HEADING, size: 30 }, scoreBox);
  pdf.y = centerY + 11;
  writeText(pdf, `/ ${MAX_TRUST_SCORE}`, CAPTION, scoreBox);

  pdf.y = centerY - 34;
  writeText(pdf, `${words.trustScore}: ${score}`, HEADING, SUMMARY_COLUMN);
  writeText(pdf, words.bands[band], { ...BODY, color: BAND_COLORS[band] }, SUMMARY_COLUMN);
  writeText(pdf, formatScoreBasis(findings, lang), CAPTION, SUMMARY_COLUMN);
  pdf.y = centerY + radius + 14;
}

function drawCheck(pdf: Pdf, { findings, lang }: ReportContent, check: TitleCheck): void {
  const words = REPORT_VOCABULARY[lang];
  const finding = findings[check];
  reserveHeight(pdf, 60);
  const top = pdf.y + 6;
  pdf.y = top;
  writeText(
    pdf,
    words.results[finding.result],
    { ...LABEL, color: RESULT_COLORS[finding.result] },
    RESULT_COLUMN,
  );
  pdf.y = top;
  writeText(pdf, formatPoints(countPoints(findings, [check])), BODY, POINTS_COLUMN);
  pdf.y = top;
  writeText(pdf, words.checks[check], LABEL, MAIN_COLUMN);
  writeText(pdf, finding.note, BODY, MAIN_COLUMN);
  writeText(pdf, formatProvenance(finding, lang), CAPTION, MAIN_COLUMN);
  pdf.y += 6;
  pdf.rect(MARGIN, pdf.y, FULL_WIDTH.width, 0.5).fill(BASE_COLORS.divider);
}

function drawSection(pdf: Pdf, content: ReportContent, section: ReportSection): void {
  reserveHeight(pdf, 110);
  const top = pdf.y + 14;
  pdf.roundedRect(MARGIN, top, FULL_WIDTH.width, 30, 8).fill(BASE_COLORS.tile);
  pdf.y = top + 7;
  writeText(
    pdf,
    formatPoints(countPoints(content.findings, SECTION_CHECKS[section])),
    LABEL,
    POINTS_COLUMN,
  );
  pdf.y = top + 5;
  writeText(pdf, REPORT_VOCABULARY[content.lang].sections[section], HEADING, MAIN_COLUMN);
  pdf.y = top + 32;
  for (const check of SECTION_CHECKS[section]) drawCheck(pdf, content, check);
}

function drawParagraph(pdf: Pdf, title: string, text: string): void {
  reserveHeight(pdf, 100);
  pdf.y += 18;
  writeText(pdf, title, HEADING, FULL_WIDTH);
  writeText(pdf, text, { ...BODY, color: BASE_COLORS.muted }, FULL_WIDTH);
}

function drawFooters(pdf: Pdf, { reference, lang }: ReportContent): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    pdf.page.margins.bottom = 0;
    pdf.y = pdf.page.height - 36;
    writeText(
      pdf,
      `Pakka · ${REPORT_VOCABULARY[lang].reference}: ${reference} · ${pageIndex + 1} / ${pageCount}`,
      CAPTION,
      FULL_WIDTH,
    );
  }
}

export async function renderReportPdf(content: ReportContent): Promise<Buffer> {
  // Loaded on demand, because every function shares one bundle.
  const { default: PdfDocument } = await import('pdfkit');
  const words = REPORT_VOCABULARY[content.lang];
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: content.lang,
    info: { Title: words.title, Author: 'Pakka' },
  });

  drawHeader(pdf, content);
  drawScore(pdf, content);
  for (const section of REPORT_SECTIONS) drawSection(pdf, content, section);
  drawParagraph(pdf, words.rubricTitle, `${words.rubric} ${words.capped}`);
  drawParagraph(pdf, words.limitsTitle, words.limits);
  drawFooters(pdf, content);
  pdf.end();
  return buffer(pdf);
}
