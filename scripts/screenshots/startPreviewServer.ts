import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

interface PreviewServer {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

/** Starts `npm run dev` on a free port, without file watching. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['dev/start.mjs', '--port', String(port)], {
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => String(chunk).includes('Waiting on') && resolve(undefined));
    child.on('exit', (code) => reject(new Error(`The preview server exited with code ${code}`)));
  });
  return { url: `http://localhost:${port}`, stop: () => child.kill() };
}
