import type { TextRecognizer } from '../../src/platform/textRecognizer';

const SAMPLE_TEXT = `7. A ball is thrown at 45° to the horizontal. Which quantity
stays constant during its flight?
(a) Speed\t(b) Horizontal velocity
(c) Vertical velocity\t(d) Kinetic energy`;

/** ML Kit needs a phone, so the preview reads the same question from every picture. */
export const textRecognizer: TextRecognizer = { recognizeText: async () => SAMPLE_TEXT };
