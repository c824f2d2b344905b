import { dropName, fillName } from './name';

test.each(['{name}', '$&', "$'", '$1', '<b>', 'ポチ🐕'])('the name %s stays as typed', (name) => {
  expect(fillName('I, {name}, rise!', name)).toBe(`I, ${name}, rise!`);
});

test.each([
  ['{name}, reporting for naps.', 'Reporting for naps.'],
  ['{name}: out of office.', 'Out of office.'],
  ['{name}. Seated. Iconic.', 'Seated. Iconic.'],
  ['Hello. {name}, at your service.', 'Hello. At your service.'],
  ['Who? {name}! Of course.', 'Who? Of course.'],
  ['Be brave, {name}. Stand tall.', 'Be brave. Stand tall.'],
  ['Lie low, {name}… someone looked.', 'Lie low… someone looked.'],
  ['Still standing, {name}? Wow.', 'Still standing? Wow.'],
  ['I, {name}, have risen!', 'I have risen!'],
  ['¡{name}, a escena!', '¡A escena!'],
  ['{name}, ¿qué haces?', '¿Qué haces?'],
  ['¿{name}? No está.', 'No está.'],
  ['{name}\u00a0: étoile au repos.', 'Étoile au repos.'],
  ['Debout, {name}\u00a0!', 'Debout\u00a0!'],
  ['{name}, übernehmen Sie.', 'Übernehmen Sie.'],
  ['{name}、出動します！', '出動します！'],
  ['がんばれ、{name}！', 'がんばれ！'],
  ['さあ、{name}、出番だ！', 'さあ、出番だ！'],
  ['名探偵{name}、張り込み中。', '名探偵、張り込み中。'],
  ['no name, no change', 'no name, no change'],
])('%s drops its name', (text, dropped) => {
  expect(dropName(text)).toBe(dropped);
});
