import { useEffect, useState } from 'react';
import { useStores } from '../../contexts/StoresContext';

/** Looks up the file of a WhyVideo. `uri` is null during the lookup and when the file is missing. */
export function useVideoFile({ localUri }) {
  const { services, accountId } = useStores();
  const [lookup, setLookup] = useState(null);

  useEffect(() => {
    services.videoFiles
      .findFileUri({ accountId, localUri })
      .then((uri) => setLookup({ localUri, uri }));
  }, [services, accountId, localUri]);

  if (lookup?.localUri !== localUri) return { uri: null, isMissing: false };
  return { uri: lookup.uri, isMissing: lookup.uri === null };
}
