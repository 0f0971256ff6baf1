import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { queryKeys } from '@/services/api/queryKeys';

const DEBOUNCE_MS = 250;

export function usePlacesQuery(searchText: string) {
  const { api } = useRuntime();
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(searchText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return useQuery({
    queryKey: queryKeys.forPlaceSearch(debouncedText),
    queryFn: () => api.searchPlaces(debouncedText),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
  });
}
