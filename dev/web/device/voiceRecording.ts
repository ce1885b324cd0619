import type { Recording, VoiceRecording } from '../../../src/services/device';
import { openMicrophone } from './openMicrophone';
import { closeStream, recordStream } from './recordStream';

async function readBase64(url: string): Promise<string> {
  const response = await fetch(url);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

async function stopRecording(recording: Recording, stream: MediaStream): Promise<string> {
  recording.stop();
  closeStream(stream);
  const { uri } = await recording.finished;
  return readBase64(uri).finally(() => URL.revokeObjectURL(uri));
}

export async function startVoiceRecording(): Promise<VoiceRecording> {
  const stream = await openMicrophone();
  try {
    // Firefox defaults to Ogg, which the server does not decode.
    const recording = recordStream(stream, { mimeType: 'audio/webm;codecs=opus' });
    let clip: Promise<string> | undefined;
    return { stop: () => (clip ??= stopRecording(recording, stream)) };
  } catch (error) {
    closeStream(stream);
    throw error;
  }
}
