import { CONTACT_SECTION, TO_REPLACE } from '../categories';
import type { StarterText } from './text';

function welfareDraft(category: string, title: string, prompt: string): StarterText {
  return { category, title, body: `*${TO_REPLACE}: ${prompt}*\n\n${CONTACT_SECTION}` };
}

export const STARTER_WELFARE: readonly StarterText[] = [
  welfareDraft(
    'Health',
    'Occupational health service',
    'say what the service offers, how to get an appointment, and what the employer is told.',
  ),
  welfareDraft(
    'Health',
    'Sport and fitness offers',
    'list the courses, clubs or discounts that drivers can use, with times that suit shift work.',
  ),
  welfareDraft(
    'Advice and support',
    'Support after an incident',
    'say who helps after an accident or an assault, and how to reach them at any hour.',
  ),
  welfareDraft(
    'Advice and support',
    'Personal counselling',
    'say where drivers get advice on money, addiction or family worries, and whether it is confidential.',
  ),
  welfareDraft(
    'Family',
    'Childcare and caring for relatives',
    'describe the help on offer, and how to ask for a roster that fits.',
  ),
];

export const STARTER_NEWSLETTERS: readonly StarterText[] = [
  {
    title: 'Welcome to your health diary',
    category: '',
    body: `This app is a diary for meals, activity, weight, shifts and sleep, made for people who drive for a living.

## Your diary is yours

The health team writes the tips and news that you read here. It cannot open your diary in the app, and does not learn what you have read.

## Where to start

- Log what you eat for three days, then look at **Progress**.
- Try a one-minute exercise from **Coach** in your next break.
- See what help is on offer under **Company**.

## From the health team

*${TO_REPLACE} with your own news and a way to reach you.*`,
  },
];
