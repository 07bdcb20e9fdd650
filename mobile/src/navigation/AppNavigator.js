import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import useThemeColors from '../hooks/useThemeColors';
import HomeScreen from '../screens/home/HomeScreen';
import LinkHandler from './LinkHandler';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
// For screens whose own drags would conflict with the stack's swipe-back.
const NO_SWIPE_BACK = { gestureEnabled: false };

// Required on first use, so that the launch evaluates only Home's components and libraries.
const getBookOverviewScreen = () => require('../screens/bookoverview/BookOverviewScreen').default;
const getEditorScreen = () => require('../screens/editor/EditorScreen').default;
const getImageEditorScreen = () => require('../screens/imageeditor/ImageEditorScreen').default;
const getNewProjectScreen = () => require('../screens/newproject/NewProjectScreen').default;
const getPhotoBookScreen = () => require('../screens/photobook/PhotoBookScreen').default;
const getPreviewScreen = () => require('../screens/preview/PreviewScreen').default;
const getProjectNotFoundScreen = () =>
  require('../screens/projectnotfound/ProjectNotFoundScreen').default;
const getSettingsScreen = () => require('../screens/settings/SettingsScreen').default;
const getShareScreen = () => require('../screens/share/ShareScreen').default;
const getSignInScreen = () => require('../screens/signin/SignInScreen').default;
const getTemplateScreen = () => require('../screens/template/TemplateScreen').default;
const getTemplateGalleryScreen = () =>
  require('../screens/templategallery/TemplateGalleryScreen').default;
const getLicensesScreen = () => require('../screens/settings/LicensesScreen').default;

export default function AppNavigator() {
  const { background } = useThemeColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewProject" getComponent={getNewProjectScreen} />
        <Stack.Screen name="TemplateGallery" getComponent={getTemplateGalleryScreen} />
        <Stack.Screen name="Template" getComponent={getTemplateScreen} />
        <Stack.Screen name="PhotoBook" getComponent={getPhotoBookScreen} />
        <Stack.Screen name="Editor" getComponent={getEditorScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen
          name="ImageEditor"
          getComponent={getImageEditorScreen}
          options={NO_SWIPE_BACK}
        />
        <Stack.Screen name="BookOverview" getComponent={getBookOverviewScreen} />
        <Stack.Screen name="Preview" getComponent={getPreviewScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Share" getComponent={getShareScreen} />
        <Stack.Screen name="SignIn" getComponent={getSignInScreen} />
        <Stack.Screen name="Settings" getComponent={getSettingsScreen} />
        <Stack.Screen name="Licenses" getComponent={getLicensesScreen} />
        <Stack.Screen name="ProjectNotFound" getComponent={getProjectNotFoundScreen} />
      </Stack.Navigator>
      <LinkHandler />
    </NavigationContainer>
  );
}
