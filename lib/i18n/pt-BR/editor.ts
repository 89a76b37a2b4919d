import type * as en from '../en';

export const editor: typeof en.editor = {
  title: 'Novo compromisso',
};
