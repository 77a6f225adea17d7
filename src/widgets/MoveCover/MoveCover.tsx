import {Image} from 'expo-image';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {getMoveLink} from '../../domain/link/moveLink';
import type {Move} from '../../domain/move/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useServices} from '../../services/ServicesContext';
import {GeneratedCover} from './GeneratedCover';

export interface MoveCoverProps {
  move: Pick<Move, 'id' | 'coverPath' | 'linkUrl'>;
  /** Adds the site's name to a link's cover. Needs about 120 points. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative. `style` gives it a size. */
export function MoveCover({
  move,
  isLarge = false,
  style,
}: MoveCoverProps): ReactElement {
  const {files} = useServices();
  const styles = useStyles();
  // Keyed by path, because lists recycle this component for other moves.
  const [failedPath, setFailedPath] = useState<string>();
  const {coverPath} = move;

  return (
    <View aria-hidden style={[styles.cover, style]}>
      {coverPath && coverPath !== failedPath ? (
        <Image
          source={{uri: files.getUri(coverPath)}}
          recyclingKey={coverPath}
          contentFit="cover"
          cachePolicy="memory"
          onError={() => setFailedPath(coverPath)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <GeneratedCover
          recordId={move.id}
          link={getMoveLink(move)}
          isLarge={isLarge}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  cover: {overflow: 'hidden', backgroundColor: palette.surfaceMuted},
}));
