// Bundles the app for both phones, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './lib/expo';

const outDir = mkdtempSync(join(tmpdir(), 'driver-health-native-'));
process.on('exit', () => rmSync(outDir, { recursive: true, force: true }));

// The bytecode compiler is not built for Arm Linux.
const bytecode = process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', outDir, ...bytecode], {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://health.example.org',
});
