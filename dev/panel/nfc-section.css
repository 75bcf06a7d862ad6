.panel .nfc {
  display: grid;
  gap: 6px;

  .choices {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  form {
    display: contents;
  }

  button {
    padding-inline: 0;
  }

  input {
    grid-column: span 2;
    padding: 4px 10px;
    border: 1px solid var(--hairline);
    border-radius: 8px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
}
