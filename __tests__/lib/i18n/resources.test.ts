import * as en from '@/lib/i18n/en';
import * as ptBR from '@/lib/i18n/pt-BR';

/** Returns `key: placeholder` for each placeholder in each message. */
function listPlaceholders(resource: object | string, key = ''): string[] {
  if (typeof resource !== 'string') {
    return Object.entries(resource).flatMap(([name, child]) =>
      listPlaceholders(child, `${key}.${name}`),
    );
  }
  // A singular message may spell its count out.
  const placeholders = new Set(resource.match(/{{(?!count}})\w+}}/g));
  return [...placeholders].map((placeholder) => `${key}: ${placeholder}`);
}

describe('translations', () => {
  it('use the same placeholders in both languages', () => {
    expect(listPlaceholders(ptBR).sort()).toEqual(listPlaceholders(en).sort());
  });
});
