import { createAction } from '@reduxjs/toolkit';

/** Dispatched in the same tick in which every table is emptied, so nothing writes in between. */
export const allDataDeleted = createAction('privacy/allDataDeleted');
