import { scoreUnderstanding } from '../../../../domain/advisor/understandRequest';
import type { CallInput, CallResult } from '../../../../domain/calls/contract';
import { LANGUAGES } from '../../../../domain/language';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../helpers/context';
import type { Member } from '../accounts';

export async function transcribeVoice(
  { ports: { speech } }: Context,
  user: Member,
  { clip, lang }: CallInput<'transcribeVoice'>,
): Promise<CallResult<'transcribeVoice'>> {
  if (!speech) throw new Refusal('voiceUnavailable');
  // The profile's language comes first, so that it wins a tie in the stable sort below.
  const languages = lang ? [lang] : [...new Set([user.lang, ...LANGUAGES])];
  const result = await speech.transcribe(Buffer.from(clip, 'base64'), languages);
  if ('problem' in result) throw new Refusal(result.problem);

  const [best] = languages
    .map(language => result.transcripts[language]?.trim() ?? '')
    .map(text => ({ text, score: scoreUnderstanding(text) }))
    .sort((a, b) => b.score - a.score);
  if (!best?.score) throw new Refusal('clipNotUnderstood');
  return { text: best.text };
}
