import type { StarterText } from './text';

export const STARTER_STRESS_UNITS: readonly StarterText[] = [
  {
    title: 'Know your early signs',
    category: 'Basics',
    durationSec: 120,
    body: `A tight timetable, heavy traffic and a full vehicle ask a lot at once. Stress is easier to deal with when you notice it early.

## What to look for

- **In your body:** a hard grip, raised shoulders, a set jaw or shallow breath.
- **In your thoughts:** going over the same scene, or expecting the worst.
- **In what you do:** short answers, hurrying, or skipping your break.

## Try this

Pick the one sign that you know best. Check for it at every terminus this week. When it is there, loosen your hands, drop your shoulders and take a few slow breaths.

If the signs stay with you for weeks, on days off too, talk to your doctor or the occupational health service.`,
  },
  {
    title: 'When you are running late',
    category: 'On duty',
    durationSec: 60,
    body: `A delay can feel like your fault even when roadworks, signals or crowds caused it.

## Sort it into two piles

- **Yours:** driving safely, telling control, and telling the passengers what you know.
- **Not yours:** the traffic, the weather and the minutes already lost.

Do what is in the first pile, once. The second pile needs nothing from you.

## Try this

Have a sentence ready for yourself, such as “Late and safe is still the job done.” At the next break, with the vehicle parked, take one minute to breathe before you do anything else.

If the same trip is late every day, report it. That is a matter for the timetable.`,
  },
  {
    title: 'After a difficult moment',
    category: 'On duty',
    durationSec: 180,
    body: `An argument or a near miss can leave your heart racing long after it is over.

## First

Make sure that you and your passengers are safe, and follow your company’s procedure. If you are shaken, tell control before you drive on.

## Once the vehicle is parked

1. Put both feet on the floor and feel the seat under you.
2. Name three things that you can see and two that you can hear.
3. Breathe out for a little longer than you breathe in.
4. Tell someone what happened.

## Later

After an assault or an accident, a breathing exercise is not enough. Ask your company or your doctor for support, above all if you sleep badly, keep reliving the scene or dread the route.`,
  },
  {
    title: 'Winding down after a shift',
    category: 'After work',
    durationSec: 300,
    body: `Hours of close attention do not end when you sign off. A routine that is the same after every duty can mark the end of work, at noon or at dawn.

## Build your own

1. **Close the shift.** Write down anything that you need to report or remember.
2. **Change.** Get out of your uniform, and wash or shower.
3. **Keep it light.** Have no large meal in the last hour or two before bed, and no alcohol.
4. **Go quiet.** Dim the room, silence the phone and tell the household when you will be up.

## Try this

Sit or lie comfortably at home and follow the guided breathing. When your mind goes back to work, notice it and return to the next breath.`,
  },
];
