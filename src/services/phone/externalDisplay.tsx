import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ExternalDisplayView} from '../../../modules/external-display';
import type {
  DisplaySize,
  ExternalDisplayService,
  PresentationProps,
} from '../externalDisplay';

function Presentation({renderContent}: PresentationProps): ReactElement {
  const [size, setSize] = useState<DisplaySize | null>(null);
  return (
    <ExternalDisplayView
      onDisplayConnect={({nativeEvent: {width, height}}) =>
        setSize({width, height})
      }
      onDisplayDisconnect={() => setSize(null)}
      style={styles.outOfFlow}>
      {size && (
        <View
          aria-hidden
          testID="external-display"
          collapsable={false}
          style={[styles.outOfFlow, size]}>
          {renderContent(size)}
        </View>
      )}
    </ExternalDisplayView>
  );
}

export const phoneExternalDisplay: ExternalDisplayService = {Presentation};

const styles = StyleSheet.create({
  outOfFlow: {position: 'absolute', top: 0, left: 0},
});
