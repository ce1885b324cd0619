import type { Language } from '../../../domain/language';
import englishClipUrl from '../../speech/clips/en.m4a';
import hindiClipUrl from '../../speech/clips/hi.m4a';
import teluguClipUrl from '../../speech/clips/te.m4a';
import { getMicrophoneSource } from './microphoneSource';

const CLIP_URLS: Record<Language, string> = {
  en: englishClipUrl,
  hi: hindiClipUrl,
  te: teluguClipUrl,
};

let audioContext: AudioContext | undefined;

/** The clip plays once, into the stream and not through the speakers. */
async function streamClip(url: string): Promise<MediaStream> {
  audioContext ??= new AudioContext();
  await audioContext.resume();
  const response = await fetch(url);
  const buffer = await audioContext.decodeAudioData(await response.arrayBuffer());
  const player = new AudioBufferSourceNode(audioContext, { buffer });
  const destination = audioContext.createMediaStreamDestination();
  player.connect(destination);
  player.start();
  return destination.stream;
}

export function openMicrophone(): Promise<MediaStream> {
  const source = getMicrophoneSource();
  return source === 'hardware'
    ? navigator.mediaDevices.getUserMedia({ audio: true })
    : streamClip(CLIP_URLS[source]);
}
