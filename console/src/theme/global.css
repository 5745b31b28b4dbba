/* Keeps a focused field and its label clear of the fixed header. */
html {
  scroll-padding-top: 7rem;
}

body {
  overflow-wrap: anywhere;
  line-break: strict;
  text-wrap: pretty;
}

.user-text {
  white-space: pre-wrap;
}

.logo-mark {
  width: 1.75rem;
  height: 1.75rem;
  flex: none;
  background: var(--mantine-color-blue-filled);
  mask: url('../../../app/assets/brand/mark.svg') center / contain no-repeat;
}

.mantine-Button-root:is([data-variant='filled'], :not([data-variant])):not([data-disabled]) {
  color: var(--color-on-action);
}

.mantine-Input-input:not([data-error], :focus, :focus-within) {
  border-color: transparent;
}

.mantine-Input-input {
  min-height: 2.75rem;
  background: var(--color-field);
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
  color: var(--color-label);
  font-weight: 700;
}

.mantine-InputWrapper-error,
.mantine-InputWrapper-description {
  line-height: 1.5;
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 700;
}

.mantine-Table-thead {
  background: var(--color-surface);
  color: var(--color-label);
  white-space: nowrap;
}

.mantine-Table-td {
  overflow-wrap: break-word;
}

@media (pointer: coarse) {
  .mantine-Button-root,
  .mantine-ActionIcon-root,
  .mantine-CloseButton-root,
  .mantine-Burger-root,
  .mantine-NavLink-root {
    min-width: 2.75rem;
    min-height: 2.75rem;
  }

  /* iOS zooms the page when a focused input has smaller text. */
  .mantine-Input-input,
  .mantine-PasswordInput-innerInput {
    font-size: 1rem;
  }
}
