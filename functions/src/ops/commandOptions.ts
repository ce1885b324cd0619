export interface CommandOptions {
  source?: string;
  date?: string;
}
