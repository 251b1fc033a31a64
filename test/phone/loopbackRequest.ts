import assert from 'node:assert';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

/** The transport of the fake native HTTP clients. It follows no redirect. */
export async function sendLoopbackRequest(url, { method, headers, body }) {
  assert.equal(new URL(url).hostname, '127.0.0.1');
  const request = createRequest(url, { method, headers, agent: false }).end(body);
  const [response] = await once(request, 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await readBuffer(response),
  };
}
