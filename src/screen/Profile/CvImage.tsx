import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View, type TextStyle} from 'react-native';
import {listExportedSections, type Cv} from '../../domain/cv/createCv';
import {TEXT_STYLES} from '../../utils/fonts';
import {SPACING} from '../../utils/sizes';
import {FIXED_COLORS, THEMES} from '../../utils/themes';

// The image is the same under every theme and text size.
const {palette, stage} = THEMES.daylight;

function Line({
  text,
  style,
}: {
  text: string;
  style: TextStyle;
}): ReactElement | null {
  return text === '' ? null : (
    <Text allowFontScaling={false} style={style}>
      {text}
    </Text>
  );
}

export function CvImage({cv, ref}: {cv: Cv; ref: Ref<View>}): ReactElement {
  const {t} = useTranslation();
  return (
    <View ref={ref} collapsable={false} style={styles.page}>
      <View style={styles.header}>
        <Line text={cv.title} style={styles.name} />
        <Line text={cv.subtitle} style={styles.subtitle} />
      </View>
      {listExportedSections(cv).map(({kind, heading, items}) => (
        <View key={kind} style={styles.section}>
          <View style={styles.headingRule}>
            <Line text={heading} style={styles.heading} />
          </View>
          {items.map(({id, title, details, dates, routine}) => (
            <View key={id}>
              <Line text={title} style={styles.title} />
              <Line text={details} style={styles.details} />
              <Line text={dates} style={styles.caption} />
              {routine && (
                <Line
                  text={t('profile.linkedRoutine', {name: routine.name})}
                  style={styles.caption}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: 20,
    paddingBottom: SPACING.xl,
    backgroundColor: palette.surface,
  },
  header: {padding: SPACING.xl, backgroundColor: FIXED_COLORS.header},
  name: {...TEXT_STYLES.title, color: stage.text},
  subtitle: {...TEXT_STYLES.label, color: stage.accent},
  section: {gap: SPACING.md, paddingHorizontal: SPACING.xl},
  headingRule: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  heading: {...TEXT_STYLES.heading, color: palette.accent},
  title: {...TEXT_STYLES.label, color: palette.text},
  details: {
    ...TEXT_STYLES.body,
    fontSize: 13,
    lineHeight: 20,
    color: palette.text,
  },
  caption: {...TEXT_STYLES.caption, color: palette.textMuted},
});
