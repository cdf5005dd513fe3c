import { createFileName, toTextCell, serializeCsv } from './csv';

it.each(['=1+1', '=1+1\nx', '+1', '-1', '@SUM(A1)'])('prefixes %j with an apostrophe', text => {
  expect(toTextCell(text)).toBe(`'${text}`);
});

it('does not escape an operator inside the text', () => {
  expect(toTextCell('T-shirt')).toBe('T-shirt');
});

it.each(['007', '3-4', '1/2', '1e5', '10:30', '1,50', '50%', '$5', '9780306406157'])(
  'keeps %s from being rewritten as a number or date',
  text => {
    expect(toTextCell(text)).toBe(`'${text}`);
  },
);

it.each(['137', '3 books'])('does not escape %s', text => {
  expect(toTextCell(text)).toBe(text);
});

it('starts with a byte order mark and separates rows with CRLF', () => {
  expect(serializeCsv(['A', 'B'], [[1, 'é']])).toBe('\uFEFFA,B\r\n1,é');
});

it('keeps text with a quote and a comma in one cell', () => {
  expect(serializeCsv(['A'], [['12" pan, red']])).toBe('\uFEFFA\r\n"12"" pan, red"');
});

it.each([
  ['Spring Sale', 'Spring-Sale_2027-05-16.csv'],
  ['Sale 6/7 #2', 'Sale-6-7-2_2027-05-16.csv'],
  ['Flohmarkt Köln', 'Flohmarkt-Köln_2027-05-16.csv'],
  ['🎉🧸', 'event_2027-05-16.csv'],
  ['../?%', 'event_2027-05-16.csv'],
])('names the file of the event %s %s', (eventName, expected) => {
  expect(createFileName([eventName], '2027-05-16')).toBe(expected);
});

it('keeps a file name within 255 bytes', () => {
  const fileName = createFileName(['𠮷'.repeat(40), '𠮷'.repeat(60)], '2027-05-16');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
