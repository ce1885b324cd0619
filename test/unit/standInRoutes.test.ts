import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import * as bunny from 'mediabunny';
import sharp from 'sharp';
import { answerErrors } from '../../dev/standIns/httpErrors';
import { createMediaFolder } from '../../dev/standIns/mediaFolder';
import { mediaRoutes } from '../../dev/standIns/mediaRoutes';
import { smsRoutes } from '../../dev/standIns/smsRoutes';

const DEED = Buffer.from('%PDF-1.7\nA sale deed');
const USERS = { 'asha-token': 'asha', 'ravi-token': 'ravi' };
let dir, server, origin, folder;
let time = 1_000_000;

beforeAll(async () => {
  dir = mkdtempSync(join(tmpdir(), 'pakka-media-'));
  const app = express();
  server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
  folder = createMediaFolder(join(dir, '.media'), { origin, now: () => time });
  const identify = async token => USERS[token] ?? Promise.reject(new Error('Bad token'));
  app.use('/stand-ins/media', mediaRoutes(folder, identify));
  app.use('/stand-ins/sms', smsRoutes()).use(answerErrors);
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
  rmSync(dir, { recursive: true });
});

const get = (route, headers) => fetch(`${origin}/stand-ins/${route}`, { headers });
const send = (method, route, { user = 'asha', type = 'image/jpeg', body } = {}) =>
  fetch(`${origin}/stand-ins/${route}`, {
    method,
    headers: { Authorization: `Bearer ${user}-token`, 'Content-Type': type },
    body,
  });
const postJson = (route, data) =>
  send('POST', route, { type: 'application/json', body: JSON.stringify(data) });
const upload = async (body, visibility = 'public') =>
  (await (await send('POST', `media?visibility=${visibility}`, { body })).json()).path;

async function video(format, seconds) {
  const output = new bunny.Output({ format, target: new bunny.BufferTarget() });
  const track = new bunny.EncodedVideoPacketSource('vp8');
  output.addVideoTrack(track, { frameRate: 1 });
  await output.start();
  const decoderConfig = { codec: 'vp8', codedWidth: 16, codedHeight: 16 };
  for (let second = 0; second < seconds; second++) {
    await track.add(new bunny.EncodedPacket(new Uint8Array(16), 'key', second, 1), {
      decoderConfig,
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

describe('the media store', () => {
  test('describes a file from its bytes and its token, whatever type was claimed', async () => {
    expect(await folder.inspect(await upload(DEED, 'private'))).toEqual({
      uploaderId: 'asha',
      visibility: 'private',
      contentType: 'application/pdf',
      bytes: DEED.length,
      durationSec: null,
      sha256: createHash('sha256').update(DEED).digest('hex'),
    });
  });

  test.each(['jpeg', 'png', 'webp'])('recognises a %s', async format => {
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    const path = await upload(await picture.toFormat(format).toBuffer());
    expect((await folder.inspect(path)).contentType).toBe(`image/${format}`);
  });

  test.each([
    ['video/mp4', new bunny.Mp4OutputFormat()],
    ['video/quicktime', new bunny.MovOutputFormat()],
    ['video/webm', new bunny.WebMOutputFormat()],
  ])('measures a %s, and does not take a broken one for a video', async (contentType, format) => {
    const bytes = await video(format, 7);
    expect(await folder.inspect(await upload(bytes))).toMatchObject({
      contentType,
      durationSec: 7,
    });
    expect(await folder.inspect(await upload(bytes.subarray(0, 60)))).toMatchObject({
      contentType: 'application/octet-stream',
      durationSec: null,
    });
  });

  test.each([
    ['a bad token', 'media?visibility=public', { user: 'nobody', body: DEED }, 401],
    ['no visibility', 'media', { body: DEED }, 400],
    ['an unknown visibility', 'media?visibility=phone', { body: DEED }, 400],
    ['no bytes', 'media?visibility=public', {}, 400],
    ['no description', 'media/on-phone', {}, 400],
  ])('refuses an upload with %s', async (_, route, request, status) => {
    expect((await send('POST', route, request)).status).toBe(status);
  });

  test('serves a public file to anyone, in ranges, cached for good', async () => {
    const response = await get(`media/${await upload(DEED)}`, { Range: 'bytes=1-3' });
    expect([response.status, await response.text()]).toEqual([206, 'PDF']);
    expect(response.headers.get('Content-Type')).toBe('application/pdf');
    expect(response.headers.get('Cache-Control')).toContain('immutable');
  });

  test('never serves an upload as a page', async () => {
    const response = await get(`media/${await upload('<svg><text>Flat</text></svg>')}`);
    expect(response.headers.get('Content-Type')).toBe('application/octet-stream');
  });

  test('opens a private file only through its own unexpired link', async () => {
    const [path, other] = [await upload(DEED, 'private'), await upload(DEED, 'private')];
    const link = await folder.link(path, 60_000);
    const opened = await fetch(link);
    expect(await opened.text()).toBe(DEED.toString());
    expect(opened.headers.get('Cache-Control')).toBe('no-store');

    expect((await get(`media/${path}`)).status).toBe(403);
    expect((await fetch(link.replace(path, other))).status).toBe(403);
    expect((await fetch(link.replace('expires=', 'expires=9'))).status).toBe(403);
    time += 60_000;
    expect((await fetch(link)).status).toBe(403);
  });

  test('lets only the uploader remove a file, as often as they like', async () => {
    const route = `media/${await upload(DEED)}`;
    expect((await send('DELETE', route, { user: 'ravi' })).status).toBe(403);
    expect((await get(route)).status).toBe(200);
    expect((await send('DELETE', route)).status).toBe(204);
    expect((await send('DELETE', route)).status).toBe(204);
    expect((await get(route)).status).toBe(404);
  });

  test('leaves a sealed file for the server to remove', async () => {
    const path = await upload(DEED);
    await Promise.all([folder.seal(path), folder.seal(path)]);
    expect((await send('DELETE', `media/${path}`)).status).toBe(403);
    await folder.remove(path);
    expect(await folder.inspect(path)).toBeNull();
  });

  test('touches nothing for a path that it did not make', async () => {
    const kept = await upload(DEED);
    writeFileSync(join(dir, 'beside'), '');
    for (const path of ['../beside', 'public', '', `${kept}/..`]) {
      expect(await folder.inspect(path)).toBeNull();
      await folder.remove(path);
    }
    expect(existsSync(join(dir, 'beside'))).toBe(true);
    expect(await folder.inspect(kept)).not.toBeNull();
  });

  test('records a file that stays on a phone, and links to it there', async () => {
    const file = {
      visibility: 'private',
      contentType: 'image/jpeg',
      bytes: 9,
      durationSec: null,
      sha256: 'ab',
    };
    const uri = 'file:///media/deed.jpg';
    const { path } = await (
      await postJson('media/on-phone', { ...file, uri, uploaderId: 'ravi' })
    ).json();
    expect(path).toMatch(/^phone\//);
    expect(await folder.inspect(path)).toEqual({ ...file, uploaderId: 'asha' });
    expect(await folder.link(path, 1)).toBe(uri);
  });
});

test('the inbox lists messages newest first, for everyone or for one number', async () => {
  await postJson('sms', { phone: '+919000000001', text: 'first' });
  await postJson('sms', { phone: '+919000000002', text: 'second' });
  await postJson('sms', { phone: '+919000000001', text: 'third' });
  expect((await postJson('sms', { text: 'to nobody' })).status).toBe(400);

  const texts = async route => (await (await get(route)).json()).map(sms => sms.text);
  expect(await texts('sms')).toEqual(['third', 'second', 'first']);
  expect(await texts('sms?phone=%2B919000000001')).toEqual(['third', 'first']);
  expect(await texts('sms?phone=+919000000002')).toEqual(['second']);
});
