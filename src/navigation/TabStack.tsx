import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ScreenProps, StackParams } from '../presentation/routes';
import { EventDetailScreen } from '../presentation/screens/event/EventDetailScreen';
import { EventMapScreen } from '../presentation/screens/event/EventMapScreen';
import { SendFeedbackScreen } from '../presentation/screens/feedback/SendFeedbackScreen';
import { JourneyScreen } from '../presentation/screens/guide/JourneyScreen';
import { JourneysScreen } from '../presentation/screens/guide/JourneysScreen';
import { PointTheWayScreen } from '../presentation/screens/guide/PointTheWayScreen';
import { SiteScreen } from '../presentation/screens/guide/SiteScreen';
import { SitesScreen } from '../presentation/screens/guide/SitesScreen';
import { AboutScreen } from '../presentation/screens/more/AboutScreen';
import { FavouritesScreen } from '../presentation/screens/more/FavouritesScreen';
import { MosqueDetailScreen } from '../presentation/screens/mosques/MosqueDetailScreen';
import { NoteEditorScreen } from '../presentation/screens/notes/NoteEditorScreen';
import { NotesScreen } from '../presentation/screens/notes/NotesScreen';
import { AdjustmentsScreen } from '../presentation/screens/prayer/AdjustmentsScreen';
import { TimetableScreen } from '../presentation/screens/prayer/TimetableScreen';
import { RemindersScreen } from '../presentation/screens/reminders/RemindersScreen';
import { SettingsScreen } from '../presentation/screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator<StackParams>();

export function TabStack({
  HomeScreen,
}: {
  HomeScreen: (props: ScreenProps<'Home'>) => ReactElement;
}): ReactElement {
  return (
    <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="EventMap" component={EventMapScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="MosqueDetail" component={MosqueDetailScreen} />
      <Stack.Screen name="Journeys" component={JourneysScreen} />
      <Stack.Screen name="Journey" component={JourneyScreen} />
      <Stack.Screen name="Sites" component={SitesScreen} />
      <Stack.Screen name="Site" component={SiteScreen} />
      <Stack.Screen name="PointTheWay" component={PointTheWayScreen} />
      <Stack.Screen name="Timetable" component={TimetableScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Adjustments" component={AdjustmentsScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SendFeedback" component={SendFeedbackScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
