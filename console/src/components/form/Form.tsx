import type { PropsWithChildren, SyntheticEvent } from 'react';

/** A form that is sent by script and shows its own messages in place of the browser's. */
export function Form({ onSubmit, ...props }: PropsWithChildren<{ className: string; onSubmit: () => void }>) {
  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    onSubmit();
  }
  return <form noValidate onSubmit={handleSubmit} {...props} />;
}

/** Puts fields side by side. */
export function FieldRow({ children }: PropsWithChildren) {
  return <div className="grid auto-cols-fr grid-flow-col items-start gap-3">{children}</div>;
}
