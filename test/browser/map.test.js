import { shifted } from '@staffetta/domain/geo';

import { demoCourseForm } from '../../dev/demo/course.js';
import { STATIONS } from '../../dev/demo/places.js';
import { addSeenAlert, reportPosition } from '../support/race-whereabouts.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

async function openMap(phone, race) {
  await phone.getByRole('button', { name: race.event.name }).click();
  await phone.getByRole('button', { name: phone.t('map.tile') }).click();

  const map = phone.getByRole('group', { name: phone.t('map.label') });

  return { map, marker: (name) => map.getByRole('button', { name: new RegExp(`^${name}`) }) };
}

test('a coordinator follows a team to an alert, on the map and in the list', async ({ openPhone, race, server }) => {
  await race.elena.api.post(`/events/${race.event.id}/course`, demoCourseForm());
  await race.addRecord({ schwellnus: 'II' });
  await addSeenAlert(server, race, {
    by: race.giulia,
    seenBy: race.elena,
    message: 'Serve il DAE',
    lat: STATIONS.base.lat,
    lon: STATIONS.base.lon,
  });

  const phone = await openPhone(race.elena, { locale: 'it', colorScheme: 'dark' });
  const { marker } = await openMap(phone, race);

  await reportPosition(server, race, race.luca, shifted(STATIONS.base, { northM: 5000 }));
  await expect(marker('Luca Conti')).toBeVisible();
  await reportPosition(server, race, race.luca, shifted(STATIONS.base, { northM: 420 }));
  await expect(phone.getByRole('button', { name: /Luca Conti.*420 m/ })).toBeVisible();
  await expect(marker('Luca Conti')).toBeHidden();

  await marker('Allarme').click();
  await expect(phone.getByText('Serve il DAE', { exact: true }).last()).toBeVisible();
  await phone.getByRole('button', { name: 'Ingrandisci qui' }).click();
  await expect(marker('Luca Conti')).toBeVisible();
  await expectAccessible(phone);

  await phone.getByRole('button', { name: 'Mostra l’elenco' }).click();
  await expect(phone.getByText('Distanze dall’allarme, in linea d’aria')).toBeVisible();
  await expectAccessible(phone);

  await phone.getByRole('checkbox', { name: 'Squadre' }).click();
  await phone.getByRole('button', { name: /377 · Élodie/ }).click();
  await phone.getByRole('button', { name: 'Apri la scheda' }).click();
  await expect(phone.getByRole('heading', { name: /377/ })).toBeVisible();
});

test('the map pans by drag, and zooms by wheel and by pinch', async ({ openPhone, race }) => {
  const phone = await openPhone(race.giulia, { hasTouch: true });
  const { marker } = await openMap(phone, race);
  const cornerOf = (name) => marker(name).boundingBox();
  const apart = async () => (await cornerOf('PMA Rifugio')).y - (await cornerOf('PMA Malga')).y;

  await marker('PMA Rifugio').hover({ position: { x: 30, y: 20 } });

  const [start, startApart] = [await cornerOf('PMA Rifugio'), await apart()];

  await phone.mouse.down();
  await phone.mouse.move(start.x + 70, start.y + 20, { steps: 2 });
  await phone.mouse.up();
  await expect.poll(async () => Math.round((await cornerOf('PMA Rifugio')).x - start.x)).toBe(40);
  await expect(phone.getByRole('button', { name: 'Zoom in here' })).toBeHidden();

  await phone.mouse.move(195, 320);
  await phone.mouse.wheel(0, 300);
  await expect.poll(apart).toBeLessThan(startApart / 2);

  const zoomedOut = await apart();
  const touchscreen = await phone.context().newCDPSession(phone);
  const touch = (type, xs) =>
    touchscreen.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ id, x, y: 320 })) });

  await touch('touchStart', [155, 235]);
  await touch('touchMove', [135, 255]);
  await touch('touchEnd', []);
  await expect.poll(apart).toBeCloseTo(zoomedOut * 1.5, 0);
});
