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
import {MoveEditorScreen} from '../screen/MoveEditor/MoveEditorScreen';
import {PasteLinkScreen} from '../screen/PasteLink/PasteLinkScreen';
import {PaywallScreen} from '../screen/Paywall/PaywallScreen';
import {SetEditorScreen} from '../screen/SetEditor/SetEditorScreen';
import {SpeakerDelayScreen} from '../screen/SpeakerDelay/SpeakerDelayScreen';
import {StudioScreen} from '../screen/Studio/StudioScreen';
import {TimelineScreen} from '../screen/Timeline/TimelineScreen';
import {WorkbookScreen} from '../screen/Workbook/WorkbookScreen';
import type {RootStackParams} from '../utils/routes';
import {BackgroundTasks} from './BackgroundTasks';
import {TabNavigator} from './TabNavigator';

const MIN_TABLET_WIDTH = 600;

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
        <Stack.Screen name="MoveEditor" component={MoveEditorScreen} />
        <Stack.Screen name="Workbook" component={WorkbookScreen} />
        <Stack.Screen name="Handout" component={HandoutScreen} />
        <Stack.Screen name="SetEditor" component={SetEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Group
          screenLayout={renderOnStage}
          // The back swipe would take horizontal drags from sliders and clips.
          screenOptions={{orientation: 'default', gestureEnabled: false}}>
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
