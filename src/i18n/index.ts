// The entry point for user-visible text. Importing it also installs the zod error map.
import { z } from 'zod';

import { getValidationMessage } from './getValidationMessage';

z.config({ customError: getValidationMessage });

export { getErrorMessage, isKnownError } from './getErrorMessage';
export { t } from './translate';
