const STATUS_LABELS = { pending: 'Working…', success: 'Done' };

/** `command` is the section's `useCommand()`, if it has one. */
export function Section({ title, command, children }) {
  return (
    <section aria-label={title}>
      <header>
        <h2>{title}</h2>
        <output>{STATUS_LABELS[command?.status]}</output>
      </header>
      {children}
      {command?.isError && <p role="alert">{command.error.message}</p>}
    </section>
  );
}
