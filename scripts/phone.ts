// Serves the API and Expo's dev server to a phone on the same network.
import { spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './lib/expo';
import { DIST } from './lib/paths';

// Wi-Fi networks mostly use the first range; VPNs and containers mostly the others.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  return PRIVATE_RANGES.flatMap((range) => addresses.filter(({ address }) => range.test(address)))[0]
    ?.address;
}

const address = process.env.LAN_ADDRESS ?? findLanAddress();
if (!address) {
  console.error("This computer is on no local network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  process.exit(1);
}

const apiUrl = `http://${address}:${process.env.PORT ?? 3000}`;
console.log(`The phone will use ${apiUrl}. If it cannot reach that address, set LAN_ADDRESS.`);

const cli = join(DIST, 'cli.js');
const joinCode = spawnSync(process.execPath, [cli, 'join-code', '--url', apiUrl], {
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'inherit'],
});
if (joinCode.status !== 0) process.exit(1);
process.stdout.write(joinCode.stdout);

const server = spawn(process.execPath, [cli, 'serve'], {
  env: { ...process.env, HOST: address },
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => server.kill());

runExpo(['start', '--go', '--lan', ...process.argv.slice(2)], {
  LAN_ADDRESS: address,
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_PUBLIC_JOIN_CODE: joinCode.stdout.trim().split('\n').at(-1),
  // Expo Go needs the dev server in its ordinary mode, which also shows the QR code.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE,
  EXPO_UNSTABLE_HEADLESS: process.env.EXPO_UNSTABLE_HEADLESS,
});
process.exit();
