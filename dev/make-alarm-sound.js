// Writes the sound of an alert, which both phones and the preview play: node dev/make-alarm-sound.js
import { writeFileSync } from 'node:fs';

const RATE = 11_025;
// iOS plays a notification's sound once, and only if it is under 30 s.
const SECONDS = 20;
const BEEP_S = 0.2;
const FADE_S = 0.01;
// Two seconds: three rising beeps, twice, at pitches that a phone's speaker carries through a jacket.
const BEEPS_HZ = [1175, 1480, 1760, 0, 1175, 1480, 1760, 0, 0, 0];

function level(sample) {
  const perBeep = RATE * BEEP_S;
  const time = (sample % perBeep) / RATE;
  const phase = 2 * Math.PI * BEEPS_HZ[Math.floor(sample / perBeep) % BEEPS_HZ.length] * time;

  return Math.min(1, time / FADE_S, (BEEP_S - time) / FADE_S) * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

const bytes = (numbers) => Buffer.from(numbers.buffer);
const chunk = (name, ...parts) => {
  const body = Buffer.concat(parts);

  return Buffer.concat([Buffer.from(name), bytes(Uint32Array.of(body.length)), body]);
};

const monoPcm16 = [Uint16Array.of(1, 1), Uint32Array.of(RATE, RATE * 2), Uint16Array.of(2, 16)].map(bytes);
const samples = Int16Array.from({ length: RATE * SECONDS }, (_, sample) => level(sample) * 32_767);

writeFileSync(
  new URL('../android/app/src/main/res/raw/alarm.wav', import.meta.url),
  chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', ...monoPcm16), chunk('data', bytes(samples))),
);
