import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getReadingLocator } from '../utils/readings/readingLocator';
import type { Reading } from '../utils/records/types';

/** Returns a stable function that opens a reading's detail screen. */
export function useOpenReading(): (reading: Reading) => void {
  const navigation = useNavigation();
  return useCallback(
    (reading) => navigation.navigate('ReadingDetail', getReadingLocator(reading)),
    [navigation],
  );
}
