/** Waits for layout, fonts and any fade that will end: a dialog caught half-way has the wrong contrast. */
export const settle = (page) =>
  page.evaluate(async () => {
    const nextFrame = () => new Promise(requestAnimationFrame);
    const willEnd = ({ effect }) => effect.getComputedTiming().endTime < Infinity;

    await nextFrame();
    await document.fonts.ready;
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(willEnd)
        .map(({ finished }) => finished),
    );
    await nextFrame();
  });
