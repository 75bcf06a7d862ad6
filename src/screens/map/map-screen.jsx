import { isLocated } from '@staffetta/domain/geo';
import { isStale, latestOf } from '@staffetta/domain/whereabouts';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '#src/components/empty-state.jsx';
import { Notice } from '#src/components/notice.jsx';
import { OnceDownloaded, selectIsCutOff } from '#src/components/records/pull-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { useLasting } from '#src/hooks/use-lasting.js';
import { useWords } from '#src/i18n/use-words.js';
import { useServerNow } from '#src/realtime/use-server-now.js';
import { useServices } from '#src/services/services-context.js';
import { selectTable } from '#src/store/view.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { space } from '#src/theme/metrics.js';

import { LayerFilters } from './layer-filters.jsx';
import { CONTROLS_HEIGHT, MapControls } from './map-controls.jsx';
import { MapList } from './map-list.jsx';
import { MapPanel } from './map-panel.jsx';
import { selectLines } from './things.js';
import { useRegion } from './use-region.js';
import { listOf, useScene } from './use-scene.js';
import { useThings } from './use-things.js';

const AGES_REDRAWN_MS = 5000;
const TILES_DEADLINE_MS = 8000;

function useMapWords() {
  const words = useWords();
  const now = useServerNow(AGES_REDRAWN_MS);
  const participantOf = useSelector((state) => selectTable(state, 'participant').get);

  return useMemo(() => ({ ...words, now, participantOf }), [now, participantOf, words]);
}

function describeFreshness(teams, isCutOff, { format, now, t }) {
  const latest = latestOf(teams.filter(({ isSelf, kind }) => kind === 'person' && !isSelf));

  if (!latest) return t('map.noPositions');

  return isCutOff || isStale(latest, now)
    ? t('map.asOf', { time: format.when(latest.at, now) })
    : t('map.updated', { ago: format.ago(latest.at, now) });
}

export function MapScreen({ route }) {
  const { alertId } = route.params ?? {};
  const { MapView } = useServices();
  const styles = useStyles();
  const words = useMapWords();
  const isCutOff = useSelector(selectIsCutOff);
  const lines = useSelector(selectLines);
  const { locate, things } = useThings(alertId);
  const { region, setView, show, showAll, showGroup, view } = useRegion(things, lines, route.params, words.now);
  const [hidden, setHidden] = useState([]);
  const [selectedId, setSelectedId] = useState(null);
  const [listScope, setListScope] = useState(null);
  const [hasTiles, setHasTiles] = useState(false);
  const lacksTiles = useLasting(Boolean(region) && !hasTiles, TILES_DEADLINE_MS);
  const scene = useScene(things, { alertId, hidden, selectedId, view }, words);

  useEffect(() => {
    if (lacksTiles) setListScope((scope) => scope ?? 'everything');
  }, [lacksTiles]);

  // An alert can send the user here while the map is already open.
  useEffect(() => {
    setSelectedId(null);
    setListScope(null);
  }, [route.params]);

  const { t } = words;
  const { markers, neighbours, selected } = scene;
  const header = { subtitle: describeFreshness(things.teams, isCutOff, words), title: t('map.title') };

  if (!region) {
    return (
      <Screen {...header}>
        <OnceDownloaded>
          <EmptyState
            action={{ onPress: locate, title: t('map.locate') }}
            icon="map-outline"
            message={t('map.emptyHint')}
            title={t('map.empty')}
          />
        </OnceDownloaded>
      </Screen>
    );
  }

  function pick(thing) {
    setHidden(hidden.filter((layer) => !things[layer].includes(thing)));
    setSelectedId(thing.id);
    setListScope(null);
    if (isLocated(thing)) show(thing);
  }

  const toggle = listScope
    ? { icon: 'map-outline', label: t('map.showMap'), onPress: () => setListScope(null) }
    : { icon: 'format-list-bulleted', label: t('map.showList'), onPress: () => setListScope('everything') };

  const tilesNotice = (
    <Notice
      action={{ onPress: toggle.onPress, title: t('map.noTiles.action') }}
      message={t('map.noTiles.message')}
      title={t('map.noTiles.title')}
      tone="warning"
    />
  );

  return (
    <Screen {...header} actions={[toggle]} scroll={false}>
      {/* The map stays under the list, where it keeps its place and goes on asking for its tiles. */}
      <View aria-hidden={Boolean(listScope)} style={styles.map}>
        <MapView
          circles={selected?.kind === 'station' ? [selected.row] : []}
          insetTop={CONTROLS_HEIGHT}
          label={t('map.label')}
          lines={lines}
          markers={listScope ? [] : markers}
          region={region}
          onLoaded={() => setHasTiles(true)}
          onMarkerPress={setSelectedId}
          onPress={() => setSelectedId(null)}
          onRegionChange={setView}
        />
        {listScope ? null : (
          <MapControls
            hidden={hidden}
            onHiddenChange={setHidden}
            onLocate={() => locate().then((fix) => fix && show(fix))}
            onShowAll={showAll}
          />
        )}
      </View>
      <View style={styles.panel}>
        {listScope ? null : (
          <MapPanel
            scene={scene}
            words={words}
            onClose={() => setSelectedId(null)}
            onList={setListScope}
            onPick={pick}
            onZoom={() => showGroup([selected, ...neighbours])}
          />
        )}
      </View>
      {listScope ? (
        <View style={styles.list}>
          <MapList
            {...listOf(listScope, scene, t)}
            filters={
              listScope === 'everything' ? (
                <LayerFilters hidden={hidden} style={styles.filters} onChange={setHidden} />
              ) : null
            }
            notice={lacksTiles ? tilesNotice : null}
            words={words}
            onPick={pick}
          />
        </View>
      ) : null}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { flex: 1 },
  // One height whatever it holds, so that the map never shifts under a finger.
  panel: { borderTopColor: colors.hairline, borderTopWidth: 1, height: '40%', maxHeight: 262 },
  list: { backgroundColor: colors.page, inset: 0, position: 'absolute' },
  filters: { marginVertical: space(1) },
}));
