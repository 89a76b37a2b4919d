import type * as en from '../en';

export const settings: typeof en.settings = {
  sections: {
    planning: 'Planejamento',
    premium: 'Premium',
    privacy: 'Privacidade',
    app: 'Aplicativo',
  },
  income: 'Renda mensal',
  noIncome: 'Não informada',
  currency: 'Moeda',
  currencyNote: 'Muda só o símbolo. Seus valores não são convertidos.',
  holidays: 'Feriados',
  holidaysNote: 'Contas que passam para o próximo dia útil pulam os feriados bancários deste país.',
  countries: { BR: 'Brasil', PT: 'Portugal', US: 'Estados Unidos' },
  language: 'Idioma',
  languages: { system: 'Igual ao do celular', en: 'English', 'pt-BR': 'Português (Brasil)' },
  terms: 'Termos de uso',
  privacyPolicy: 'Política de privacidade',
  version: 'Folga {{version}}',
};
