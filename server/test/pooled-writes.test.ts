import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { poolWrites } from '../src/http/pooled-writes';

async function connected() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const reader = connect(server.address().port, '127.0.0.1');
  const [[writer]] = await Promise.all([once(server, 'connection'), once(reader, 'connect')]);
  server.close();
  onTestFinished(() => [reader, writer].forEach((socket) => socket.destroy()));
  poolWrites(writer);
  return { reader, writer };
}

it('delivers every byte in order, also past what the kernel will hold for a slow reader', async () => {
  const { reader, writer } = await connected();
  const pieces = [10, 16_000_000, 3, 500_000, 40].map((size, index) => Buffer.alloc(size, `piece ${index};`));
  for (const piece of pieces) {
    writer.write(piece);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  writer.end('and text');
  expect((await buffer(reader)).equals(Buffer.concat([...pieces, Buffer.from('and text')]))).toBe(true);
});

it('keeps the descriptor open until a write that is under way has ended', async () => {
  const { reader, writer } = await connected();
  writer.write(Buffer.from('last mark'));
  writer.destroy();
  expect(writer._handle).not.toBeNull();
  const [received] = await Promise.all([buffer(reader), once(writer, 'close')]);
  expect(String(received)).toBe('last mark');
});

it('reports a reader that has gone', async () => {
  const { reader, writer } = await connected();
  const failed = once(writer, 'error');
  reader.resetAndDestroy();
  writer.write(Buffer.from('mark'));
  expect((await failed)[0].code).toMatch(/ECONNRESET|EPIPE/);
});
