import { useLayoutEffect, useRef } from 'react';

import { planeAt } from './camera.js';

const CELL = 6;
const LONGEST_WAVE = 2 ** -10;

/** Invented hills, the same at a place on every visit. Finer ones fade in as the camera comes closer. */
function heightAt({ x, y }, scale) {
  let height = 0;

  for (let wave = LONGEST_WAVE, turn = 0.6; wave * scale > 50; wave /= 1.9, turn += 2.1) {
    const along = ((x * Math.cos(turn) + y * Math.sin(turn)) / wave) * 2 * Math.PI;
    const across = ((y * Math.cos(turn) - x * Math.sin(turn)) / wave) * 2 * Math.PI;

    height += wave * Math.min(1, (wave * scale - 50) / 250) * Math.sin(along) * Math.cos(across * 0.8);
  }

  return height;
}

/** Marching squares: joins the points where each whole level crosses the sides of a cell. */
function traceCell(pen, corners) {
  const levels = corners.map(({ level }) => level);

  for (let level = Math.ceil(Math.min(...levels)); level < Math.max(...levels); level += 1) {
    let isDown = false;

    corners.forEach((from, side) => {
      const to = corners[(side + 1) % corners.length];
      const share = (level - from.level) / (to.level - from.level);

      if (!(share >= 0 && share < 1)) return;

      pen[isDown ? 'lineTo' : 'moveTo'](from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share);
      isDown = !isDown;
    });
  }
}

function draw(canvas, camera, ground) {
  const interval = 2 ** Math.round(Math.log2(80 / camera.scale));
  const steps = (length) => Array.from({ length: Math.ceil(length / CELL) + 1 }, (_, index) => index * CELL);
  const grid = steps(camera.height).map((y) =>
    steps(camera.width).map((x) => ({ x, y, level: heightAt(planeAt(camera, { x, y }), camera.scale) / interval })),
  );
  const pen = canvas.getContext('2d');
  // One pixel for each cell, smoothed as it is stretched.
  const shading = new OffscreenCanvas(grid[0].length, grid.length);
  const brush = shading.getContext('2d');

  canvas.width = camera.width * devicePixelRatio;
  canvas.height = camera.height * devicePixelRatio;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.strokeStyle = ground.contour;
  brush.fillStyle = ground.shade;

  for (let row = 1; row < grid.length; row += 1) {
    for (let column = 1; column < grid[row].length; column += 1) {
      const corners = [grid[row - 1][column - 1], grid[row - 1][column], grid[row][column], grid[row][column - 1]];
      const fall = ((corners[0].level - corners[2].level) * interval * camera.scale) / CELL;

      traceCell(pen, corners);
      brush.globalAlpha = Math.max(0, Math.min(0.6, 0.08 + fall / 40));
      brush.fillRect(column - 1, row - 1, 1, 1);
    }
  }

  pen.drawImage(shading, 0, 0, shading.width * CELL, shading.height * CELL);
  pen.stroke();
}

export function Terrain({ camera, ground }) {
  const canvas = useRef(null);

  useLayoutEffect(() => draw(canvas.current, camera, ground), [camera, ground]);

  return <canvas ref={canvas} aria-hidden />;
}
