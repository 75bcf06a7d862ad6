.drawn-map {
  position: relative;
  flex: 1;
  overflow: clip;
  isolation: isolate;
  cursor: grab;
  touch-action: none;
  user-select: none;

  > canvas,
  > svg,
  .pin > button {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
  }

  path {
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
  }

  .pin {
    position: absolute;
    width: max-content;

    > button {
      border: 0;
      background: none;
      cursor: pointer;
    }

    &:active {
      opacity: 0.75;
    }
  }

  .scale {
    position: absolute;
    bottom: 10px;
    left: 16px;
    border-bottom: 2px solid;
    color: var(--secondary);
    font: 13px/18px var(--bold);
    white-space: nowrap;
  }
}
