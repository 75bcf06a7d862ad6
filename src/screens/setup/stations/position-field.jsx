import { PLACE_FAULTS, readPastedPlace } from '@staffetta/domain/setup/pasted-place';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { OptionSheet } from '#src/components/option-sheet.jsx';
import { TextField } from '#src/components/text-field.jsx';
import { useFormField } from '#src/forms/use-form-field.js';
import { useWords } from '#src/i18n/use-words.js';
import { takeFix } from '#src/location/take-fix.js';
import { useServices } from '#src/services/services-context.js';
import { selectCourse } from '#src/store/view.js';

import { PositionMap } from './position-map.jsx';
import { waypointsOf } from './waypoints.js';

const FIXED_IN_SETTINGS = ['denied', 'disabled'];

/** One text holds the position. The map, the GPS and the waypoints all write to it. */
export function PositionField({ control, onWaypoint }) {
  const { format, t } = useWords();
  const services = useServices();
  const course = useSelector(selectCourse);
  const messages = Object.fromEntries(PLACE_FAULTS.map((code) => [code, t(`setup.position.invalid.${code}`)]));
  const field = useFormField({ control, messages, name: 'position' });
  const mapRef = useRef(null);
  const edits = useRef(0);
  const [gps, setGps] = useState({});
  const [choosing, setChoosing] = useState(false);

  const waypoints = waypointsOf(course, t);
  const settings = { onPress: () => services.location.openSettings(), title: t('setup.openSettings') };

  function change(text) {
    edits.current += 1;
    setGps({});
    field.onChange(text);
  }

  function goTo(text) {
    const { place } = readPastedPlace(text);

    change(text);
    if (place) mapRef.current?.centreOn(place);
  }

  async function locate() {
    const editsBefore = edits.current;
    const outcome = await takeFix(services);

    // A fix can take 20 s, and must not replace a position given meanwhile.
    if (edits.current !== editsBefore) return;
    if (outcome.fix) goTo(format.coordinates(outcome.fix));
    setGps(outcome);
  }

  function takeWaypoint(index) {
    goTo(format.coordinates(waypoints[index]));
    onWaypoint(waypoints[index]);
  }

  return (
    <Column gap={2}>
      <TextField
        ref={field.ref}
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        error={field.error}
        hint={
          gps.fix
            ? t('setup.position.accuracy', { distance: format.distance(gps.fix.accuracyM) })
            : t('setup.position.hint')
        }
        label={t('setup.position.label')}
        placeholder={t('setup.position.placeholder')}
        value={field.value}
        onBlur={field.onBlur}
        onChangeText={goTo}
      />
      <Row align="stretch" gap={2}>
        <Button
          grow
          icon="crosshairs-gps"
          size="compact"
          title={t('setup.position.here')}
          variant="outline"
          onPress={locate}
        />
        {waypoints.length > 0 ? (
          <Button
            grow
            icon="flag-variant"
            size="compact"
            title={t('setup.position.waypoint')}
            variant="outline"
            onPress={() => setChoosing(true)}
          />
        ) : null}
      </Row>
      {gps.missing ? (
        <Notice
          action={FIXED_IN_SETTINGS.includes(gps.missing) ? settings : null}
          message={t(`editor.place.cause.${gps.missing}`)}
          title={t('editor.place.missing')}
          tone="warning"
        />
      ) : null}
      <PositionMap
        ref={mapRef}
        control={control}
        place={readPastedPlace(field.value).place}
        onPress={(place) => change(format.coordinates(place))}
      />
      <OptionSheet
        options={waypoints.map((point) => ({
          value: point.index,
          label: point.label,
          subtitle: format.coordinates(point),
        }))}
        title={t('setup.stations.waypoints')}
        visible={choosing}
        onChange={takeWaypoint}
        onClose={() => setChoosing(false)}
      />
    </Column>
  );
}
