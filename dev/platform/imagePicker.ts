import type { ImagePicker } from '../../src/platform/imagePicker';
import { files } from './files';

export const imagePicker: ImagePicker = { pickImage: () => files.pickDocument(['image']) };
