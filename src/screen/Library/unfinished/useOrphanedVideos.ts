import {useFocusEffect} from '@react-navigation/native';
import noop from 'lodash/noop';
import without from 'lodash/without';
import {useCallback, useState} from 'react';
import {discardMedia, findOrphanedVideos} from '../../../core/media';
import {useAppDispatch} from '../../../hooks/useStore';

interface OrphanedVideos {
  videoPaths: string[];
  deleteVideo(path: string): void;
}

/**
 * Lists videos only while the Library has focus: a take that is being filmed
 * has no owner yet either.
 */
export function useOrphanedVideos(): OrphanedVideos {
  const dispatch = useAppDispatch();
  const [videoPaths, setVideoPaths] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      dispatch(findOrphanedVideos())
        .then(videos => {
          if (isFocused) {
            setVideoPaths(videos.map(video => video.path));
          }
        })
        // The files stay, and the next focus lists them again.
        .catch(noop);
      return () => {
        isFocused = false;
        setVideoPaths([]);
      };
    }, [dispatch]),
  );

  function deleteVideo(path: string): void {
    dispatch(discardMedia([path]));
    setVideoPaths(paths => without(paths, path));
  }

  return {videoPaths, deleteVideo};
}
