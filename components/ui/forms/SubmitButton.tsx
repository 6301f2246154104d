import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../Button';
import { Notice } from '../Notice';

export interface SubmitErrorProps {
  /** Why nothing can be sent. */
  bar?: string;
  /** Why the last try failed. */
  failure?: string;
}

export function SubmitError({ bar, failure }: SubmitErrorProps): ReactElement | null {
  if (bar) return <Notice tone="warning" text={bar} />;
  return failure ? <Notice tone="danger" text={failure} /> : null;
}

export function SubmitButton({
  bar,
  failure,
  ...button
}: SubmitErrorProps & ComponentProps<typeof Button>): ReactElement {
  return (
    <>
      <SubmitError bar={bar} failure={failure} />
      <Button {...button} isDisabled={button.isDisabled || !!bar} />
    </>
  );
}
