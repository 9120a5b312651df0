import { runExpo } from './lib/expo';

runExpo(process.argv.slice(2));
