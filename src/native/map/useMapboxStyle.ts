import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ColorScheme } from '@/models/map';
import type { KeyValueStorage } from '@/models/storage';
import { createStoredValue } from '@/services/storage/storedValue';

import {
  buildMapLibreStyleJson,
  buildPlainStyleJson,
  fetchMapboxStyle,
  mapboxStyleSchema,
} from './mapboxStyle';

const STYLE_MAX_AGE_MS = 24 * 3_600_000;

export interface MapboxSettings {
  accessToken: string;
  storage: KeyValueStorage;
}

/** Starts from the stored style, or from a plain background without one, and loads the latest. */
export function useMapboxStyle(colorScheme: ColorScheme, { accessToken, storage }: MapboxSettings) {
  const storedStyle = useMemo(
    () => createStoredValue(storage, `map.style.${colorScheme}`, mapboxStyleSchema),
    [storage, colorScheme],
  );
  const { data, errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: ['mapStyle', colorScheme],
    queryFn: async () => {
      const style = await fetchMapboxStyle(colorScheme, accessToken);
      storedStyle.writeValue(style);
      return style;
    },
    staleTime: STYLE_MAX_AGE_MS,
    refetchOnReconnect: true,
  });
  const mapboxStyleJson = useMemo(() => {
    const style = data ?? storedStyle.readValue();
    return style && buildMapLibreStyleJson(style, accessToken);
  }, [data, storedStyle, accessToken]);

  return {
    styleJson: mapboxStyleJson ?? buildPlainStyleJson(colorScheme),
    isLoaded: mapboxStyleJson !== null,
    hasFailed: mapboxStyleJson === null && errorUpdateCount > 0,
    isFetching,
    reloadStyle: () => void refetch(),
  };
}
