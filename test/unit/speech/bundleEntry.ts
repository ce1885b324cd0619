// bundle.test.ts bundles this file and runs it in plain Node, with clip paths as arguments.
import { readFileSync } from 'node:fs';
import { getSpeechModelsDirectory } from '../../../dev/speech/modelsDirectory';
import { createSpeechRecognizer } from '../../../functions/src/speech/createSpeechRecognizer';

const recognizer = createSpeechRecognizer(getSpeechModelsDirectory());
const transcriptions = process.argv
  .slice(2)
  .map(path => recognizer.transcribe(readFileSync(path), ['te']));
void Promise.all(transcriptions).then(results => console.log(JSON.stringify(results)));
