import { searchByName } from './nameSearch';

describe('searchByName', () => {
  it.each(['1', '01'])('ranks the exact match, then prefixes, for the query %s', query => {
    expect(searchByName(['21', '10', '11', '1', '5'], query, String)).toEqual([
      '1',
      '10',
      '11',
      '21',
    ]);
  });

  it('ignores case and accents', () => {
    expect(searchByName(['Ana', 'Zoë'], 'ZOE', String)).toEqual(['Zoë']);
  });
});
