import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from '../../contexts/StoresContext';

/**
 * Returns the records of every collection, updated only while the screen has focus. Panic Flow
 * saves at each step, and a screen beneath it must not process the whole history each time.
 */
export function useFocusedRecords() {
  const { recordStore } = useStores();
  const [records, setRecords] = useState(recordStore.getState().records);

  useFocusEffect(
    useCallback(() => {
      setRecords(recordStore.getState().records);
      return recordStore.subscribe((state) => setRecords(state.records));
    }, [recordStore]),
  );

  return records;
}
