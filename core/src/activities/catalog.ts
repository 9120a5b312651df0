import { bestMatches } from '../foods/matching/bestMatches';
import { NameIndex } from '../foods/matching/nameIndex';
import { splitDuration } from './duration';

export interface ActivityKind {
  name: string;
  met: number;
  /** The activity's code in the 2011 Compendium of Physical Activities, which gives the MET value. */
  code: string;
}

type Row = [code: string, met: number, name: string, synonyms?: string];

const ROWS: readonly Row[] = [
  [
    '01011',
    6.8,
    'Cycling',
    'bike, bicycle, cycle, cycled, biking, bike ride, cycle to work, commute, Radfahren, Fahrrad',
  ],
  ['01010', 4, 'Cycling, easy', 'easy bike ride, e-bike'],
  ['01030', 8, 'Cycling, fast', 'road bike, racing bike'],
  ['01009', 8.5, 'Mountain biking', 'MTB, mountain bike'],
  ['02010', 7, 'Exercise bike', 'stationary bike, spinning, spin class, indoor cycling, turbo trainer'],
  ['17190', 3.5, 'Walking', 'walk, walked, steps, on foot, treadmill, Spaziergang'],
  ['17152', 2.8, 'Walking, slow', 'stroll, slow walk'],
  ['17200', 4.3, 'Walking, brisk', 'power walk, fast walk, brisk walk'],
  ['17250', 3.5, 'Walk during a break', 'break walk, layover walk, lunch walk'],
  ['17270', 4, 'Walking to work', 'walk to work, commute, walk to the depot'],
  ['17165', 3, 'Walking the dog', 'dog walk'],
  ['17302', 4.8, 'Nordic walking', 'walking poles'],
  ['17080', 6, 'Hiking', 'hike, hill walking, trekking, rambling, Wandern'],
  ['17133', 4, 'Stairs, slow', 'climbing stairs, steps'],
  ['17134', 8.8, 'Stairs, fast', 'running upstairs, stair climber'],
  ['12010', 6, 'Jog and walk', 'couch to 5k, run and walk'],
  ['12020', 7, 'Jogging', 'jog, run, ran, easy run, treadmill, Joggen'],
  ['12050', 9.8, 'Running, about 10 km/h', 'run, parkrun, 5k, 10k, treadmill, Laufen'],
  ['02101', 2.3, 'Stretching', 'stretch, mobility, warm-up'],
  ['02030', 3.5, 'Back exercises', 'physio, physiotherapy, home exercises'],
  ['02024', 2.8, 'Bodyweight exercises, light', 'sit-ups, crunches, abs, plank, core'],
  ['02022', 3.8, 'Bodyweight exercises', 'push-ups, press-ups, squats, lunges, calisthenics, home workout'],
  ['02020', 8, 'Bodyweight exercises, hard', 'HIIT, burpees, pull-ups, boot camp, jumping jacks'],
  [
    '02054',
    3.5,
    'Weight training',
    'weights, lifting, strength training, resistance training, dumbbells, gym',
  ],
  ['02050', 6, 'Weight training, hard', 'weightlifting, powerlifting, bodybuilding, heavy weights'],
  ['02035', 4.3, 'Circuit training', 'circuits, CrossFit'],
  ['02060', 5.5, 'Gym, general', 'workout, fitness, exercise class, cardio'],
  ['02048', 5, 'Cross trainer', 'elliptical'],
  ['02071', 4.8, 'Rowing machine', 'rower, row, erg'],
  ['02150', 2.5, 'Yoga'],
  ['02105', 3, 'Pilates'],
  ['02120', 5.3, 'Water aerobics', 'aqua fit, aquarobics'],
  ['18310', 6, 'Swimming, leisurely', 'swim, swam, pool, Schwimmen'],
  ['18240', 5.8, 'Swimming laps', 'swim, lengths, front crawl, freestyle'],
  ['15610', 7, 'Football (soccer)', 'five-a-side, footy, kickabout, Fußball'],
  ['15055', 6.5, 'Basketball'],
  ['15710', 4, 'Volleyball'],
  ['15330', 8, 'Handball'],
  ['15675', 7.3, 'Tennis'],
  ['15660', 4, 'Table tennis', 'ping pong'],
  ['15030', 5.5, 'Badminton'],
  ['15092', 3.8, 'Bowling', 'ten-pin, skittles'],
  ['15255', 4.8, 'Golf'],
  ['15430', 10.3, 'Martial arts', 'judo, karate, kickboxing, taekwondo, jiu-jitsu, Muay Thai, MMA'],
  ['03031', 7.8, 'Dancing', 'dance, disco'],
  ['15591', 7.5, 'Inline skating', 'rollerblading, roller skating'],
  ['19160', 5.3, 'Skiing, downhill', 'ski, snowboarding'],
  ['08245', 3.8, 'Gardening', 'garden, weeding, allotment, yard work'],
  ['08095', 5.5, 'Mowing the lawn', 'mow, cutting the grass'],
  ['05030', 3.3, 'Housework', 'cleaning, hoovering, vacuuming, mopping, chores'],
  ['05175', 3.5, 'Playing with children', 'kids, grandchildren, playground'],
  ['08195', 5.3, 'Shovelling snow', 'snow shoveling, clearing snow'],
];

export const ACTIVITY_KINDS: readonly ActivityKind[] = ROWS.map(([code, met, name]) => ({ name, met, code }));

const SYNONYMS_BY_CODE = new Map(ROWS.map(([code, , , synonyms]) => [code, synonyms?.split(', ') ?? []]));

let index: NameIndex<ActivityKind> | undefined;

/** The activities that a query names, best first. An empty query gives them all. */
export function findActivityKinds(query: string): ActivityKind[] {
  if (query.trim() === '') return [...ACTIVITY_KINDS];
  index ??= new NameIndex(ACTIVITY_KINDS, ({ name, code }) => ({
    name,
    synonyms: SYNONYMS_BY_CODE.get(code) ?? [],
  }));
  return bestMatches(index, query).map(({ item }) => item);
}

/** Reads "walk 45 min": the words apart from the duration, the activities that they name, and the minutes. */
export function readWorkout(text: string): ReturnType<typeof splitDuration> & { kinds: ActivityKind[] } {
  const { name, minutes } = splitDuration(text);
  return { name, minutes, kinds: findActivityKinds(name) };
}
