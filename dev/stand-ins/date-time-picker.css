.picker {
  width: 280px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  font: 16px var(--bold);
  &::backdrop {
    background: #0008;
  }
  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 8px;
  }
  label,
  input,
  p {
    grid-column: span 2;
  }
  label {
    font-size: 18px;
  }
  input {
    padding: 12px 16px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--page);
    color: inherit;
    font: 28px var(--bold);
  }
  input:focus {
    outline: 2px solid var(--primary);
    outline-offset: -1px;
  }
  p {
    min-height: 1lh;
    margin: -8px 0 0;
    color: var(--secondary);
    font: 16px var(--regular);
  }
  button {
    height: 48px;
    border: 1px solid var(--primary);
    border-radius: 10px;
    background: none;
    color: var(--primary);
    font: inherit;
    cursor: pointer;
  }
  button[type='submit'] {
    background: var(--primary);
    color: var(--on-primary);
  }
}
