import { useQuery } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GreyMap } from "@/components/map/GreyMap";
import { usePalette } from "@/context/contexts";
import { mapboxAccount, type MapboxAccount } from "@/services/map/mapboxAccount";
import type { MapService, MapViewProps } from "@/services/map/MapView";
import { MAPBOX_STYLES } from "@/services/map/staticImage";

import { MapboxCanvas } from "./MapboxCanvas";

export const RETRY_MAP_MS = 20_000;

type MapboxOrGreyProps = MapViewProps & Pick<MapboxAccount, "start"> & { styleURL: string };

/**
 * Mapbox draws no route until its style has loaded, and on Android never says that loading failed.
 * So the grey map lies on top until it has, and beneath it Mapbox is started afresh now and then.
 */
function MapboxOrGrey({ start, ...map }: MapboxOrGreyProps): ReactElement {
  const started = useQuery({ queryKey: ["mapbox"], queryFn: () => start().then(() => true) });
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (loaded) return;
    const timer = setInterval(() => setAttempt((count) => count + 1), RETRY_MAP_MS);
    return () => clearInterval(timer);
  }, [loaded]);

  return (
    <View style={map.size}>
      {started.isSuccess && (
        <MapboxCanvas key={attempt} {...map} loaded={loaded} onLoaded={() => setLoaded(true)} />
      )}
      {!loaded && (
        <View style={StyleSheet.absoluteFill}>
          <GreyMap {...map} />
        </View>
      )}
    </View>
  );
}

/** Without a token Mapbox is never called, and the grey map is the only one. */
export function phoneMap(token: string | undefined): MapService {
  if (!token?.trim()) return { MapView: GreyMap, async erase() {} };
  const { start, ...account } = mapboxAccount(token.trim());

  function MapView(props: MapViewProps): ReactElement {
    const styleURL = `mapbox://styles/${MAPBOX_STYLES[usePalette().scheme]}`;
    return <MapboxOrGrey key={styleURL} {...props} styleURL={styleURL} start={start} />;
  }
  return { ...account, MapView };
}
