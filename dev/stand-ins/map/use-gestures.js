import { useEffect, useRef } from 'react';

import { moved } from './camera.js';

const TAP_SLOP = 5;
const WHEEL_ZOOM = 0.003;

const apart = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);
const between = (one, other) => ({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });

export function pixelUnder({ clientX, clientY, currentTarget }) {
  const { left, top } = currentTarget.getBoundingClientRect();

  return { x: clientX - left, y: clientY - top };
}

/** Pans by drag and zooms by wheel or pinch. Gives the handlers for the element in `frame`. */
export function useGestures(frame, setCamera) {
  const fingers = useRef(new Map());
  const isDragging = useRef(false);

  useEffect(() => {
    const element = frame.current;

    function zoom(event) {
      const pixel = pixelUnder(event);

      event.preventDefault();
      setCamera((camera) => moved(camera, pixel, pixel, Math.exp(-event.deltaY * WHEEL_ZOOM)));
    }

    // React's own wheel listener is passive, and could not keep the page from scrolling.
    element.addEventListener('wheel', zoom, { passive: false });

    return () => element.removeEventListener('wheel', zoom);
  }, [frame, setCamera]);

  const lift = ({ pointerId }) => fingers.current.delete(pointerId);

  return {
    onPointerDown(event) {
      if (fingers.current.size === 0) isDragging.current = false;
      fingers.current.set(event.pointerId, pixelUnder(event));
    },

    onPointerMove(event) {
      const from = fingers.current.get(event.pointerId);
      const to = pixelUnder(event);

      if (!from || (!isDragging.current && apart(from, to) < TAP_SLOP)) return;

      const [, other] = [...fingers.current].find(([id]) => id !== event.pointerId) ?? [];

      isDragging.current = true;
      fingers.current.set(event.pointerId, to);
      event.currentTarget.setPointerCapture(event.pointerId);
      setCamera((camera) =>
        other
          ? moved(camera, between(from, other), between(to, other), apart(to, other) / (apart(from, other) || 1))
          : moved(camera, from, to, 1),
      );
    },

    onPointerUp: lift,
    onPointerCancel: lift,
    onPointerLeave: lift,
    // A drag ends in a click too. One from the keyboard has no detail.
    onClickCapture: (event) => isDragging.current && event.detail > 0 && event.stopPropagation(),
  };
}
