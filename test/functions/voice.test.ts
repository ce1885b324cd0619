import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../dev/stack/paths';
import { MAX_CLIP_BYTES } from '../../domain/advisor/voiceClip';
import { createSpeechRecognizer } from '../../functions/src/speech/createSpeechRecognizer';
import { refusalOf, testBackend } from '../support/backend';

const { addUser, callerWith } = testBackend();
const recognizer = createSpeechRecognizer(join(ROOT, 'dev/speech/model'));

async function transcribeClip(speech, clip, profile = {}) {
  return callerWith({ speech })('transcribeVoice', { clip, lang: null }, await addUser(profile));
}

const createFixedRecognizer = transcripts => ({ transcribe: async () => ({ transcripts }) });

test('a Hindi clip is transcribed by the real recognizer', async () => {
  const clip = readFileSync(join(ROOT, 'dev/speech/clips/hi.m4a'), 'base64');
  expect((await transcribeClip(recognizer, clip)).text).toContain('पचास लाख');
});

test('the best understood transcript is kept', async () => {
  const speech = createFixedRecognizer({ en: 'got cheap only low', te: 'గచ్చిబౌలి లో ఫ్లాట్ కావాలి' });
  expect(await transcribeClip(speech, 'AAAA')).toEqual({ text: 'గచ్చిబౌలి లో ఫ్లాట్ కావాలి' });
});

test("the profile's language wins a tie", async () => {
  const speech = createFixedRecognizer({ en: 'villa', hi: 'विला', te: 'విల్లా' });
  expect(await transcribeClip(speech, 'AAAA', { lang: 'hi' })).toEqual({ text: 'विला' });
});

test.each([
  ['voiceUnavailable', undefined, 'AAAA'],
  ['clipUnreadable', recognizer, 'not audio'],
  ['clipNotUnderstood', createFixedRecognizer({ en: 'brr zzk' }), 'AAAA'],
  ['tooLarge', recognizer, 'A'.repeat(2 * MAX_CLIP_BYTES)],
])('refuses with %s', async (code, speech, clip) => {
  expect(await refusalOf(transcribeClip(speech, clip))).toEqual({ code });
});
