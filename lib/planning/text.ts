// In a Unicode pattern the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f\u200b\ud800-\udfff]/gu;

/** Trims typed or pasted text and drops the characters that the server cannot store. */
export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

/** Normalizes `text` to a single line with single spaces. */
export function normalizeName(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}
