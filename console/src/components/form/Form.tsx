import type { ReactNode, SyntheticEvent } from 'react';

/** A form that leaves validation to its schema. Pass `form.handleSubmit(...)` as `onSubmit`. */
export function Form({
  onSubmit,
  children,
}: {
  onSubmit: () => unknown;
  children: ReactNode;
}): ReactNode {
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // React bubbles events through portals, so a dialog's form would also submit the page's form.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <form noValidate onSubmit={handleSubmit}>
      {children}
    </form>
  );
}
