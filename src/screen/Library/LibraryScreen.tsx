import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScreenFrame, SegmentedControl} from '../../components';
import {SPACING} from '../../utils/sizes';
import {MovesSegment} from './moves/MovesSegment';
import {useMoveSearch} from './moves/useMoveSearch';
import {SetsSegment} from './sets/SetsSegment';

const SEGMENTS = ['moves', 'sets'] as const;

export function LibraryScreen(): ReactElement {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('moves');
  // Held here, so that the filters survive a visit to Sets.
  const search = useMoveSearch();

  return (
    <ScreenFrame title={t('library.title')} layout="fill">
      <View style={styles.segments}>
        <SegmentedControl
          label={t('library.segments.label')}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`library.segments.${value}`),
          }))}
          value={segment}
          onChange={value => setSegment(value)}
        />
      </View>
      {segment === 'moves' ? <MovesSegment search={search} /> : <SetsSegment />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
