import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {Dimensions} from 'react-native';
import {StageTheme} from '../components';
import {usePalette} from '../hooks/usePalette';
import {CountEditorScreen} from '../screen/CountEditor/CountEditorScreen';
import {FilmScreen} from '../screen/Film/FilmScreen';
import {HandoutScreen} from '../screen/Handout/HandoutScreen';
import {ImportClipsScreen} from '../screen/ImportClips/ImportClipsScreen';
import {InsightsScreen} from '../screen/Insights/InsightsScreen';
import {MoveEditorScreen} from '../screen/MoveEditor/MoveEditorScreen';
import {PackageExportScreen} from '../screen/Package/PackageExportScreen';
import {PackageImportScreen} from '../screen/Package/PackageImportScreen';
import {PasteLinkScreen} from '../screen/PasteLink/PasteLinkScreen';
import {PaywallScreen} from '../screen/Paywall/PaywallScreen';
import {PracticeSummaryScreen} from '../screen/PracticeSummary/PracticeSummaryScreen';
import {CvEntryEditorScreen} from '../screen/Profile/CvEntryEditorScreen';
import {CvExportScreen} from '../screen/Profile/CvExportScreen';
import {SetEditorScreen} from '../screen/SetEditor/SetEditorScreen';
import {SettingsScreen} from '../screen/Settings/SettingsScreen';
import {SpeakerDelayScreen} from '../screen/SpeakerDelay/SpeakerDelayScreen';
import {StudioScreen} from '../screen/Studio/StudioScreen';
import {TimelineScreen} from '../screen/Timeline/TimelineScreen';
import {TrophyEditorScreen} from '../screen/TrophyEditor/TrophyEditorScreen';
import {WorkbookScreen} from '../screen/Workbook/WorkbookScreen';
import type {RootStackParams} from '../utils/routes';
import {BackgroundTasks} from './BackgroundTasks';
import {TabNavigator} from './TabNavigator';

const MIN_TABLET_WIDTH = 600;

// The iOS back swipe would take horizontal drags from sliders, handles and clips.
const NO_BACK_SWIPE = {gestureEnabled: false};

const Stack = createNativeStackNavigator<RootStackParams>();

function getPageOrientation(): 'default' | 'portrait_up' {
  const {width, height} = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH
    ? 'default'
    : 'portrait_up';
}

function renderOnStage({children}: {children: ReactElement}): ReactElement {
  return <StageTheme>{children}</StageTheme>;
}

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: {...DefaultTheme.colors, background: palette.page},
    }),
    [palette],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false, orientation: getPageOrientation()}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ImportClips" component={ImportClipsScreen} />
        <Stack.Screen name="PasteLink" component={PasteLinkScreen} />
        <Stack.Screen
          name="MoveEditor"
          component={MoveEditorScreen}
          options={NO_BACK_SWIPE}
        />
        <Stack.Screen name="Workbook" component={WorkbookScreen} />
        <Stack.Screen name="Handout" component={HandoutScreen} />
        <Stack.Screen name="SetEditor" component={SetEditorScreen} />
        <Stack.Screen
          name="PracticeSummary"
          component={PracticeSummaryScreen}
        />
        <Stack.Screen name="TrophyEditor" component={TrophyEditorScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="CvEntryEditor" component={CvEntryEditorScreen} />
        <Stack.Screen name="CvExport" component={CvExportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="PackageImport" component={PackageImportScreen} />
        <Stack.Screen name="PackageExport" component={PackageExportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Group
          screenLayout={renderOnStage}
          screenOptions={{orientation: 'default', ...NO_BACK_SWIPE}}>
          <Stack.Screen name="Film" component={FilmScreen} />
          <Stack.Screen name="CountEditor" component={CountEditorScreen} />
          <Stack.Screen name="Timeline" component={TimelineScreen} />
          <Stack.Screen name="Studio" component={StudioScreen} />
          <Stack.Screen name="SpeakerDelay" component={SpeakerDelayScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
