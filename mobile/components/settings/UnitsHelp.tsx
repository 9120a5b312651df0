import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';

const UNITS = [
  {
    title: 'Energy: kcal',
    text: 'A kilocalorie is what people mean by “a calorie”. If a label gives only kilojoules (kJ), divide by 4.2: 840 kJ is about 200 kcal.',
  },
  {
    title: 'Food and drink: g',
    text: 'Food is counted in grams, and its energy per 100 g, as on the label. A portion is a named weight. For drinks, count 1 ml as 1 g. An ounce is about 28 g.',
  },
  {
    title: 'Weight and height: kg and cm',
    text: 'A stone is 6.35 kg and a pound 0.45 kg, so 12 st 8 lb is about 80 kg. A foot is 30.5 cm and an inch 2.54 cm, so 5 ft 11 in is about 180 cm.',
  },
  {
    title: 'Body mass index: BMI',
    text: 'Your weight in kg, divided twice by your height in metres. From 18.5 to 24.9 counts as normal, from 25 as overweight and from 30 as obese. It cannot tell muscle from fat.',
  },
  {
    title: 'Effort: MET',
    text: 'Sitting still is 1 MET. An activity uses MET × kg × hours in kcal: half an hour of cycling at 6.8 MET and 80 kg is 272 kcal.',
  },
  {
    title: 'Daily target and balance',
    text: 'The target estimates what you use in a day of everyday movement, without logged sport. A weight goal moves it up or down. What is left is the target, plus the activity you logged, minus what you ate.',
  },
  {
    title: 'Times',
    text: 'Times use the 24-hour clock: 04:30 is early morning and 16:30 is afternoon. An end before the start means the next day.',
  },
];

export function UnitsHelp(): ReactNode {
  return (
    // Taking the focus lets a keyboard scroll the page, which has no control in it.
    <Column role="article" tabIndex={0}>
      {UNITS.map(({ title, text }) => (
        <Card key={title}>
          <Txt variant="heading" role="heading" aria-level={2}>
            {title}
          </Txt>
          <Txt>{text}</Txt>
        </Card>
      ))}
    </Column>
  );
}
