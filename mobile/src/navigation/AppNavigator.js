import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import useThemeColors from '../hooks/useThemeColors';
import BookOverviewScreen from '../screens/bookoverview/BookOverviewScreen';
import EditorScreen from '../screens/editor/EditorScreen';
import HomeScreen from '../screens/home/HomeScreen';
import ImageEditorScreen from '../screens/imageeditor/ImageEditorScreen';
import NewProjectScreen from '../screens/newproject/NewProjectScreen';
import PhotoBookScreen from '../screens/photobook/PhotoBookScreen';
import PreviewScreen from '../screens/preview/PreviewScreen';
import ProjectNotFoundScreen from '../screens/projectnotfound/ProjectNotFoundScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ShareScreen from '../screens/share/ShareScreen';
import SignInScreen from '../screens/signin/SignInScreen';
import TemplateScreen from '../screens/template/TemplateScreen';
import TemplateGalleryScreen from '../screens/templategallery/TemplateGalleryScreen';
import LinkHandler from './LinkHandler';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
// For screens whose own drags would conflict with the stack's swipe-back.
const NO_SWIPE_BACK = { gestureEnabled: false };

// Required on first use, because it holds every license text.
const getLicensesScreen = () => require('../screens/settings/LicensesScreen').default;

export default function AppNavigator() {
  const { background } = useThemeColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewProject" component={NewProjectScreen} />
        <Stack.Screen name="TemplateGallery" component={TemplateGalleryScreen} />
        <Stack.Screen name="Template" component={TemplateScreen} />
        <Stack.Screen name="PhotoBook" component={PhotoBookScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="ImageEditor" component={ImageEditorScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="BookOverview" component={BookOverviewScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" getComponent={getLicensesScreen} />
        <Stack.Screen name="ProjectNotFound" component={ProjectNotFoundScreen} />
      </Stack.Navigator>
      <LinkHandler />
    </NavigationContainer>
  );
}
