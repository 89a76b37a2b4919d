import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { getSampleId } from '@/dev/fixtures/builders';
import type { Month } from '@/lib/planning/month';
import { listOccurrences } from '@/lib/planning/projection';
import type { AppStore } from '@/lib/store';
import { selectPlan } from '@/lib/store/selectors';

import { advanceTime, pressControl, renderApp } from './renderApp';
import type { DeviceOptions } from './testApp';

export function renderNewEditor(options: DeviceOptions = { fixture: 'empty' }) {
  return renderApp('/commitment/new', options);
}

export function renderEditor(name: string, options: DeviceOptions = { fixture: 'household' }) {
  return renderApp(`/commitment/${getSampleId(name)}`, options);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the dropdown or sheet of the field with this label. */
export async function openPicker(label: string) {
  // A dropdown opens only after its button is measured, and the preset's `measure` never calls back.
  jest
    .spyOn(View.prototype, 'measure')
    .mockImplementation((onMeasure) => onMeasure(0, 0, 300, 48, 16, 100));
  await pressControl('button', new RegExp(`^${label}: `));
}

export async function chooseOption(label: string, option: string) {
  await openPicker(label);
  await pressControl('radio', option);
}

/** Presses a button of a dialog or sheet, whose action runs once that has closed. */
export async function confirmPrompt(name: string) {
  await pressControl('button', name);
  await advanceTime();
}

export async function pressSave() {
  await pressControl('button', 'Save commitment');
}

export function getStoredCommitment(store: AppStore, name: string) {
  const commitment = selectPlan(store.getState()).commitments.find(
    (stored) => stored.name === name,
  );
  if (!commitment) throw new Error(`no stored commitment has name "${name}"`);
  return commitment;
}

export function listStoredNames(store: AppStore) {
  return selectPlan(store.getState()).commitments.map(({ name }) => name);
}

export function findOccurrence(store: AppStore, name: string, month: Month) {
  return listOccurrences(selectPlan(store.getState()), month).find(
    ({ commitment }) => commitment.name === name,
  );
}
