import type { ReactNode } from 'react';

import { isConnectionError } from '../../lib/errors';
import { getErrorMessage } from '../../lib/format/errorMessages';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './Notice';

/** A form's main button below the error of its last attempt. After a connection error it reads Retry. */
export function SubmitFooter({ error, label, ...buttonProps }: ButtonProps & { error: unknown }): ReactNode {
  return (
    <>
      {error !== undefined && <ErrorNotice message={getErrorMessage(error)} />}
      <Button label={isConnectionError(error) ? 'Retry' : label} {...buttonProps} />
    </>
  );
}
