import { REQUIRED_RECORDING_BYTES } from '@leeward/domain/whyVideo';
import { useMemo } from 'react';
import { useStores } from '../../contexts/StoresContext';

/** Resolves to whether `promise` fulfilled. */
function isFulfilled(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

function createWhyVideoActions({ services: { clock, random, videoFiles }, accountId, valueStore }) {
  const getSavedVideo = () => valueStore.getState().values.whyVideo ?? null;
  const setSavedVideo = (whyVideo) => valueStore.getState().setValue('whyVideo', whyVideo);

  return {
    hasRecordingSpace: () => videoFiles.getAvailableBytes() >= REQUIRED_RECORDING_BYTES,

    /** Resolves to a WhyVideo that can be played but is not saved. Rejects on a file error. */
    async createDraft({ cacheUri, durationSec }) {
      const localUri = await videoFiles.storeFile({ accountId, cacheUri });
      return { id: random.createUuid(), localUri, durationSec, createdAt: clock.getNow() };
    },

    /** Removes the file of `draft` unless it was saved. The next save or deletion retries a failure. */
    async discardDraft(draft) {
      if (draft.id === getSavedVideo()?.id) return;
      await isFulfilled(videoFiles.removeFile({ accountId, localUri: draft.localUri }));
    },

    /** Resolves to whether `draft` was saved. The previous video is removed only after that. */
    async saveDraft(draft) {
      const previousVideo = getSavedVideo();
      if (!(await setSavedVideo(draft))) {
        setSavedVideo(previousVideo);
        return false;
      }
      await isFulfilled(
        videoFiles.removeAccountFiles(accountId, { exceptLocalUri: draft.localUri }),
      );
      return true;
    },

    /** Resolves to whether the file was removed. */
    async deleteWhyVideo() {
      const isRemoved = await isFulfilled(videoFiles.removeAccountFiles(accountId));
      if (isRemoved) setSavedVideo(null);
      return isRemoved;
    },
  };
}

export function useWhyVideoActions() {
  const stores = useStores();
  return useMemo(() => createWhyVideoActions(stores), [stores]);
}
