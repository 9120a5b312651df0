export interface Drawing {
  /** What the picture shows, for those who cannot see it. */
  label: string;
  svg: string;
}

export const DRAWING_ASPECT = 4 / 3;

// The figure is drawn in currentColor, so it takes the accent. The grey shows on light and dark pages alike.
const GREY = '#848EA1';

const line = (path: string, width: number, extra = ''): string =>
  `<path d="${path}" stroke-width="${width}"${extra}/>`;
const limb = (path: string): string => line(path, 10);
const leg = (path: string): string => line(path, 12);
const trunk = (path: string): string => line(path, 21);
const farSide = (...parts: string[]): string => `<g opacity="0.45">${parts.join('')}</g>`;
const head = (x: number, y: number, radius = 11): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="currentColor" stroke="none"/>`;
const chest = (path: string): string => line(path, 10, ' fill="currentColor"');
const scenery = (path: string, width: number): string => line(path, width, ` stroke="${GREY}" opacity="0.4"`);
const arrow = (path: string): string => line(path, 3, ` stroke="${GREY}"`);

const FLOOR = scenery('M36 168H204', 3);
const SEAT_FROM_SIDE = scenery('M74 52L82 124H128M104 124V162M90 162H118', 9);
const SEAT_FROM_FRONT = `<rect x="72" y="58" width="96" height="110" rx="20" fill="${GREY}" stroke="none" opacity="0.22"/>`;
const WALL = scenery('M178 14V163', 7);

function drawing(label: string, ...parts: string[]): Drawing {
  const frame = 'xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 180" color="#357937"';
  const pen = 'fill="none" stroke="currentColor" stroke-linecap="round" stroke-linejoin="round"';
  return { label, svg: `<svg ${frame}><g ${pen}>${parts.join('')}</g></svg>` };
}

const SHIPPED = {
  '/images/shoulder-rolls.svg': drawing(
    'A seated person rolls both shoulders in circles',
    SEAT_FROM_FRONT,
    head(120, 44, 17),
    chest('M100 75H140L136 156H104Z'),
    line('M81 150L82 112L86 84Q88 76 100 76H140Q152 76 154 84L158 112L159 150', 13),
    arrow('M62 100A21 21 0 0 1 68 58M60 51L69 58L61 65'),
    arrow('M178 100A21 21 0 0 0 172 58M180 51L171 58L179 65'),
  ),
  '/images/heel-lifts.svg': drawing(
    'A seated person lifts the heels off the floor',
    FLOOR,
    SEAT_FROM_SIDE,
    head(97, 36),
    trunk('M96 62L99 107'),
    leg('M99 111L146 104L145 146L157 160'),
    limb('M98 61L116 86L138 92'),
    arrow('M176 156V128M169 135L176 127L183 135'),
  ),
  '/images/seated-march.svg': drawing(
    'A seated person lifts one knee',
    FLOOR,
    SEAT_FROM_SIDE,
    farSide(leg('M101 112L143 114L141 160H154')),
    head(97, 36),
    trunk('M96 62L99 107'),
    leg('M99 111L141 88L157 127L170 124'),
    limb('M98 60L119 75L137 60'),
    arrow('M174 100V70M167 77L174 69L181 77'),
  ),
  '/images/brisk-walk.svg': drawing(
    'A person walks with long steps and swinging arms',
    FLOOR,
    farSide(leg('M118 98L107 130L85 153L95 161'), limb('M125 52L141 76L162 66')),
    head(129, 26),
    trunk('M125 52L119 94'),
    leg('M120 98L141 125L150 160L162 156'),
    limb('M122 50L98 66L95 90'),
    arrow('M52 62H76M42 78H72M54 94H76'),
  ),
  '/images/half-squats.svg': drawing(
    'A person bends the knees and reaches forward, as if to sit down',
    FLOOR,
    head(129, 44),
    trunk('M118 68L94 108'),
    leg('M94 112L130 124L115 160H130'),
    limb('M120 68L172 70'),
    arrow('M62 82V128M55 89L62 81L69 89M55 121L62 129L69 121'),
  ),
  '/images/wall-push-ups.svg': drawing(
    'A person leans towards a wall on bent arms, with a straight body',
    FLOOR,
    WALL,
    head(147, 35),
    trunk('M135 59L115 98'),
    leg('M114 100L84 160H98'),
    limb('M137 60L152 80L169 62V54'),
    arrow('M62 58H102M69 51L61 58L69 65M95 51L103 58L95 65'),
  ),
  '/images/neck-stretch.svg': drawing(
    'A person tilts one ear towards the shoulder',
    SEAT_FROM_FRONT,
    head(134, 52, 17),
    chest('M100 82L140 80L136 156H104Z'),
    line('M81 156L82 118L86 92Q88 84 100 83L140 81Q152 81 154 89L158 116L159 152', 13),
    arrow('M116 24Q156 14 167 48M158 43L167 50L172 39'),
    arrow('M58 88V116M51 109L58 117L65 109'),
  ),
  '/images/side-reach.svg': drawing(
    'A standing person reaches one arm over the head and leans to the side',
    FLOOR,
    head(137, 44),
    line('M124 69Q115 84 115 102', 24),
    leg('M109 104L98 160M121 104L132 160'),
    limb('M116 64Q110 24 148 15'),
    limb('M131 72L152 90L131 102'),
    arrow('M164 20Q184 30 187 54M179 48L187 56L193 46'),
  ),
  '/images/thigh-stretch.svg': drawing(
    'A person stands on one leg by a wall and holds the other ankle behind',
    FLOOR,
    WALL,
    farSide(leg('M125 98L127 160H140'), limb('M127 52L148 64L169 56')),
    head(127, 25),
    trunk('M125 51L123 94'),
    leg('M123 98L114 132L92 104L84 107'),
    limb('M121 50L103 72L93 99'),
    arrow('M92 140Q72 136 66 118M62 127L65 116L75 121'),
  ),
};

export type DrawingPath = keyof typeof SHIPPED;

/** The exercise pictures, by their path on the server. The app draws them from here, so they work offline. */
export const DRAWINGS: Readonly<Record<string, Drawing>> = SHIPPED;

/** These are all the images that the server has, so any other address shows nothing and fetches nothing. */
export function drawingAt(path: string | null): Drawing | undefined {
  return path?.startsWith('/images/') ? DRAWINGS[path] : undefined;
}
