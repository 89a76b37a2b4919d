import { captureScreen } from '../support/captureScreen';

for (const fixture of ['household', 'overdue'] as const) {
  captureScreen(`timeline-${fixture}`, { fixture, path: '/timeline', isPremium: true });
}
