const FUNCTION_OUTPUT = /^> {2}/;
const ROUTINE_ENTRY = /"severity":"(DEBUG|INFO|NOTICE)"/;
const CLI_PROBLEM = /^(⚠|⬢|!!|Error:)/;
const EXPECTED_WARNINGS = [
  'not currently authenticated',
  'Env variable override detected',
  'The Emulator UI is not starting',
  'requested "node" version',
  'The following emulators are not running',
  'outdated version of firebase-functions',
  'will drop support for Java version',
];

/** Whether a line of the CLI's output belongs in the terminal, as well as in the log. */
export function needsAttention(line: string): boolean {
  if (FUNCTION_OUTPUT.test(line)) return !ROUTINE_ENTRY.test(line);
  return CLI_PROBLEM.test(line) && !EXPECTED_WARNINGS.some(warning => line.includes(warning));
}
