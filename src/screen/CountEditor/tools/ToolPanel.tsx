import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Banner, SegmentedControl} from '../../../components';
import {
  getSoundPath,
  type CountedRecord,
  type CountOwner,
} from '../../../core/counts/countOwner';
import {findSectionIndex} from '../../../domain/count/beatMath';
import {findEditedIndex} from '../../../domain/count/beatEdits';
import type {CountSection} from '../../../domain/count/types';
import {SPACING} from '../../../utils/sizes';
import {BeatDetectionStatus} from '../../../widgets/BeatDetection';
import {useClockValue, type Playback} from '../../../widgets/Player';
import type {CountEditing} from '../useCountEditing';
import {BeatTools} from './BeatTools';
import {ConflictNotice} from './ConflictNotice';
import {CountingTools} from './CountingTools';
import {SectionList} from './SectionList';
import {SectionSheet} from './SectionSheet';
import {TempoRow} from './TempoRow';
import {TempoSheet} from './TempoSheet';

const TABS = ['beat', 'counting', 'sections'] as const;

interface OpenSheet {
  type: 'tempo' | 'section';
  section: CountSection;
}

interface ToolPanelProps {
  owner: CountOwner;
  record: CountedRecord;
  playback: Playback;
  editing: CountEditing;
}

/** The tools act on the section at the playhead. */
export function ToolPanel({
  owner,
  record,
  playback,
  editing,
}: ToolPanelProps): ReactElement {
  const {t} = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('beat');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const {grid, pendingEdit, replaceCounts} = editing;
  const {sections} = grid;
  const index = useClockValue(playback.clock, positionMs => {
    'worklet';
    return findEditedIndex(sections, positionMs);
  });
  const section = sections[index];
  const hasCounts = record.sections.length > 0;
  const restNotice = section.kind === 'rest' && (
    <Banner message={t('countEditor.inRest')} />
  );

  const toolsByTab = {
    beat: (
      <>
        <BeatDetectionStatus
          {...owner}
          isTapButtonHidden
          onAccept={replaceCounts}
        />
        <TempoRow
          owner={owner}
          bpm={
            hasCounts && section.kind === 'counted' ? section.bpm : undefined
          }
          hasSound={getSoundPath(record) !== undefined}
          onEditBpm={() => setSheet({type: 'tempo', section})}
        />
        {restNotice || (
          <BeatTools editing={editing} index={index} disabled={!hasCounts} />
        )}
      </>
    ),
    counting: restNotice || <CountingTools editing={editing} index={index} />,
    sections: (
      <SectionList
        editing={editing}
        playback={playback}
        sections={record.sections}
        onEdit={edited => setSheet({type: 'section', section: edited})}
      />
    ),
  };

  return (
    <View style={styles.panel}>
      {!pendingEdit && (
        <SegmentedControl
          label={t('countEditor.tools')}
          options={TABS.map(value => ({
            value,
            label: t(`countEditor.tabs.${value}`),
          }))}
          value={tab}
          onChange={value => setTab(value)}
        />
      )}
      <ScrollView
        key={pendingEdit ? 'conflict' : tab}
        contentContainerStyle={styles.content}>
        {pendingEdit ? <ConflictNotice {...pendingEdit} /> : toolsByTab[tab]}
      </ScrollView>
      {sheet?.type === 'tempo' && (
        <TempoSheet
          editing={editing}
          index={findSectionIndex(sections, sheet.section.startMs)}
          onFinished={() => setSheet(null)}
        />
      )}
      {sheet?.type === 'section' && (
        <SectionSheet
          editing={editing}
          index={findSectionIndex(sections, sheet.section.startMs)}
          clock={playback.clock}
          onFinished={() => setSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, gap: SPACING.sm},
  content: {gap: SPACING.sm},
});
