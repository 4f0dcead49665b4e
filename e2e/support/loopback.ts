import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { createServer as createSecureServer } from 'node:https';

/** A server on a free port, which speaks HTTPS if it is given a certificate. */
export async function listen(certificate?) {
  const server = certificate ? createSecureServer(certificate) : createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    server,
    url: `${certificate ? 'https' : 'http'}://127.0.0.1:${server.address().port}`,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** A school's reverse proxy: it ends HTTPS, and says whom it forwards for. */
export async function startHttpsProxy(certificate, target) {
  const proxy = await listen(certificate);
  proxy.server.on('request', (request, response) => {
    const headers = {
      ...request.headers,
      'x-forwarded-for': request.socket.remoteAddress,
      'x-forwarded-proto': 'https',
    };
    const outgoing = forward(target + request.url, { method: request.method, headers });
    request
      .pipe(outgoing)
      .on('response', (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)))
      .on('error', () => response.writeHead(502).end());
  });
  return proxy;
}
