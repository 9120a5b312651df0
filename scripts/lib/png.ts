import { Resvg } from '@resvg/resvg-js';

/** Renders SVG elements, drawn on a square of 100 by 100, at `size` pixels. */
export function squarePng(drawing: string, size: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${drawing}</svg>`;
  const options = { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } } as const;
  return new Resvg(svg, options).render().asPng();
}
