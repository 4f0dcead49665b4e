// The demo from its sources: Angular's dev server on PORT, and behind it the service, on any port.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import './install.js';
import { NG, TSX } from './tools.js';

const HOST = '127.0.0.1';
const children = [];

async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, HOST), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return String(port);
}

function stopAll() {
  for (const child of children) child.kill();
}

function start(args, env, output = 'inherit') {
  const options = { env: { ...process.env, ...env }, stdio: ['ignore', output, 'inherit'] };
  const child = spawn(process.execPath, args, options);
  children.push(child);
  return child.on('exit', (code) => {
    if (code && !child.killed) process.exitCode = code;
    stopAll();
  });
}

const servicePort = await freePort();
const port = process.env.PORT || '8100';
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);

const serve = ['src/server/cli.ts', 'serve', '--demo'];
// The service names its own port each time it starts, which is not the one to visit.
start([TSX, 'watch', '--clear-screen=false', ...serve], { PORT: servicePort }, 'pipe')
  .stdout.setEncoding('utf8')
  .on('data', (text) => process.stdout.write(text.replace(`:${servicePort}`, `:${port}`)));
start([NG, 'serve', 'app', '--host', HOST, '--port', port], {
  SERVICE_URL: `http://${HOST}:${servicePort}`,
});
