// Everything that needs the CSV or the calendar library. Reach it only through `lazyFiles`.
export { diaryCsv } from '@driver-health/core/export/diaryCsv';
export { ImportRoster } from './ImportRoster';
export { ImportWeights } from './ImportWeights';
