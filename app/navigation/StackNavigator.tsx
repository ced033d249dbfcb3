import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { BatchDetailScreen } from '../screens/batches/BatchDetailScreen';
import { BatchEditorScreen } from '../screens/batches/BatchEditorScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { BulkObservationScreen } from '../screens/observations/BulkObservationScreen';
import { ObservationEditorScreen } from '../screens/observations/ObservationEditorScreen';
import { PhotoViewerScreen } from '../screens/observations/PhotoViewerScreen';
import { SeasonDetailScreen } from '../screens/seasons/SeasonDetailScreen';
import { HelpScreen, LegalScreen } from '../screens/settings/MarkdownScreens';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StarterOffsetEditorScreen } from '../screens/settings/StarterOffsetEditorScreen';
import { StarterOffsetsScreen } from '../screens/settings/StarterOffsetsScreen';
import { TaskEditorScreen } from '../screens/tasks/TaskEditorScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  function createOptions(
    animation: NonNullable<StackNavigationOptions['animation']>
  ): StackNavigationOptions {
    return {
      // 'none' would also turn off the iOS back swipe.
      animation: isMotionReduced ? 'fade' : animation,
      headerShown: false,
      cardStyle: styles.card,
    };
  }

  // `getId` makes a notification for another record open a new screen instead of reusing the current one.
  return (
    <Stack.Navigator screenOptions={createOptions('slide_from_right')}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="BatchDetail"
        component={BatchDetailScreen}
        getId={({ params }) => params.batchId}
      />
      <Stack.Screen name="SeasonDetail" component={SeasonDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="StarterOffsets" component={StarterOffsetsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Group
        screenOptions={{
          ...createOptions('slide_from_bottom'),
          gestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="BatchEditor"
          component={BatchEditorScreen}
          getId={({ params }) => JSON.stringify(params ?? {})}
        />
        <Stack.Screen
          name="ObservationEditor"
          component={ObservationEditorScreen}
          getId={({ params }) => params.observationId ?? params.batchId}
        />
        <Stack.Screen
          name="BulkObservation"
          component={BulkObservationScreen}
        />
        <Stack.Screen
          name="TaskEditor"
          component={TaskEditorScreen}
          getId={({ params }) => params?.taskId ?? params?.batchId ?? 'new'}
        />
        <Stack.Screen
          name="StarterOffsetEditor"
          component={StarterOffsetEditorScreen}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={createOptions('fade')}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
