import { inferDateOrder, parseDate } from '../../src/formats/dates';

test.each([
  'Added on Tuesday, March 5, 2024 6:10:53 PM',
  'Added on Tuesday, 5 March 2024 18:10:53',
  'Added on Tuesday, 5 March 24 18:10:53',
  'Hinzugefügt am Dienstag, 5. März 2024 18:10:53',
  'Añadido el martes, 5 de marzo de 2024 6:10:53 p. m.',
  'Ajouté le mardi 5 mars 2024 18:10:53',
  'Aggiunto in data martedì 5 marzo 2024 18:10:53',
  'Toegevoegd op dinsdag 5 maart 2024 18:10:53',
  'Adicionado: terça-feira, 5 de março de 2024 18:10:53',
  'Добавлено: вторник, 5 марта 2024 г. в 18:10:53',
  '作成日: 2024年3月5日火曜日 18:10:53',
  '添加于 2024年3月5日星期二 下午6:10:53',
  '2024-03-05 18:10:53',
  '05.03.2024 18:10:53',
  '5-Mar-24 18:10:53',
])('"%s" is read in local time', value => {
  expect(parseDate(value)).toBe(new Date(2024, 2, 5, 18, 10, 53).getTime());
});

test.each([
  '2024-03-05T18:10:53.000Z',
  '2024-03-05 19:10:53+01:00',
  'Tuesday, 5 March 24 15:40:53 GMT-02:30',
])('"%s" is read with its offset', value => {
  expect(parseDate(value)).toBe(Date.UTC(2024, 2, 5, 18, 10, 53));
});

test('12 AM is midnight', () => {
  expect(parseDate('March 5, 2024, 12:30 AM')).toBe(
    new Date(2024, 2, 5, 0, 30).getTime(),
  );
});

test.each([
  '01/02/2024',
  '2024-02-30',
  '31 April 2024',
  '1854',
  'last spring',
  '',
])('"%s" has no certain date', value => {
  expect(parseDate(value)).toBeNull();
});

test.each([
  [['01/02/2024', '25/02/2024'], 'dayFirst'],
  [['01/02/2024', '02/25/2024'], 'monthFirst'],
  [['25/02/2024', '02/25/2024'], null],
  [['01/02/2024'], null],
])('the dates %j have the order %s', (values, order) => {
  expect(inferDateOrder(values)).toBe(order);
});
