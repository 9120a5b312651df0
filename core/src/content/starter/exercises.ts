import type { ExerciseCategory } from '../categories';
import type { DrawingPath } from '../drawings';
import type { StarterText } from './text';

interface Exercise {
  title: string;
  category: ExerciseCategory;
  imageUrl: DrawingPath;
  durationSec: number;
  purpose: string;
  steps: string[];
}

const EXERCISES: readonly Exercise[] = [
  {
    title: 'Shoulder rolls',
    category: 'seated',
    imageUrl: '/images/shoulder-rolls.svg',
    durationSec: 60,
    purpose: 'For shoulders that have held the same position for hours.',
    steps: [
      'Sit tall and let your arms hang.',
      'Lift your shoulders towards your ears, roll them back and let them sink.',
      'Keep the circles slow and wide. Change direction after half a minute.',
    ],
  },
  {
    title: 'Heel and toe lifts',
    category: 'seated',
    imageUrl: '/images/heel-lifts.svg',
    durationSec: 60,
    purpose: 'Gets your calves and ankles moving.',
    steps: [
      'Set both feet flat on the floor, well clear of the pedals.',
      'Lift your heels as high as they go, then lower them.',
      'Lift your toes, then lower them. Keep rocking between the two.',
    ],
  },
  {
    title: 'Seated march',
    category: 'seated',
    imageUrl: '/images/seated-march.svg',
    durationSec: 90,
    purpose: 'Works your hips and trunk when you cannot leave the cab.',
    steps: [
      'Slide the seat back, so that your legs are clear of the controls.',
      'Sit tall, with your elbows bent as if you were walking.',
      'Lift one knee, set the foot down softly, then lift the other.',
      'Set the seat back to your driving position when you finish.',
    ],
  },
  {
    title: 'Brisk walk',
    category: 'cab-break',
    imageUrl: '/images/brisk-walk.svg',
    durationSec: 300,
    purpose: 'Five minutes towards your week’s activity.',
    steps: [
      'Choose a pavement, platform or marked walkway, away from traffic and tracks.',
      'Walk easily for the first minute.',
      'Speed up and swing your arms. You should breathe faster and still be able to talk.',
      'Turn back when half of the time is gone.',
    ],
  },
  {
    title: 'Half squats',
    category: 'cab-break',
    imageUrl: '/images/half-squats.svg',
    durationSec: 60,
    purpose: 'Wakes up your thighs and buttocks.',
    steps: [
      'Stand on level ground, away from traffic and tracks, with your feet hip-width apart.',
      'Reach forward and push your hips back, as if to sit down.',
      'Go only as low as is comfortable, with your heels on the ground.',
      'Stand up slowly and repeat.',
    ],
  },
  {
    title: 'Wall push-ups',
    category: 'cab-break',
    imageUrl: '/images/wall-push-ups.svg',
    durationSec: 60,
    purpose: 'Strength for your chest and arms, without getting on the ground.',
    steps: [
      'Face a solid wall, away from traffic and tracks, a little more than an arm’s length from it.',
      'Put your hands on it at shoulder height.',
      'Bend your elbows and lean in, with your body in one straight line.',
      'Breathe out as you push back, and repeat.',
    ],
  },
  {
    title: 'Neck stretch',
    category: 'stretch',
    imageUrl: '/images/neck-stretch.svg',
    durationSec: 60,
    purpose: 'For the sides of your neck, after a long spell of watching road and mirrors.',
    steps: [
      'Sit or stand tall and look straight ahead.',
      'Tilt one ear towards its shoulder, and let the other shoulder sink. Do not pull on your head.',
      'Breathe calmly. Change sides after half a minute.',
    ],
  },
  {
    title: 'Side reach',
    category: 'stretch',
    imageUrl: '/images/side-reach.svg',
    durationSec: 60,
    purpose: 'Lengthens your flanks and back.',
    steps: [
      'Stand with your feet apart, away from traffic and tracks, and put one hand on your hip.',
      'Reach the other arm over your head and lean gently towards the hand on your hip.',
      'Keep your chest facing forward. Change sides after half a minute.',
    ],
  },
  {
    title: 'Thigh stretch',
    category: 'stretch',
    imageUrl: '/images/thigh-stretch.svg',
    durationSec: 60,
    purpose: 'Opens the front of your hips and thighs after sitting.',
    steps: [
      'Stand away from traffic and tracks, with one hand on a wall.',
      'Bend one knee and take hold of your ankle or trouser leg behind you.',
      'Keep your knees close together and stand tall. Change legs after half a minute.',
    ],
  },
];

export const STARTER_EXERCISES: readonly StarterText[] = EXERCISES.map(({ purpose, steps, ...exercise }) => ({
  ...exercise,
  body: [
    purpose,
    steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    '**The vehicle must be parked and secured.** Stop if anything hurts or you feel dizzy.',
  ].join('\n\n'),
}));
