import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Has the screen reader speak `text` on mount and whenever it changes. Null speaks nothing. */
export function useAnnouncement(text) {
  const { screenReader } = useServices();
  useEffect(() => {
    if (text) screenReader.announceText(text);
  }, [screenReader, text]);
}
