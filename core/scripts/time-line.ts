import { readLine } from '../src/foods/finder';

// Nothing is read before the first line, so its time includes all that is set up on first use.
const LINES = {
  'first, dictated':
    'two slices of wholemeal toast with butter a large mug of tea with milk and 2 sugars ham and tomato sandwich ' +
    'cheese and onion crisps half a litre of milk fish and chips a can of coke and a small banana',
  typed:
    '3 rashers, 2 sausages, fried egg, beans, chicken tikka masala, pilau rice, garlic naan, 2 pints of lager, ' +
    '150g greek yoghurt, a handful of almonds, apple crumble and custard, flat white, 1/2 avocado, tea',
  misspelt:
    'chiken sandwhich, tomatoe soop, bannana, yougurt, brocolli, cappucino, choclate biscut, sausauges, lasange, ' +
    'chickenlettucehummus, stawberries, orange juce, mushroms, potatos, cucmber, omlette, porrige',
  junk: 'chikcenz sandwhichs tomatoies potatoies xqzjkwvbnm '.repeat(4),
};

const pantry = { own: [], recent: [] };
const times = Object.entries(LINES).map(([name, line]) => {
  const start = performance.now();
  readLine(line.slice(0, 200), pantry);
  return `${name} ${(performance.now() - start).toFixed(1)} ms`;
});
console.log(times.join('; '));
