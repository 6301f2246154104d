import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../Button';
import { Notice } from '../Notice';

export interface SubmitErrorProps {
  /** Why the user cannot submit at present, such as being offline. It disables the button. */
  restriction?: string;
  /** Why the last try failed. */
  error?: string;
}

export function SubmitError({ restriction, error }: SubmitErrorProps): ReactElement | null {
  if (restriction) return <Notice tone="warning" text={restriction} />;
  return error ? <Notice tone="danger" text={error} /> : null;
}

export function SubmitButton({
  restriction,
  error,
  ...button
}: SubmitErrorProps & ComponentProps<typeof Button>): ReactElement {
  return (
    <>
      <SubmitError restriction={restriction} error={error} />
      <Button {...button} isDisabled={button.isDisabled || !!restriction} />
    </>
  );
}
