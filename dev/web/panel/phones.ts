export const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
] as const;
export type ScreenSize = (typeof SCREEN_SIZES)[number];

export interface Desk {
  phones: number[];
  /** The phone that the panel acts on. */
  chosen: number;
  size: ScreenSize;
}

export const phoneLabel = (phone: number): string => `Phone ${phone}`;

/** The controls that the app in a frame offers. */
export function appOn(phone: number): NonNullable<Window['pakka']> {
  const frame = document.querySelector<HTMLIFrameElement>(`iframe[title="${phoneLabel(phone)}"]`);
  const app = frame?.contentWindow?.pakka;
  if (!app) throw new Error(`${phoneLabel(phone)} is still starting. Try again in a moment.`);
  return app;
}
