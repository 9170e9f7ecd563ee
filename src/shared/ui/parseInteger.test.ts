import { parseInteger } from './parseInteger';

it.each(['21', ' 21 ', '021', '٢١', '۲۱', '२१', '２１'])('parses "%s" as 21', text => {
  expect(parseInteger(text, 1, 365)).toBe(21);
});

it.each(['', ' ', '2.5', '2,5', '-3', '1e2', '2 1', 'ten', '366'])('rejects "%s"', text => {
  expect(parseInteger(text, 0, 365)).toBeNull();
});
