import type { StarterText } from './text';

/** One is shown each day, in this order, so the topics take turns. */
export const STARTER_TIPS: readonly StarterText[] = [
  {
    category: 'Eating',
    title: 'Keep three meals, whatever the shift',
    body: 'Your meal times move with the roster, but their number need not. Aim for three meals in every 24 hours, and decide before the shift where each one fits.',
  },
  {
    category: 'Sleep',
    title: 'Make room for seven hours',
    body: 'Most adults need seven to eight hours of sleep. Count back from your next alarm, and treat that time as you would a sign-on time.',
  },
  {
    category: 'Moving',
    title: 'Walk the length of the vehicle',
    body: 'At the terminus, once the vehicle is parked and secured, get out of the seat. Even a walk to the far end and back breaks up the sitting.',
  },
  {
    category: 'Eating',
    title: 'Pack before you sleep',
    body: 'It is hard to choose well at four in the morning. Pack tomorrow’s food before you go to bed, so that the kiosk is a choice and not your only option.',
  },
  {
    category: 'Caffeine',
    title: 'Count back from your sleep',
    body: 'Have your last coffee, cola or energy drink at least six hours before your sleep. Earlier is better. On nights, that means early in the shift.',
  },
  {
    category: 'Eating',
    title: 'Go light after midnight',
    body: 'Between midnight and 06:00, eat little or nothing. If you are hungry, have something small, such as soup, yoghurt or a piece of fruit.',
  },
  {
    category: 'Sleep',
    title: 'Sleep a little before the first night',
    body: 'A short sleep in the afternoon or evening helps you into a run of nights. Set an alarm, and wait until you are fully awake before you drive.',
  },
  {
    category: 'Moving',
    title: 'Ten minutes count',
    body: 'The World Health Organization advises 150 to 300 minutes of moderate activity a week. Three brisk ten-minute walks on each of five days reach the lower mark.',
  },
  {
    category: 'Eating',
    title: 'Keep a snack in your bag',
    body: 'Nuts, an apple or wholegrain crispbread survive a day in the cab. With one of them at hand, a late break need not end at the sweet machine.',
  },
  {
    category: 'Sleep',
    title: 'Take the way home seriously',
    body: 'The drive home after a night or a long shift is a risky one. If you feel sleepy, stop somewhere safe and nap. Wait until you are fully awake before you drive on.',
  },
  {
    category: 'Eating',
    title: 'A small breakfast before day sleep',
    body: 'After a night shift, have a small breakfast before bed, so that hunger does not wake you. Porridge, yoghurt or a slice of toast is enough.',
  },
  {
    category: 'Caffeine',
    title: 'Give coffee half an hour',
    body: 'Caffeine takes about 30 minutes to act. Let the first cup work before you decide on a second. No amount of it replaces sleep.',
  },
  {
    category: 'Eating',
    title: 'Bring soup in a flask',
    body: 'A flask of vegetable soup is a warm, light meal that needs no canteen. With a slice of wholegrain bread it suits a late or night duty.',
  },
  {
    category: 'Moving',
    title: 'Use the gap in a split duty',
    body: 'A long gap between two parts of a duty has room for a walk. Take it first and sit down afterwards, as it is harder the other way round.',
  },
  {
    category: 'Sleep',
    title: 'Plan your nap',
    body: 'On nights, a planned nap of about 30 minutes in a break can make you more alert. You may feel groggy for up to an hour afterwards, sometimes longer, so wait until you are fully awake before you drive.',
  },
  {
    category: 'Eating',
    title: 'Leave a gap before bed',
    body: 'Avoid a large meal in the last hour or two before your main sleep. After a late duty, it helps to have had the main meal in your break.',
  },
  {
    category: 'Eating',
    title: 'Look at what you drink',
    body: 'Juice, cola and milky coffee count towards your day like any food. Log your drinks for a week, then see which of them could be water or tea.',
  },
  {
    category: 'Sleep',
    title: 'Turn round after the last night',
    body: 'After your last night shift, sleep only briefly, then go to bed early that evening. Wait until you are fully awake before you drive anywhere.',
  },
  {
    category: 'Moving',
    title: 'Put movement on the way to work',
    body: 'Walk or cycle part of the way to the depot, or get off a stop early. Activity that belongs to the journey needs no extra slot in the day.',
  },
  {
    category: 'Eating',
    title: 'Go easy on sweets at night',
    body: 'Sugary food is a poor fit for a night shift. Take a boiled egg, plain yoghurt, vegetable sticks or a handful of nuts instead.',
  },
  {
    category: 'Caffeine',
    title: 'The last coffee lingers',
    body: 'Five to six hours after a coffee, about half of its caffeine is still in you. Late in a night shift, switch to water or a drink without caffeine.',
  },
  {
    category: 'Eating',
    title: 'Cook once, eat three times',
    body: 'On a day off, cook a larger pot and freeze it in single portions. A run of early or late duties then comes with its meals ready.',
  },
  {
    category: 'Sleep',
    title: 'Write down your sleep',
    body: 'A sleep diary shows what memory blurs. Log your sleep and your shifts for two weeks, then open Rhythm under Progress to see how they fit together.',
  },
  {
    category: 'Eating',
    title: 'Keep the last meal mild',
    body: 'Heavy, fatty or spicy food can disturb your sleep. Save the curry or the fry-up for a time when bed is still hours away.',
  },
  {
    category: 'Moving',
    title: 'Book your days off first',
    body: 'When the roster comes out, pick two days for a swim, a ride or a long walk. Vigorous activity counts double: 75 minutes do the work of 150 moderate ones.',
  },
  {
    category: 'Eating',
    title: 'Add one vegetable',
    body: 'You need not change the whole lunch box. Add one thing that is easy to eat in a break: tomatoes, a carrot, cucumber or strips of pepper.',
  },
  {
    category: 'Sleep',
    title: 'Skip the nightcap',
    body: 'Alcohol is no help to sleep, by night or by day. Wind down another way after a shift, with a shower, some music or a few minutes of slow breathing.',
  },
  {
    category: 'Eating',
    title: 'Choose wholegrain',
    body: 'Wholegrain bread, oats and brown rice are good food for a shift. Start with the thing that you eat most often, such as the bread of your sandwich.',
  },
  {
    category: 'Sleep',
    title: 'Guard a short turnaround',
    body: 'With under 11 hours between two duties, travel and meals leave little time in bed. Lay out your clothes and food beforehand, and let other jobs wait.',
  },
  {
    category: 'Eating',
    title: 'Judge the week, not the day',
    body: 'One large meal or one missed break says little. Look at your seven-day average under Progress, and change one small thing at a time.',
  },
];
