import { decodeClip } from './decodeClip';
import { findModelFiles } from './findModelFiles';
import { isSilent } from './isSilent';
import { runModel } from './runModel';
import type { SpeechRecognizer, Transcripts } from './speechRecognizer';

/** Loads nothing until the first transcription. docs/voice.md describes `modelsDirectory`. */
export function createSpeechRecognizer(modelsDirectory: string): SpeechRecognizer {
  return {
    async transcribe(clip, languages) {
      const models = languages.flatMap(language => {
        const files = findModelFiles(modelsDirectory, language);
        return files ? [{ language, files }] : [];
      });
      if (models.length === 0) return { problem: 'voiceUnavailable' };

      const decoded = await decodeClip(clip);
      if ('problem' in decoded) return decoded;
      if (isSilent(decoded.samples)) return { problem: 'clipSilent' };

      const transcripts: Transcripts = {};
      const textByModelPath = new Map<string, string>();
      // Models run sequentially to limit peak memory.
      for (const { language, files } of models) {
        const text =
          textByModelPath.get(files.modelPath) ?? (await runModel(files, decoded.samples));
        textByModelPath.set(files.modelPath, text);
        transcripts[language] = text;
      }
      const hasWords = Object.values(transcripts).some(text => text !== '');
      return hasWords ? { transcripts } : { problem: 'clipSilent' };
    },
  };
}
