import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import useThemeColors from '../../hooks/useThemeColors';
import { selectSettings, settingsChanged } from '../../store/settingsSlice';
import { fontFamilies } from '../../styles';
import { AppText, CardSection } from '../common';

const FORMAT_DESCRIPTIONS = {
  png: 'Sharpest, and can be transparent',
  jpeg: 'Smaller files, good for photos',
};

const styles = StyleSheet.create({
  picker: { width: 124, minHeight: 44, borderWidth: 0 },
  text: { fontFamily: fontFamilies.semibold, fontSize: 15 },
  // iOS shows the choices as a wheel of this height.
  wheel: { height: 96 },
});

export default function ExportSection() {
  const dispatch = useDispatch();
  const colors = useThemeColors();
  const { defaultExportFormat } = useSelector(selectSettings);
  const textStyle = { ...styles.text, color: colors.primary, backgroundColor: colors.surface };

  return (
    <CardSection title="Export">
      <View className="flex-row items-center gap-2 py-1">
        <View className="flex-1">
          <AppText>Default format</AppText>
          <AppText variant="caption" color="textMuted">
            {FORMAT_DESCRIPTIONS[defaultExportFormat]}
          </AppText>
        </View>
        <Picker
          accessibilityLabel="Default export format"
          mode="dropdown"
          dropdownIconColor={colors.primary}
          style={[styles.picker, textStyle]}
          itemStyle={[styles.wheel, textStyle]}
          selectedValue={defaultExportFormat}
          onValueChange={(format) => dispatch(settingsChanged({ defaultExportFormat: format }))}
        >
          <Picker.Item label="PNG" value="png" />
          <Picker.Item label="JPEG" value="jpeg" />
        </Picker>
      </View>
    </CardSection>
  );
}
