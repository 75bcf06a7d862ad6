@import './phone.css';

#phone iframe {
  flex: 1;
  min-width: 0;
  border: 0;
}

.panel {
  box-sizing: border-box;
  width: 340px;
  max-width: 88vw;
  padding: 0;
  border: 0;
  overflow-y: auto;
}

.panel-handle {
  display: none;
}

@media (width < 800px) {
  .panel {
    height: 100%;
    margin: 0 0 0 auto;
    &::backdrop {
      background: #0008;
    }
  }

  /* No wider than the margin of the app's screens, so that it covers nothing. */
  .panel-handle {
    display: block;
    position: fixed;
    top: 45%;
    right: 0;
    width: 14px;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: var(--desk);
    color: var(--secondary);
    font-size: 12px;
    cursor: pointer;
  }
}

@media (width >= 800px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: var(--desk);
  }

  #phone {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 24px;
    background: #0d2a32;
    box-shadow:
      0 0 0 7px #050b0d,
      0 16px 48px #0005;
  }

  .panel {
    display: block;
    position: static;
    max-height: calc(100vh - 26px);
    border-radius: 16px;
  }
}
