import sumBy from 'lodash/sumBy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {AppText, Icon, type IconName} from '../../components';
import type {LinkProvider} from '../../domain/link/providers';
import type {VideoLink} from '../../domain/link/types';
import {usePalette} from '../../hooks/usePalette';
import {SPACING} from '../../utils/sizes';

interface CoverAppearance {
  icon: IconName;
  /** Taken modulo the number of chart colours. */
  colorIndex: number;
}

const PROVIDER_APPEARANCE: Record<LinkProvider, CoverAppearance> = {
  youtube: {icon: 'youtube', colorIndex: 2},
  tiktok: {icon: 'music-note', colorIndex: 1},
  instagram: {icon: 'instagram', colorIndex: 3},
  vimeo: {icon: 'vimeo', colorIndex: 0},
  facebook: {icon: 'facebook', colorIndex: 0},
  bilibili: {icon: 'television-classic', colorIndex: 1},
  douyin: {icon: 'music-note', colorIndex: 2},
  dropbox: {icon: 'dropbox', colorIndex: 0},
  googleDrive: {icon: 'google-drive', colorIndex: 4},
};

interface GeneratedCoverProps {
  recordId: string;
  link: VideoLink | null;
  isLarge: boolean;
}

function hashText(text: string): number {
  return sumBy(Array.from(text), character => character.charCodeAt(0));
}

function getAppearance(
  recordId: string,
  link: VideoLink | null,
): CoverAppearance {
  if (!link) {
    return {icon: 'dance-ballroom', colorIndex: hashText(recordId)};
  }
  return link.provider
    ? PROVIDER_APPEARANCE[link.provider]
    : {icon: 'link-variant', colorIndex: hashText(link.siteName)};
}

export function GeneratedCover({
  recordId,
  link,
  isLarge,
}: GeneratedCoverProps): ReactElement {
  const {chart, onChart} = usePalette();
  const {icon, colorIndex} = getAppearance(recordId, link);
  return (
    <View
      style={[
        styles.cover,
        {backgroundColor: chart[colorIndex % chart.length]},
      ]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={onChart} strokeWidth={9} opacity={0.12}>
          <Circle cx={84} cy={16} r={22} />
          <Circle cx={74} cy={72} r={34} />
        </G>
      </Svg>
      <Icon name={icon} tone="onChart" size={isLarge ? 40 : 24} />
      {isLarge && link && (
        <AppText
          variant="label"
          tone="onChart"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={1.2}
          style={styles.siteName}>
          {link.siteName}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  siteName: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    // Lifts the mark above a card's caption.
    marginBottom: 40,
  },
});
