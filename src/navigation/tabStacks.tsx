import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {LibraryScreen} from '../screen/Library/LibraryScreen';
import {MoveScreen} from '../screen/Library/MoveScreen';
import {ProfileScreen} from '../screen/Profile/ProfileScreen';
import {ProgressScreen} from '../screen/Progress/ProgressScreen';
import {RoutinesScreen} from '../screen/Routines/RoutinesScreen';
import {ReferencePickerScreen} from '../screen/Studio/ReferencePickerScreen';
import type {
  LibraryStackParams,
  ProfileStackParams,
  ProgressStackParams,
  RoutinesStackParams,
  StudioStackParams,
} from '../utils/routes';

const SCREEN_OPTIONS = {headerShown: false};

const Library = createNativeStackNavigator<LibraryStackParams>();
const Routines = createNativeStackNavigator<RoutinesStackParams>();
const Studio = createNativeStackNavigator<StudioStackParams>();
const Progress = createNativeStackNavigator<ProgressStackParams>();
const Profile = createNativeStackNavigator<ProfileStackParams>();

export function LibraryStack(): ReactElement {
  return (
    <Library.Navigator screenOptions={SCREEN_OPTIONS}>
      <Library.Screen name="Library" component={LibraryScreen} />
      <Library.Screen name="Move" component={MoveScreen} />
    </Library.Navigator>
  );
}

export function RoutinesStack(): ReactElement {
  return (
    <Routines.Navigator screenOptions={SCREEN_OPTIONS}>
      <Routines.Screen name="Routines" component={RoutinesScreen} />
    </Routines.Navigator>
  );
}

export function StudioStack(): ReactElement {
  return (
    <Studio.Navigator screenOptions={SCREEN_OPTIONS}>
      <Studio.Screen name="ReferencePicker" component={ReferencePickerScreen} />
    </Studio.Navigator>
  );
}

export function ProgressStack(): ReactElement {
  return (
    <Progress.Navigator screenOptions={SCREEN_OPTIONS}>
      <Progress.Screen name="Progress" component={ProgressScreen} />
    </Progress.Navigator>
  );
}

export function ProfileStack(): ReactElement {
  return (
    <Profile.Navigator screenOptions={SCREEN_OPTIONS}>
      <Profile.Screen name="Profile" component={ProfileScreen} />
    </Profile.Navigator>
  );
}
