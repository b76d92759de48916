import { LANGUAGES, resolveLanguage } from './settings';

test('16 languages are supported', () => {
  expect([...LANGUAGES].sort().join(' ')).toBe('cs da de el en es fi fr hu it ko nb nl pl pt sv');
});

describe('resolveLanguage', () => {
  it.each([
    [['no'], 'nb'],
    [['nn'], 'nb'],
    [['nb-NO'], 'nb'],
    [['pt-BR'], 'pt'],
    [['de-AT'], 'de'],
    [['SV_fi'], 'sv'],
    [['ja-JP', 'ko-KR', 'en-US'], 'ko'],
    [['fil-PH'], 'en'],
    [[], 'en'],
  ])('follows the device tags %j with %s', (tags, expectedLanguage) => {
    expect(resolveLanguage('device', tags)).toBe(expectedLanguage);
  });

  it('prefers a chosen language to the device', () => {
    expect(resolveLanguage('de', ['fr-FR'])).toBe('de');
  });
});
