.panel-icon {
  font: 1.25em/1 MaterialDesignIcons;
}

.panel {
  background: var(--card);
  color: var(--text);
  font: 14px/1.3 var(--regular);

  header,
  section {
    padding: 12px 16px;
  }

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    div {
      flex: 1;
    }
  }

  section {
    display: grid;
    gap: 8px;
    border-top: 1px solid var(--hairline);
  }

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    font: 16px var(--bold);
  }

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    font: 14px var(--bold);
    .panel-icon {
      color: var(--primary);
    }
  }

  p,
  small {
    color: var(--secondary);
    font-size: 13px;
  }

  [role='alert'] {
    color: var(--danger);
  }

  code {
    color: var(--text);
    font-family: var(--bold);
    user-select: all;
  }

  button,
  select {
    min-height: 34px;
    padding: 4px 10px;
    border: 1px solid var(--hairline);
    border-radius: 8px;
    background: var(--card);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:disabled {
    opacity: 0.5;
    cursor: default;
  }

  button:enabled:hover,
  button[aria-pressed='true'] {
    border-color: var(--primary);
    background: var(--tint);
  }

  .choices {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
  }

  .person {
    display: grid;
    align-content: start;
    text-align: start;
    span {
      font-family: var(--bold);
    }
    small {
      text-transform: capitalize;
    }
  }
}
