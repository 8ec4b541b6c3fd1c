import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import type { FastifyReply } from 'fastify';

import type { Fault, Provider } from './providers';

const ERROR_PAGE = '<!DOCTYPE html><html><body><h1>Service Unavailable</h1></body></html>';
const PADDING_CHUNK = ' '.repeat(64 * 1024);

async function* generateEndlessBody(): AsyncGenerator<string> {
  for (;;) yield await setImmediate(PADDING_CHUNK);
}

/** Fastify destroys the connection when a response stream fails after its first chunk. */
async function* generateInterruptedBody(firstChunk: string): AsyncGenerator<string> {
  yield firstChunk;
  await setImmediate();
  throw new Error('Injected fault: disconnect');
}

/** Sets the status for `fault` on `reply`, and returns the body to send instead of `body`. */
export async function injectFault(
  reply: FastifyReply,
  { provider, fault, body }: { provider: Provider; fault: Fault; body: string },
): Promise<string | Readable> {
  const firstHalf = body.slice(0, body.length / 2);
  reply.code(200).removeHeader('content-range');

  switch (fault) {
    case 'down':
      reply.code(503).type('text/html');
      return ERROR_PAGE;
    case 'hang':
      await once(reply.raw, 'close');
      return '';
    case 'throttle':
      reply.code(provider === 'coops' ? 403 : 429).type('application/json');
      return JSON.stringify({ message: 'Rate limit exceeded' });
    case 'garbage':
      reply.type('text/html');
      return ERROR_PAGE;
    case 'truncate':
      return firstHalf;
    case 'disconnect':
      return Readable.from(generateInterruptedBody(firstHalf));
    case 'endless':
      return Readable.from(generateEndlessBody());
  }
}
