import { readdirSync } from 'node:fs';
import { readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { startVoiceRecording } from '../../../src/device/voiceRecording';
import * as fs from './fakes/fs';
import { microphone, resetMicrophone, Sound } from './fakes/nitroSound';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...require('./fakes/fs'),
  readFile: jest.fn(require('node:fs/promises').readFile),
}));
jest.mock('react-native-nitro-sound', () => require('./fakes/nitroSound'));

beforeEach(fs.resetDisk);
beforeEach(resetMicrophone);
afterAll(fs.removeDisk);

function expectResourcesReleased() {
  expect(microphone.openRecorders.size).toBe(0);
  expect(readdirSync(fs.CachesDirectoryPath)).toEqual([]);
}

describe('startVoiceRecording', () => {
  it('resolves every stop to the clip as base64', async () => {
    microphone.audio = 'speech';
    const recording = await startVoiceRecording();
    expect(await Promise.all([recording.stop(), recording.stop()])).toEqual([
      btoa('speech'),
      btoa('speech'),
    ]);
  });

  it('releases the microphone and deletes the file on stop', async () => {
    const recording = await startVoiceRecording();
    expect(microphone.openRecorders.size).toBe(1);
    await recording.stop();
    expectResourcesReleased();
  });

  it.each([
    ['android', expect.objectContaining({ AudioSamplingRate: 16_000, AudioChannels: 1 })],
    ['ios', undefined],
  ])('passes the audio options that %s supports', async (platform, expectedOptions) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await (await startVoiceRecording()).stop();
    expect(Sound.startRecorder).toHaveBeenLastCalledWith(
      expect.stringMatching(/\.m4a$/),
      expectedOptions,
    );
  });

  it('cleans up after a failed start and reports its error', async () => {
    microphone.startError = new Error('start failed');
    microphone.stopError = new Error('stop called in an invalid state');
    await expect(startVoiceRecording()).rejects.toThrow('start failed');
    expectResourcesReleased();
  });

  it('cleans up after a failed stop', async () => {
    microphone.stopError = new Error('stop failed');
    await expect((await startVoiceRecording()).stop()).rejects.toThrow('stop failed');
    expectResourcesReleased();
  });

  it('cleans up after a failed read', async () => {
    readFile.mockRejectedValueOnce(new Error('EIO'));
    await expect((await startVoiceRecording()).stop()).rejects.toThrow('EIO');
    expectResourcesReleased();
  });

  it('records again after a failed stop', async () => {
    microphone.stopError = new Error('stop failed');
    await expect((await startVoiceRecording()).stop()).rejects.toThrow();
    microphone.stopError = null;
    microphone.audio = 'retry';
    expect(await (await startVoiceRecording()).stop()).toBe(btoa('retry'));
  });

  it('waits for a pending stop before it starts', async () => {
    microphone.audio = 'first';
    const firstClip = (await startVoiceRecording()).stop();
    microphone.audio = 'second';
    const secondClip = (await startVoiceRecording()).stop();
    expect(await Promise.all([firstClip, secondClip])).toEqual([btoa('first'), btoa('second')]);
    expectResourcesReleased();
  });

  it('keeps recording when an earlier recording is stopped again', async () => {
    const first = await startVoiceRecording();
    await first.stop();
    const second = await startVoiceRecording();
    await first.stop();
    expect(microphone.openRecorders.size).toBe(1);
    await second.stop();
  });

  it('rejects a start during a recording', async () => {
    const recording = await startVoiceRecording();
    await expect(startVoiceRecording()).rejects.toThrow('already in progress');
    await recording.stop();
    expectResourcesReleased();
  });
});
