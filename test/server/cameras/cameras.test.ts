import { fastify } from 'fastify';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../../core/time/durations';
import { fetchFrame } from '../../../server/cameras/fetchFrame';
import { LAUNCH_ID, signUpSubscriber } from '../../support/subscribers';
import { startTestServer } from '../../support/testServer';

describe('GET /launches/:id/camera', async () => {
  const server = await startTestServer();
  const { client } = await signUpSubscriber(server);
  const getFrame = (launchId = LAUNCH_ID) => client.get(`/launches/${launchId}/camera`);
  afterAll(() => server.close());
  beforeEach(() => {
    server.camera.setOutage(false);
    server.clock.advanceTime(MINUTE_MS);
  });

  test("serves the camera's image", async () => {
    expect(await getFrame()).toMatchObject({
      status: 200,
      headers: { 'content-type': 'image/png' },
    });
  });

  test('asks the camera once for simultaneous and repeated requests', async () => {
    const initialCount = server.camera.getRequestCount();
    await Promise.all([getFrame(), getFrame()]);
    await getFrame();
    expect(server.camera.getRequestCount() - initialCount).toBe(1);
  });

  test('reports a launch without a camera', async () => {
    expect(await getFrame('md-truxtun-park')).toMatchObject({
      status: 404,
      data: { code: 'camera_not_found' },
    });
  });

  test('reports a camera that answers with text as offline', async () => {
    server.camera.setOutage(true);
    expect(await getFrame()).toMatchObject({ status: 502, data: { code: 'camera_offline' } });
  });
});

describe('fetchFrame', () => {
  const IMAGE = Buffer.from('image');

  async function fetchFrom(sendReply) {
    const app = fastify({ forceCloseConnections: true });
    app.get('/camera', (_request, reply) => sendReply(reply));
    app.get('/image', (_request, reply) => reply.type('image/jpeg').send(IMAGE));
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    onTestFinished(() => app.close());
    return fetchFrame(`${url}/camera`, Date.now());
  }

  test('follows a redirect on the same host', async () => {
    expect(await fetchFrom((reply) => reply.redirect('/image'))).toEqual({
      contentType: 'image/jpeg',
      body: IMAGE,
    });
  });

  test.each([
    [
      'a redirect to another host name',
      /leaves the camera host/,
      (reply) => reply.redirect(`http://localhost:${reply.request.port}/image`),
    ],
    ['an SVG', /not an image/, (reply) => reply.type('image/svg+xml').send('<svg/>')],
    [
      'an image over 3 MB',
      /maxContentLength/,
      (reply) => reply.type('image/jpeg').send(Buffer.alloc(3_000_001)),
    ],
    [
      'an image from last week',
      /24 hours old/,
      (reply) =>
        reply
          .type('image/jpeg')
          .header('last-modified', new Date(Date.now() - 7 * DAY_MS).toUTCString())
          .send(IMAGE),
    ],
  ])('rejects %s', async (_description, expectedError, sendReply) => {
    await expect(fetchFrom(sendReply)).rejects.toThrow(expectedError);
  });
});
