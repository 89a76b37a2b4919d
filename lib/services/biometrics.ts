/** Android does not say which of its sensors is enrolled, so they share the type `generic`. */
export type BiometricType = 'faceId' | 'touchId' | 'generic';

export interface BiometricPrompt {
  title: string;
  /** Labels the button that closes the prompt. */
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to null when the device has no sensor or nothing is enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  /** Resolves to false for every outcome but a match. The device passcode is not accepted. */
  authenticate(prompt: BiometricPrompt): Promise<boolean>;
}
