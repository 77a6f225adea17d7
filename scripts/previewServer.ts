import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {cpSync} from 'node:fs';
import {createServer, type Server} from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import {EXPO_ENVIRONMENT} from './expoEnvironment';

const PREVIEW_ROOT = path.join(__dirname, '../dev');

/** The preview's hand tracking loads these files by URL, outside the bundle. */
function copyHandTrackingFiles(): void {
  cpSync(
    path.dirname(require.resolve('@mediapipe/hands')),
    path.join(PREVIEW_ROOT, 'public/build/hands'),
    {recursive: true},
  );
}

function runExpo(args: string[]): void {
  copyHandTrackingFiles();
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PREVIEW_ROOT,
    env: {...process.env, ...EXPO_ENVIRONMENT},
    stdio: 'inherit',
  });
}

/** Runs Metro with fast refresh until interrupted. */
export function serveDevelopmentPreview(port: number): void {
  console.log(`Eightbook preview: http://localhost:${port}`);
  runExpo(['start', '--localhost', '--port', String(port)]);
}

/** Builds the optimised preview into dev/dist and serves it on loopback. */
export async function serveReleasePreview(port: number): Promise<Server> {
  runExpo(['export', '--platform', 'web']);
  const server = createServer(
    sirv(path.join(PREVIEW_ROOT, 'dist'), {etag: true}),
  );
  await once(server.listen(port, 'localhost'), 'listening');
  return server;
}
